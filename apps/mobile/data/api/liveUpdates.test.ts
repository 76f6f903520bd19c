import { afterEach, beforeEach, expect, test, vi } from "vitest";

import { createApiClient } from "./client";
import { connectLiveUpdates } from "./liveUpdates";

const fetchStream = vi.hoisted(() => vi.fn());
vi.mock("expo/fetch", () => ({ fetch: fetchStream }));

beforeEach(() => {
  vi.useFakeTimers({ now: 0 });
  // Selects the longest delay that the jitter allows.
  vi.spyOn(Math, "random").mockReturnValue(1);
});
afterEach(() => void vi.useRealTimers().restoreAllMocks());

/** Connects to a server that calls `writeStream` with the controller of each stream it opens. */
const connectToServer = (writeStream = (_controller) => {}, contentType = "text/event-stream") => {
  const requestSeconds = [];
  fetchStream.mockImplementation(async (_url, { signal }) => {
    requestSeconds.push(Date.now() / 1000);
    const body = new ReadableStream({
      start: (controller) => {
        signal.addEventListener("abort", () => controller.error(signal.reason));
        writeStream(controller);
      },
    });
    return new Response(body, { headers: { "Content-Type": contentType } });
  });
  const callbacks = { onOpen: vi.fn(), onChange: vi.fn(), onFailure: vi.fn() };
  const closeStream = connectLiveUpdates({ api: createApiClient({ baseUrl: "" }), ...callbacks });
  return { ...callbacks, closeStream, requestSeconds };
};

const advanceSeconds = (seconds) => vi.advanceTimersByTimeAsync(seconds * 1000);

test("an event that is split across chunks is delivered once", async () => {
  const { onChange } = connectToServer((controller) => {
    controller.enqueue(Buffer.from('event: change\ndata: {"topics":["che'));
    controller.enqueue(Buffer.from('ckIns"]}\n\n'));
  });
  await advanceSeconds(1);
  expect(onChange.mock.calls).toEqual([[["checkIns"]]]);
});

test("a stream that falls silent is reported and reopened", async () => {
  const { onFailure, requestSeconds } = connectToServer();
  await advanceSeconds(60);
  expect(onFailure).toHaveBeenCalledOnce();
  expect(requestSeconds).toEqual([0, 51]);
});

test("a stream that keeps closing at once is reopened with a growing back-off", async () => {
  const { requestSeconds } = connectToServer((controller) => controller.close());
  await advanceSeconds(20);
  expect(requestSeconds).toEqual([0, 1, 3, 7, 15]);
});

test("a captive portal's page is not taken for an open stream", async () => {
  const { onOpen, onFailure } = connectToServer(undefined, "text/html");
  await advanceSeconds(0.5);
  expect(onOpen).not.toHaveBeenCalled();
  expect(onFailure).toHaveBeenCalledOnce();
});

test("closing the stream is not a failure, and it stays closed", async () => {
  const { closeStream, onFailure, requestSeconds } = connectToServer();
  await advanceSeconds(1);
  closeStream();
  await advanceSeconds(120);
  expect(onFailure).not.toHaveBeenCalled();
  expect(requestSeconds).toEqual([0]);
});
