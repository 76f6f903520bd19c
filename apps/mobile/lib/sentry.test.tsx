// Runs the real Sentry SDK up to its native module, which receives each report as an envelope.
import { beforeAll, beforeEach, expect, jest, test } from "@jest/globals";
import { NativeModules } from "react-native";

import { startSentry } from "./sentry";

const PRIVATE_TEXT = "private-6f1c";

let reportCrash;
let sentry;

/** Resolves to the next event that reaches the native module, with its delivery options. */
const receiveEvent = () =>
  new Promise((resolve) => {
    NativeModules.RNSentry.captureEnvelope = async (base64, options) => {
      const envelope = Buffer.from(base64, "base64").toString();
      // The envelope's header and the item's header come first.
      const payload = envelope.split("\n")[2];
      resolve({ envelope, event: JSON.parse(payload), ...options });
    };
  });

beforeAll(async () => {
  NativeModules.RNSentry = {
    initNativeSdk: async () => true,
    fetchModules: async () => null,
    fetchNativeSdkInfo: async () => null,
    fetchNativePackageName: () => "app.bothways",
    fetchNativeRelease: async () => ({ id: "app.bothways", version: "1.0.0", build: "1" }),
    fetchNativeDeviceContexts: async () => ({
      user: { id: PRIVATE_TEXT },
      contexts: { device: { name: PRIVATE_TEXT, model: "Pixel 9" } },
      breadcrumbs: [{ category: "http", data: { url: `/media?signature=${PRIVATE_TEXT}` } }],
    }),
    disableNativeFramesTracking: () => {},
    addBreadcrumb: () => {},
    setContext: () => {},
    setTag: () => {},
  };
  // In development the SDK asks Metro to symbolicate each report.
  jest.replaceProperty(globalThis, "__DEV__", false);
  reportCrash = startSentry("https://key@sentry.test/1");
  sentry = await import("@sentry/react-native");
});

beforeEach(() => {
  jest.useRealTimers();
});

test("a report locates the crash", async () => {
  reportCrash(new TypeError("x is undefined"), "HistoryTab");
  const { event } = await receiveEvent();

  expect(event).toMatchObject({
    release: "app.bothways@1.0.0+1",
    tags: { boundary: "HistoryTab" },
    contexts: { device: { model: "Pixel 9" } },
    exception: { values: [{ type: "TypeError", stacktrace: { frames: expect.any(Array) } }] },
  });
});

test("a report holds no text from an error, its cause, a breadcrumb or the device", async () => {
  sentry.addBreadcrumb({ message: PRIVATE_TEXT });
  reportCrash(new Error(PRIVATE_TEXT, { cause: new Error(PRIVATE_TEXT) }), "NewCheckIn");

  expect((await receiveEvent()).envelope).not.toContain(PRIVATE_TEXT);
});

test("a fatal error is still marked as a hard crash after scrubbing", async () => {
  sentry.captureException(new Error("Fatal"), { mechanism: { type: "onerror", handled: false } });

  expect((await receiveEvent()).hardCrashed).toBe(true);
});
