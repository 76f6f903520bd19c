// The phone's network boundary: XMLHttpRequest for axios, expo/fetch and expo-network.
import { readFileSync } from "node:fs";

import { CHANGE_EVENT_NAME, changeEventSchema } from "@bothways/core/contract/events";

import { addSystemListener, device, server, toFilePath } from "../device";

type RequestHeaders = Record<string, string>;

/** React Native's FormData, whose file parts are read from their URIs by native code. */
type NativeFormData = { getParts: () => { fieldName: string; uri: string; type?: string }[] };

const getToken = (headers: RequestHeaders) => headers.Authorization?.replace("Bearer ", "") ?? "";

const readFilePart = (form: NativeFormData, contentType = "multipart/form-data") => {
  const part = form.getParts().find(({ fieldName }) => fieldName === "file");
  // Android fails the request in both cases.
  if (!contentType.startsWith("multipart/"))
    throw new Error(`A FormData body needs a multipart Content-Type, received ${contentType}`);
  if (!part?.type) throw new Error("The FormData part `file` is missing or has no `type`");
  return readFileSync(toFilePath(part.uri));
};

export class XMLHttpRequest {
  status = 0;
  responseText = "";
  upload = new EventTarget();
  onerror: (() => void) | null = null;
  onloadend: (() => void) | null = null;
  private method = "";
  private url = "";
  private headers: RequestHeaders = {};

  open(method: string, url: string) {
    this.method = method;
    this.url = url;
  }

  setRequestHeader(name: string, value: string) {
    this.headers[name] = value;
  }

  getAllResponseHeaders() {
    return "content-type: application/json";
  }

  send(body: string | NativeFormData | null) {
    setTimeout(() => (device.isOnline ? this.receiveResponse(body) : this.onerror?.()));
  }

  abort() {
    this.onloadend = null;
  }

  private async receiveResponse(body: string | NativeFormData | null) {
    const { method, url, headers } = this;
    const content =
      typeof body === "string"
        ? { body: JSON.parse(body) as unknown }
        : body && { file: readFilePart(body, headers["Content-Type"]) };
    const response = await server.handleHttpRequest({
      method,
      url,
      token: getToken(headers),
      ...content,
    });
    this.status = response.status;
    this.responseText = JSON.stringify(response.body) ?? "";
    this.onloadend?.();
  }
}

/** Returns the user of a streamed request. Throws if the phone is offline or the token is invalid. */
export const authenticateStream = (headers: RequestHeaders) => {
  if (!device.isOnline) throw new Error("Network request failed");
  return server.authenticateToken(getToken(headers));
};

/** Opens the event stream. Each write on the server is reported as a change of every topic. */
export const fetch = async (
  _url: string,
  init: { headers: RequestHeaders; signal: AbortSignal },
) => {
  device.eventStreamRequestCount += 1;
  authenticateStream(init.headers);
  const { writeListeners } = server;
  const data = JSON.stringify({ topics: changeEventSchema.shape.topics.element.options });
  const body = new ReadableStream({
    start: (controller) => {
      const sendEvent = () =>
        controller.enqueue(
          new TextEncoder().encode(`event: ${CHANGE_EVENT_NAME}\ndata: ${data}\n\n`),
        );
      writeListeners.add(sendEvent);
      init.signal.addEventListener("abort", () => {
        writeListeners.delete(sendEvent);
        controller.error(init.signal.reason);
      });
    },
  });
  return { status: 200, headers: new Headers({ "Content-Type": "text/event-stream" }), body };
};

export const addNetworkStateListener = (listener: (state: object) => void) =>
  addSystemListener("network", listener);
