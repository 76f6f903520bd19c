import { once } from "node:events";
import type { Server as HttpServer } from "node:http";
import type { AddressInfo, Server } from "node:net";

/** Binds `server` to a free loopback port. */
export const listenOnLoopback = async (server: Server) => {
  await once(server.listen(0, "127.0.0.1"), "listening");
  const { port } = server.address() as AddressInfo;
  const host = `127.0.0.1:${port}`;
  return { port, host, url: `http://${host}` };
};

/** Closes `server` without waiting for its open requests. */
export const closeHttpServer = async (server: HttpServer) => {
  server.close().closeAllConnections();
  await once(server, "close");
};
