// The state of the phone under test: everything that outlives the app's process.
import { EventEmitter } from "node:events";
import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";

import type { AlertButton } from "react-native";

import { createFakeServer } from "../fakeServer/fakeServer";

/** A photo file holds this description as JSON in place of pixels. */
export type PhotoDescription = {
  subject: string;
  format: string;
  width: number;
  height: number;
  exifOrientation?: 6;
};

const createDevice = () => ({
  /** The app's container: a real temporary directory, created before each test. */
  containerDirectory: "",
  isDiskFull: false,
  asyncStorage: new Map<string, string>(),
  keychain: new Map<string, string>(),
  isKeychainLocked: false,
  isOnline: true,
  eventStreamRequestCount: 0,
  deniedPermissions: new Set<"camera" | "library" | "legacyStorage" | "notifications">(),
  /** What the camera and the library return. Null leaves the picker open. */
  nextPhoto: {
    subject: "sunrise",
    format: "jpeg",
    width: 4032,
    height: 3024,
  } as PhotoDescription | null,
  /** The photo that Android holds for an app that it destroyed behind the camera. */
  pendingPhoto: null as PhotoDescription | null,
  unreleasedNativeObjects: new Set<object>(),
  cachedImageKeys: new Set<string>(),
  /** When set, every image throws it while rendering. */
  imageRenderError: null as Error | null,
  nextPickedDate: null as Date | null,
  sharedFileUris: [] as string[],
  launchUrl: null as string | null,
  openAlert: null as { title: string; message?: string; buttons: AlertButton[] } | null,
  /** Returns the URL that the page at `url` redirects to, or null if the user closes the browser. */
  visitAuthPage: (_url: string): string | null => null,
  systemEvents: new EventEmitter(),
});

export let device = createDevice();

/** The server that the phone's network leads to. */
export let server = createFakeServer();

export const resetDevice = () => {
  device = {
    ...createDevice(),
    containerDirectory: mkdtempSync(join(tmpdir(), "bothways-phone-")),
  };
  server = createFakeServer();
};

export const deleteDirectory = (path: string) => rmSync(path, { recursive: true, force: true });

export const getContainerPath = (...segments: string[]) =>
  join(device.containerDirectory, ...segments);

export const toFileUri = (path: string) => `file://${path}`;

export const toFilePath = (uri: string) => {
  if (!uri.startsWith("file://")) throw new Error(`URI is not a file URI: ${uri}`);
  return uri.slice("file://".length);
};

export const assertDiskHasSpace = () => {
  if (device.isDiskFull) throw new Error("ENOSPC (No space left on device)");
};

/** Writes a file as a native module does, creating its directory. Returns its URI. */
export const writeCacheFile = (relativePath: string, content: string) => {
  const path = getContainerPath("cache", relativePath);
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, content);
  return toFileUri(path);
};

/** Lists the paths of all files in the app's container. */
export const listFiles = () =>
  readdirSync(device.containerDirectory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));

export const addSystemListener = <Event>(eventName: string, listener: (event: Event) => void) => {
  const { systemEvents } = device;
  systemEvents.on(eventName, listener);
  return { remove: () => void systemEvents.off(eventName, listener) };
};
