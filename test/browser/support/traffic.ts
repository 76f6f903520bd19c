import type { Page } from "@playwright/test";

/** Playwright reads only finished responses, so an event stream is read through the DevTools protocol. */
const subscribeToEventStreams = async (page: Page, onText: (text: string) => void) => {
  const emitChunk = (base64: string) => onText(Buffer.from(base64, "base64").toString());
  const session = await page.context().newCDPSession(page);
  session.on("Network.responseReceived", async ({ requestId, response }) => {
    if (response.mimeType !== "text/event-stream") return;
    const { bufferedData } = await session.send("Network.streamResourceContent", { requestId });
    emitChunk(bufferedData);
  });
  session.on("Network.dataReceived", ({ data }) => {
    if (data) emitChunk(data);
  });
  await session.send("Network.enable");
};

/**
 * Records the URL, headers and body of every response that `page` receives. The returned function
 * stops recording and resolves to all of them as one string.
 */
export const recordTraffic = async (page: Page) => {
  const texts: string[] = [];
  await subscribeToEventStreams(page, (text) => texts.push(text));
  page.on("requestfinished", async (request) => {
    const response = await request.response();
    if (response)
      texts.push(request.url(), JSON.stringify(response.headers()), await response.text());
  });

  return async () => {
    await page.removeAllListeners("requestfinished", { behavior: "wait" });
    return texts.join("\n");
  };
};
