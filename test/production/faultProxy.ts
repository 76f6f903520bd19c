import { once } from "node:events";
import { connect, createServer, type Socket } from "node:net";

import { listenOnLoopback } from "../server/loopback";

/**
 * - `reset`: every connection is reset, as when the service is down.
 * - `stall`: data is held back, and delivered when the fault is cleared.
 * - `blackHole`: data is discarded. The affected connections never recover, and neither end is told.
 */
export type NetworkFault = "reset" | "stall" | "blackHole";

const DEFAULT_PORTS: Record<string, number> = {
  "postgres:": 5432,
  "postgresql:": 5432,
  "http:": 80,
};

/** Starts a loopback TCP proxy to `targetUrl`. The returned `url` is `targetUrl` through the proxy. */
export const startFaultProxy = async (targetUrl: string) => {
  const url = new URL(targetUrl);
  const target = { host: url.hostname, port: Number(url.port || DEFAULT_PORTS[url.protocol]) };
  const sockets = new Set<Socket>();
  const peers = new Map<Socket, Socket>();
  let fault: NetworkFault | undefined;

  const applyFault = (socket: Socket) => {
    if (fault === "reset") socket.resetAndDestroy();
    else if (fault === "stall") socket.pause();
    else if (fault === "blackHole") peers.delete(socket);
    else socket.resume();
  };

  const forwardSocket = (socket: Socket, peer: Socket) => {
    sockets.add(socket);
    peers.set(socket, peer);
    socket
      .setNoDelay()
      .on("data", (data) => peers.get(socket)?.write(data))
      .on("end", () => peers.get(socket)?.end())
      .on("error", () => peers.get(socket)?.destroy())
      .on("close", () => sockets.delete(socket));
    applyFault(socket);
  };

  const server = createServer({ allowHalfOpen: true }, (client) => {
    const upstream = connect(target);
    forwardSocket(client, upstream);
    forwardSocket(upstream, client);
  });
  url.host = (await listenOnLoopback(server)).host;

  const setFault = (nextFault?: NetworkFault) => {
    fault = nextFault;
    sockets.forEach(applyFault);
  };

  return {
    url: url.href,
    setFault,
    clearFault: () => setFault(),
    waitForConnection: () => once(server, "connection"),
    close: async () => {
      for (const socket of sockets) socket.destroy();
      await once(server.close(), "close");
    },
  };
};
