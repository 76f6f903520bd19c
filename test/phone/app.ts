// What a user or the operating system does to the app.
import type { NoticeTarget } from "@bothways/core/contract/notices";
import { createApp } from "@bothways/mobile/createApp";
import { jest } from "@jest/globals";
import { act, fireEvent, renderAsync, screen } from "@testing-library/react-native";
import { createElement } from "react";
import { DeviceEventEmitter, Platform } from "react-native";

import { API_URL } from "../fakeServer/context";
import { device } from "./device";
import { createSignInLink } from "./scenarios";
import { createTappedNotice, createTestPush, testMembership } from "./services";

type AppOptions = Partial<Parameters<typeof createApp>[0]>;

const CONTROL_ROLES = /^(button|link|radio|switch|tab)$/;

// Long enough for a request, the refetch after it and the write of the cache.
const SETTLE_STEP_MS = 100;
const SETTLE_STEP_COUNT = 5;

/** Advances the fake clock in steps. React renders between steps, and a render can start a request. */
const settleApp = async () => {
  for (let step = 0; step < SETTLE_STEP_COUNT; step += 1)
    await act(() => jest.advanceTimersByTimeAsync(SETTLE_STEP_MS));
};

/** Runs `action` and then all the work that it causes in the app. */
export const runAction = async (action: () => unknown) => {
  await act(async () => void action());
  await settleApp();
};

export const launchApp = async (options: AppOptions = {}) => {
  const App = createApp({
    apiUrl: API_URL,
    membership: testMembership,
    push: createTestPush(),
    ...options,
  });
  await renderAsync(createElement(App));
  await settleApp();
  await settleApp();
  device.launchUrl = null;
};

/** Launches the app by tapping the link in a sign-in mail to `email`. */
export const launchSignedIn = async ({ email }: { email: string }, options?: AppOptions) => {
  device.launchUrl = await createSignInLink(email);
  await launchApp(options);
};

/** A killed process runs no timer and no effect cleanup, so whatever unmounting writes is rolled back. */
export const killApp = async () => {
  const storedEntries = new Map(device.asyncStorage);
  await screen.unmountAsync();
  // `clearAllTimers` also rewinds the fake clock to its start.
  const nowMs = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(nowMs);
  device.asyncStorage = storedEntries;
};

export const restartApp = async (options?: AppOptions) => {
  await killApp();
  await launchApp(options);
};

/** Reads the name from the innermost focused navigator. */
export const getFocusedRouteName = (): string | undefined => {
  const elements = screen.UNSAFE_root.findAll(
    ({ props }) => props.route && props.navigation?.isFocused(),
  );
  const state = elements.at(-1)?.props.navigation.getState();
  return state?.routes[state.index].name;
};

/** Taps the enabled control with the accessible name `name`. Of several, the last is the topmost. */
export const tapControl = async (name: string | RegExp) => {
  const control = screen.queryAllByRole(CONTROL_ROLES, { name, disabled: false }).at(-1);
  if (!control) throw new Error(`No enabled control is named ${name} on ${getFocusedRouteName()}`);
  await runAction(() => fireEvent.press(control));
};

export const typeText = async (label: string, text: string) => {
  const input = screen.getByLabelText(label);
  await runAction(() => fireEvent.changeText(input, text));
};

export const saveCheckInWithPhoto = async (note?: string) => {
  await tapControl("Check in");
  if (note) await typeText("Note", note);
  await tapControl("Camera");
  await tapControl("Check in and tell Sam");
};

/** The picker is inline on iOS and a dialog on Android. */
export const pickDateTime = async (label: string, localTime: string) => {
  device.nextPickedDate = new Date(localTime);
  if (Platform.OS === "android") return tapControl(new RegExp(`^${label}, `));
  const nativeEvent = { timestamp: device.nextPickedDate.getTime() };
  await runAction(() => fireEvent(screen.getByLabelText(label), "change", { nativeEvent }));
};

/** Reports a size to every view that measures itself, as native layout does. */
export const measureViews = () => {
  const nativeEvent = { layout: { x: 0, y: 0, width: 320, height: 320 } };
  const views = screen.UNSAFE_root.findAll(
    ({ type, props }) => typeof type === "string" && props.onLayout,
  );
  return runAction(() => {
    for (const view of views) fireEvent(view, "layout", { nativeEvent });
  });
};

export const tapAlertButton = async (text: string) => {
  const button = device.openAlert?.buttons.find((candidate) => candidate.text === text);
  if (!button) throw new Error(`No open alert has a button with the text "${text}"`);
  device.openAlert = null;
  await runAction(() => button.onPress?.());
};

const emitSystemEvent = (name: string, event: unknown) =>
  runAction(() => device.systemEvents.emit(name, event));

export const openLink = (url: string) => emitSystemEvent("url", { url });

export const tapNotice = (target: NoticeTarget) =>
  emitSystemEvent("notice", createTappedNotice(target));

export const setAppState = (state: "active" | "background") => emitSystemEvent("change", state);

export const setOnline = (isOnline: boolean) => {
  device.isOnline = isOnline;
  return emitSystemEvent("network", {
    type: isOnline ? "WIFI" : "NONE",
    isConnected: isOnline,
    isInternetReachable: isOnline,
  });
};

export const pressAndroidBack = () => runAction(() => DeviceEventEmitter.emit("hardwareBackPress"));
