// Jest runs this before each test file. Only libraries with native code are replaced; no app module is.
import "react-native-gesture-handler/jestSetup";
import { format } from "node:util";

import { afterEach, beforeEach, expect, jest } from "@jest/globals";
import { cleanupAsync } from "@testing-library/react-native";
import { Alert, AppState, type EmitterSubscription, Linking, NativeModules } from "react-native";

import { addSystemListener, deleteDirectory, device, resetDevice } from "./device";
import { datePickerDialogs } from "./nativeModules/datePickerDialogs";
import { XMLHttpRequest } from "./nativeModules/network";

/** Wednesday, 10:00 in the phone's time zone. */
const START_TIME = new Date("2027-01-13T10:00");

jest.mock("@bothways/mobile/global.css", () => ({}));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("./nativeModules/asyncStorage"),
);
jest.mock("@shopify/react-native-skia", () => require("./nativeModules/skia"));
jest.mock("expo-file-system", () => require("./nativeModules/fileSystem"));
jest.mock("expo-image", () => require("./nativeModules/image"));
jest.mock("expo-image-manipulator", () => require("./nativeModules/imageManipulator"));
jest.mock("expo-image-picker", () => require("./nativeModules/imagePicker"));
jest.mock("expo-network", () => require("./nativeModules/network"));
jest.mock("expo-secure-store", () => require("./nativeModules/secureStore"));
jest.mock("expo-sharing", () => require("./nativeModules/sharing"));
jest.mock("expo-web-browser", () => require("./nativeModules/webBrowser"));
jest.mock("expo/fetch", () => require("./nativeModules/network"));
jest.mock("uniwind", () => require("./nativeModules/uniwind"));
jest.mock("expo-crypto", () => ({ getRandomValues: require("node:crypto").randomFillSync }));
Object.assign(NativeModules, datePickerDialogs);

// FlashList renders nothing until native code has measured it.
jest.mock("@shopify/flash-list", () => ({
  FlashList: require("react-native").FlatList,
  useFlashListContext: () => undefined,
}));

// These libraries publish their own mocks.
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
}));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock("react-native-reanimated", () => require("react-native-reanimated/mock"));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// The globals of a phone, in place of Node's. Hermes has neither `crypto` nor `Intl.Segmenter`.
Object.assign(globalThis, {
  XMLHttpRequest,
  FormData: require("react-native/Libraries/Network/FormData").default,
});
Reflect.deleteProperty(globalThis, "crypto");
Reflect.deleteProperty(Intl, "Segmenter");

const loggedWarnings: string[] = [];
const recordWarning = (...values: unknown[]) => void loggedWarnings.push(format(...values));

beforeEach(() => {
  // React schedules its work with these, and must keep running when a test kills the app.
  jest.useFakeTimers({
    now: START_TIME,
    doNotFake: ["nextTick", "queueMicrotask", "setImmediate"],
  });
  jest.clearAllMocks();
  resetDevice();
  jest.spyOn(console, "error").mockImplementation(recordWarning);
  jest.spyOn(console, "warn").mockImplementation(recordWarning);

  jest.mocked(AppState.addEventListener).mockImplementation(addSystemListener);
  jest.mocked(Linking.getInitialURL).mockImplementation(async () => device.launchUrl);
  jest
    .mocked(Linking.addEventListener)
    .mockImplementation(
      (name, listener) => addSystemListener(name, listener) as EmitterSubscription,
    );
  jest.spyOn(Alert, "alert").mockImplementation((title, message, buttons = []) => {
    device.openAlert = { title, message, buttons };
  });
});

afterEach(async () => {
  await cleanupAsync();
  deleteDirectory(device.containerDirectory);
  // React Native and the libraries report misuse only through the console.
  expect(loggedWarnings.splice(0)).toEqual([]);
});
