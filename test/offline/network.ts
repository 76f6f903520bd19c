import { once } from "node:events";
import { createServer, type IncomingMessage } from "node:http";
import { buffer } from "node:stream/consumers";

import { type ErrorCode, ERRORS } from "@bothways/core/errors";

import { listenOnLoopback } from "../server/loopback";

type Reply = { status: number; body: string; headers?: Record<string, string> };

/** Decides what becomes of one request. `forward` sends it to the server; a null result drops the connection. */
export type Fault = (
  forward: (headers?: Record<string, string>) => Promise<Reply>,
) => Promise<Reply | null>;

const JSON_HEADERS = { "content-type": "application/json" };

export const forwardRequest: Fault = (forward) => forward();

export const dropRequest: Fault = async () => null;

export const dropReply: Fault = (forward) => forward().then(() => null);

export const invalidateToken: Fault = (forward) => forward({ authorization: "Bearer expired" });

export const replyWithPortalPage: Fault = async () => ({
  status: 200,
  headers: { "content-type": "text/html" },
  body: "<html><body>Accept the terms to use this Wi-Fi</body></html>",
});

export const replyWithJson =
  (status: number, value: object, headers = {}): Fault =>
  async () => ({ status, headers: { ...JSON_HEADERS, ...headers }, body: JSON.stringify(value) });

export const replyWithError = (code: ErrorCode, headers = {}) =>
  replyWithJson(ERRORS[code].status, { error: { code, message: ERRORS[code].message } }, headers);

/** A fault that forwards the request and withholds the reply until `release` is called. */
export const createReplyGate = () => {
  const events = new EventTarget();
  const released = once(events, "release");
  const holdReply: Fault = async (forward) => {
    const reply = await forward();
    events.dispatchEvent(new Event("reply"));
    await released;
    return reply;
  };
  return {
    holdReply,
    serverReplied: once(events, "reply"),
    release: () => void events.dispatchEvent(new Event("release")),
  };
};

/** Returns a name such as "POST /check-ins", without ids or a query. */
const getRequestName = ({ method, url = "" }: IncomingMessage) =>
  `${method} /${url.split(/[/?]/)[1]}`;

/** Starts a loopback proxy in front of `serverUrl` that injects faults. */
export const startNetwork = async (serverUrl: string) => {
  const requestNames: string[] = [];
  const scriptedFaults = new Map<string, Fault[]>();
  let defaultFault = forwardRequest;

  const handleRequest = async (request: IncomingMessage) => {
    const body = await buffer(request);
    const name = getRequestName(request);
    requestNames.push(name);
    const fault = scriptedFaults.get(name)?.shift() ?? defaultFault;
    return fault(async (headers) => {
      const { authorization = "", "content-type": contentType = "" } = request.headers;
      const response = await fetch(serverUrl + request.url, {
        method: request.method,
        headers: { authorization, "content-type": contentType, ...headers },
        body: body.length > 0 ? body : undefined,
      });
      return { status: response.status, headers: JSON_HEADERS, body: await response.text() };
    });
  };

  const proxy = createServer(async (request, response) => {
    const reply = await handleRequest(request).catch(() => null);
    if (reply) response.writeHead(reply.status, reply.headers).end(reply.body);
    else response.destroy();
  });
  const { url } = await listenOnLoopback(proxy);

  return {
    url,
    listWrites: () => requestNames.filter((name) => !name.startsWith("GET")),
    /** Applies `faults`, one each, to the next requests called `name`. */
    injectFaults: (name: string, ...faults: Fault[]) => void scriptedFaults.set(name, faults),
    setDefaultFault: (fault: Fault) => void (defaultFault = fault),
    disconnect: () => void (defaultFault = dropRequest),
    reconnect: () => void (defaultFault = forwardRequest),
    close: () => proxy.close().closeAllConnections(),
  };
};
