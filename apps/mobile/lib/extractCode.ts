import { normalizeCode } from "@bothways/core/text/normalize";

const CHARACTER_CLASSES = { numeric: "0-9", alphanumeric: "A-Z0-9" };

/** Returns the code in `text`, which may be typed, or pasted with spaces, dashes or the sentence around it. */
export const extractCode = (
  text: string,
  { type, length }: { type: keyof typeof CHARACTER_CLASSES; length: number },
) => {
  const characters = CHARACTER_CLASSES[type];
  const wholeCode = new RegExp(`\\b[${characters}]{${length}}\\b`).exec(text)?.[0];
  return (
    wholeCode ??
    normalizeCode(text)
      .replace(new RegExp(`[^${characters}]`, "g"), "")
      .slice(0, length)
  );
};
