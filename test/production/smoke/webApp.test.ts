import { readFile } from "node:fs/promises";
import { join } from "node:path";

import { afterAll, expect, test } from "vitest";

import { createDeployment } from "../deployment";
import { PROJECT_ROOT } from "../serverProcess";

const WEB_DIR = join(PROJECT_ROOT, "apps/mobile/dist/web");
const indexHtml = await readFile(join(WEB_DIR, "index.html"), "utf8");
const scriptPath = /<script src="(.+?)"/.exec(indexHtml)?.[1];

const deployment = await createDeployment();
afterAll(deployment.close);
const server = await deployment.startServer({ WEB_DIR });

const loadPage = (path: string) =>
  fetch(`${server.url}${path}`, { headers: { Accept: "text/html,*/*;q=0.8" } });

test.each(["/", "/join?code=K7M2QX"])("a page load of %s gets the app", async (path) => {
  expect(await (await loadPage(path)).text()).toBe(indexHtml);
});

test("the page is revalidated on every load", async () => {
  expect((await loadPage("/")).headers.get("Cache-Control")).toBe("public, max-age=0");
});

test("a script with a hashed name is cached for a year", async () => {
  const { headers } = await fetch(`${server.url}${scriptPath}`, { method: "HEAD" });

  expect(headers.get("Cache-Control")).toBe("public, max-age=31536000, immutable");
});

test.each([scriptPath, "/canvaskit.wasm"])("%s is compressed", async (path) => {
  const response = await fetch(`${server.url}${path}`, { headers: { "Accept-Encoding": "gzip" } });
  await response.body?.cancel();

  expect(response.headers.get("Content-Encoding")).toBe("gzip");
});

test("a missing script is a 404, not the page", async () => {
  expect((await fetch(`${server.url}/_expo/static/js/web/missing.js`)).status).toBe(404);
});
