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

type LiveUpdateOptions = {
  api: ApiClient;
  /** Called when the stream opens or is refused with 401: either way, cached data may be out of date. */
  onResync: () => void;
  onChange: (topics: ChangeTopic[]) => void;
};

/** Keeps the event stream open, reconnecting with back-off. Returns the function that closes it. */
export const connectLiveUpdates = ({ api, onResync, onChange }: LiveUpdateOptions) => {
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
    if (response.status === 401) onResync();
    if (!response.body || !response.headers.get("Content-Type")?.startsWith("text/event-stream"))
      return;

    failureCount = 0;
    onResync();
    const parser = createParser({
      onEvent: ({ data }) => onChange(parseJson(changeEventSchema, data)?.topics ?? []),
    });
    const decoder = new TextDecoder();
    const reader = response.body.getReader();
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      restartSilenceTimer();
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  };

  const scheduleReconnect = () => {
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
