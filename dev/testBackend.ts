import { createTemporaryStorage } from "@bothways/test/server/temporaryStorage";
import express from "express";

import { CONTROLS_PATH } from "./controlSchemas";
import { openListener } from "./lib/listener";
import { createPageControlRouter } from "./pageServer/pageControls";
import { createPhoneTracker } from "./pageServer/phones";
import { startBackend } from "./server/backend";
import { createControlledApi } from "./server/controls";

export const PHONE_ORIGINS = ["http://first.test", "http://second.test"];

/** Starts the development backend and all its controls, on a database and media directory of its own. */
export const startTestBackend = async () => {
  const { databaseUrl, mediaDirectory, deleteStorage } = await createTemporaryStorage(
    process.env.TEST_TEMPLATE_DATABASE,
  );
  const { url, setHandler, close: closeListener } = await openListener({ port: 0 });
  const backend = await startBackend({ databaseUrl, mediaDirectory, publicUrl: url });
  const phones = createPhoneTracker(PHONE_ORIGINS);
  setHandler(
    express()
      .use(CONTROLS_PATH, createPageControlRouter(backend, phones))
      .use(phones.trackRequest, createControlledApi(backend)),
  );

  return {
    ...backend,
    url,
    mediaDirectory,
    callControl: async (method: string, path: string, body?: unknown) => {
      const response = await fetch(`${url}${CONTROLS_PATH}${path}`, {
        method,
        headers: { "Content-Type": "application/json" },
        body: JSON.stringify(body),
      });
      return {
        status: response.status,
        body: response.status === 204 ? null : await response.json(),
      };
    },
    close: async () => {
      closeListener();
      await backend.close();
      await deleteStorage();
    },
  };
};
