import { defineConfig } from "tsup";

export default defineConfig({
  entry: ["src/main.ts", "src/cli.ts"],
  format: "esm",
  target: "node20",
  // The workspace packages export TypeScript source, so they are compiled into the bundle.
  noExternal: [/^@bothways\//],
  sourcemap: true,
  clean: true,
});
