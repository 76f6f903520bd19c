// Uniwind's styles are compiled by Metro, so class names have no effect under Jest.
import { readFileSync } from "node:fs";

const stylesheet = readFileSync(require.resolve("@bothways/mobile/global.css"), "utf8");

export const useUniwind = () => ({ theme: "light" });

/** Returns the first value that `global.css` declares for `name`, which is the light theme's. */
export const useCSSVariable = (name: string) => {
  const value = new RegExp(`${name}: (.+);`).exec(stylesheet)?.[1];
  if (!value) throw new Error(`global.css does not declare ${name}`);
  return value;
};
