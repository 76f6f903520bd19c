import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";

import { expect, test } from "vitest";

import { PROJECT_ROOT } from "../serverProcess";

const DEVELOPMENT_SOURCE = /(^|\/)(dev|test|bench)\/|\.test\.tsx?$/;
// The web build has no source maps, so it is searched for the stand-ins' routes and receipt prefix.
const DEVELOPMENT_TEXT = /\/_dev\/|local-receipt/;

const readBuildFiles = async (buildDirectory: string, namePattern: RegExp) => {
  const directory = join(PROJECT_ROOT, buildDirectory);
  const names = (await readdir(directory, { recursive: true })).filter((name) =>
    namePattern.test(name),
  );
  expect(names).not.toEqual([]);
  return Promise.all(
    names.map(async (name) => ({ name, text: await readFile(join(directory, name), "utf8") })),
  );
};

test.each(["apps/server/dist", "apps/mobile/dist/native"])(
  "%s is built from no file of dev/, test/ or bench/",
  async (buildDirectory) => {
    const sources = (await readBuildFiles(buildDirectory, /\.map$/))
      .flatMap(({ text }): string[] => JSON.parse(text).sources)
      .map((source) => source.replace(PROJECT_ROOT, ""))
      .filter((source) => !/node_modules\/(?!@bothways)/.test(source));

    expect(sources).toContainEqual(expect.stringContaining("packages/core/src/"));
    expect(sources.filter((source) => DEVELOPMENT_SOURCE.test(source))).toEqual([]);
  },
);

test.each(["apps/server/dist", "apps/mobile/dist/native", "apps/mobile/dist/web"])(
  "%s holds no development route or receipt",
  async (buildDirectory) => {
    const bundles = await readBuildFiles(buildDirectory, /\.(js|hbc)$/);

    const matches = bundles.filter(({ text }) => DEVELOPMENT_TEXT.test(text));
    expect(matches.map(({ name }) => name)).toEqual([]);
  },
);
