import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";

import { SetupError } from "./command";

const SUGGESTED_PORT_OFFSET = 100;

const describeBusyPort = (port: number) =>
  `Port ${port} is in use. Stop the program that holds it, or use another port:

  PORT=${port + SUGGESTED_PORT_OFFSET} npm run ${process.env.npm_lifecycle_event ?? "dev"}`;

/**
 * Binds `port` before the handler exists, because a handler needs its own URL and a busy port should
 * fail first. Requests wait until `setHandler` is called.
 */
export const openListener = async ({
  port,
  host = "127.0.0.1",
}: {
  port: number;
  host?: string;
}) => {
  const server = createServer();
  const handlerIsSet = new Promise<RequestListener>((resolve) => server.once("handler", resolve));
  server.on("request", async (request, response) => (await handlerIsSet)(request, response));

  await once(server.listen(port, host), "listening").catch((error: NodeJS.ErrnoException) => {
    throw error.code === "EADDRINUSE" ? new SetupError(describeBusyPort(port)) : error;
  });
  const boundPort = (server.address() as AddressInfo).port;

  return {
    server,
    port: boundPort,
    url: `http://localhost:${boundPort}`,
    setHandler: (handler: RequestListener) => server.emit("handler", handler),
    close: () => server.close().closeAllConnections(),
  };
};

/** Checks a port that another process will bind. Returns it, or a free one if `port` is 0. */
export const requireFreePort = async (port: number) => {
  const listener = await openListener({ port });
  listener.close();
  return listener.port;
};
