import { join } from "node:path";

import { routes } from "@bothways/core/contract/routes";
import type { AppleClient } from "@bothways/server/auth/appleClient";
import tailwindcss from "@tailwindcss/vite";
import express, { type Express, Router } from "express";
import { createProxyMiddleware } from "http-proxy-middleware";
import { createServer as createViteServer } from "vite";

import { CONTROLS_PATH } from "../controlSchemas";
import type { AddCleanup } from "../lib/command";
import { DEV_DIRECTORY, type Environment, getServicePort } from "../lib/environment";
import { startExpo } from "../lib/expo";
import { openListener, requireFreePort } from "../lib/listener";
import { startBackend } from "../server/backend";
import { createControlledApi } from "../server/controls";
import { createPageControlRouter } from "./pageControls";
import { createClearStorageRouter, createPhoneTracker } from "./phones";

type PageOptions = {
  environment: Environment;
  addCleanup: AddCleanup;
  /** Set when real phones take part. The caller serves the returned `api` at `apiUrl`. */
  lan?: { address: string; apiUrl: string; appleClient: AppleClient };
};

/** Passes only the contract's routes and the controls to `api`, which would answer any other path with 404. */
const createApiPathRouter = (api: Express) => {
  const router = Router().all(`${CONTROLS_PATH}/*control`, api);
  for (const { method, path } of Object.values(routes)) router[method](path, api);
  return router;
};

/** Starts the backend, Expo, one origin for each phone, and the page that frames both. */
export const servePage = async ({ environment, addCleanup, lan }: PageOptions) => {
  const pageListener = await openListener({ port: environment.port });
  const phoneListeners = [
    await openListener({ port: getServicePort(environment, "firstPhone") }),
    await openListener({ port: getServicePort(environment, "secondPhone") }),
  ];
  const expoPort = await requireFreePort(getServicePort(environment, "expo"));
  const phones = createPhoneTracker(phoneListeners.map(({ url }) => url));

  const backend = await startBackend({
    databaseUrl: environment.databaseUrl,
    mediaDirectory: environment.mediaDirectory,
    ...(lan
      ? { publicUrl: lan.apiUrl, allowedOrigins: phones.origins, appleClient: lan.appleClient }
      : { publicUrl: pageListener.url, webAppUrl: pageListener.url }),
  });
  addCleanup(backend.close);
  const api = express().use(phones.trackRequest, createControlledApi(backend));
  const apiRouter = createApiPathRouter(api);

  const expo = await startExpo({ port: expoPort, lan });
  addCleanup(expo.stop);
  const vite = await createViteServer({
    root: join(DEV_DIRECTORY, "page"),
    configFile: false,
    logLevel: "warn",
    clearScreen: false,
    plugins: [tailwindcss()],
    server: { middlewareMode: true, hmr: { server: pageListener.server } },
  });
  addCleanup(vite.close);
  await expo.waitUntilReady();

  const expoProxy = createProxyMiddleware({ target: expo.url });
  for (const listener of phoneListeners) {
    listener.setHandler(express().use(createClearStorageRouter(phones), apiRouter, expoProxy));
    listener.server.on("upgrade", expoProxy.upgrade);
    addCleanup(listener.close);
  }
  pageListener.setHandler(
    express()
      .use(CONTROLS_PATH, createPageControlRouter(backend, phones))
      .use(apiRouter, vite.middlewares),
  );
  addCleanup(pageListener.close);

  return { url: pageListener.url, api, waitUntilExit: expo.waitUntilExit };
};
