import {
  changeEventSchema,
  type ChangeTopic,
  EVENT_KEEP_ALIVE_SECONDS,
} from "@bothways/core/contract/events";
import { secondsToMilliseconds } from "date-fns/secondsToMilliseconds";
import { createParser } from "eventsource-parser";
import { fetch } from "expo/fetch";

import { parseJson } from "@/lib/stores/keyValueStorage";

import { getBackoffDelayMs } from "./backoff";
import type { ApiClient } from "./client";

const SILENCE_TIMEOUT_MS = secondsToMilliseconds(EVENT_KEEP_ALIVE_SECONDS * 2.5);

// A stream that breaks sooner, as one that a proxy closes at once does, still lengthens the back-off.
const STABLE_STREAM_MS = 5000;

type LiveUpdateOptions = {
  api: ApiClient;
  /** Changes made while the stream was closed are not replayed. */
  onOpen: () => void;
  onChange: (topics: ChangeTopic[]) => void;
  /** Called when the stream breaks or cannot be opened. */
  onFailure: () => void;
};

/** Keeps the event stream open, reconnecting with back-off. Returns the function that closes it. */
export const connectLiveUpdates = ({ api, onOpen, onChange, onFailure }: LiveUpdateOptions) => {
  const { url, headers } = api.describeStream("streamEvents");
  let controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isClosed = false;

  const setTimer = (callback: () => void, delayMs: number) => {
    clearTimeout(timer);
    if (!isClosed) timer = setTimeout(callback, delayMs);
  };
  const restartSilenceTimer = () => setTimer(() => controller.abort(), SILENCE_TIMEOUT_MS);

  const readStream = async () => {
    restartSilenceTimer();
    const response = await fetch(url, { headers, signal: controller.signal });
    if (!response.body || !response.headers.get("Content-Type")?.startsWith("text/event-stream"))
      return;

    const openedAtMs = Date.now();
    onOpen();
    const parser = createParser({
      onEvent: ({ data }) => onChange(parseJson(changeEventSchema, data)?.topics ?? []),
    });
    const decoder = new TextDecoder();
    const reader = response.body.getReader();
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      restartSilenceTimer();
      if (Date.now() - openedAtMs >= STABLE_STREAM_MS) failureCount = 0;
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  };

  const scheduleReconnect = () => {
    if (isClosed) return;
    onFailure();
    failureCount += 1;
    setTimer(openStream, getBackoffDelayMs(failureCount));
  };

  const openStream = () => {
    controller = new AbortController();
    readStream().then(scheduleReconnect, scheduleReconnect);
  };

  openStream();
  return () => {
    isClosed = true;
    clearTimeout(timer);
    controller.abort();
  };
};
