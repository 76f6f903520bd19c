import { once } from "node:events";
import { createServer } from "node:http";

import type { Express } from "express";

import type { ServerContext } from "../context";
import { createMessageClasses } from "../http/messageClasses";
import { ConfigurationError } from "./runProgram";

// Longer than the 60 seconds for which common reverse proxies keep an idle connection, so that the
// proxy closes it first and never sends a request on a socket that is closing.
const KEEP_ALIVE_TIMEOUT_MS = 75_000;
const DRAIN_INTERVAL_MS = 50;

export const startHttpServer = async (
  { app, context }: { app: Express; context: ServerContext },
  { host, port }: { host: string; port: number },
) => {
  const server = createServer(
    { ...createMessageClasses(app), keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    app,
  );
  await once(server.listen(port, host), "listening").catch((error: Error) => {
    throw new ConfigurationError(`Cannot listen on HOST and PORT: ${error.message}`);
  });

  return {
    address: server.address(),
    /** Refuses new connections, and resolves once the requests in progress have been answered. */
    stop: async () => {
      server.prependListener("request", (_request, response) =>
        response.setHeader("Connection", "close"),
      );
      // `close` ends only the connections that are idle when it is called, and an event stream never
      // becomes idle. Phones reconnect, to another process if there is one.
      const drainTimer = setInterval(() => {
        context.eventHub.endAllStreams();
        server.closeIdleConnections();
      }, DRAIN_INTERVAL_MS);
      await once(server.close(), "close");
      clearInterval(drainTimer);
    },
  };
};
