import { createServer, type ServerResponse } from "node:http";
import { createRequire } from "node:module";
import { join } from "node:path";

import { closeHttpServer, listenOnLoopback } from "../../server/loopback";
import type { Deployment } from "../deployment";
import type { Command, Variables } from "../serverProcess";

const PUSH_WORKER_COMMAND: Command = [
  process.execPath,
  `--import=${createRequire(import.meta.url).resolve("tsx")}`,
  join(import.meta.dirname, "pushWorker.ts"),
];

/** A push service on loopback, for the job processes that `startWorker` starts. */
export const startPushService = async () => {
  const heldResponses: ServerResponse[] = [];
  const httpServer = createServer();
  const { url } = await listenOnLoopback(httpServer);

  const service = {
    url,
    /** The `deliveryId` of every request received, repeats included. */
    deliveryIds: [] as string[],
    isHoldingResponses: false,
    releaseResponses: () => {
      service.isHoldingResponses = false;
      for (const response of heldResponses.splice(0)) response.end();
    },
    startWorker: (deployment: Deployment, variables: Variables = {}) =>
      deployment.startServer(
        { PROCESS_ROLE: "jobs", PUSH_URL: url, ...variables },
        PUSH_WORKER_COMMAND,
      ),
    close: () => closeHttpServer(httpServer),
  };

  httpServer.on("request", (request, response) => {
    service.deliveryIds.push(String(request.headers["delivery-id"]));
    if (service.isHoldingResponses) heldResponses.push(response);
    else response.end();
  });
  return service;
};
