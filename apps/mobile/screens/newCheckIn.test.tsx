import { readFileSync, renameSync } from "node:fs";

import {
  getFocusedRouteName,
  killApp,
  launchApp,
  launchSignedIn,
  pickDateTime,
  restartApp,
  saveCheckInWithPhoto,
  setAppState,
  setOnline,
  tapControl,
  typeText,
} from "@bothways/test/phone/app";
import {
  deleteDirectory,
  device,
  getContainerPath,
  listFiles,
  server,
} from "@bothways/test/phone/device";
import { createActiveCouple } from "@bothways/test/phone/scenarios";
import { beforeEach, describe, expect, jest, test } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";

const SAVE_LABEL = "Check in and tell Sam";
const FULL_DISK_MESSAGE = /Free up some space/;

const readCompressedPhoto = () =>
  readFileSync(listFiles().find((path) => path.includes("ImageManipulator")));

const getUploadedPhoto = () => server.database.mediaByKey.get(server.database.checkIns[0].photoKey);

beforeEach(async () => {
  await launchSignedIn((await createActiveCouple()).alex);
});

describe.each([
  ["camera", "Camera", /isn't allowed to use your camera/],
  ["library", "Library", /isn't allowed to see your photos/],
])("with the %s denied", (permission, buttonName, explanation) => {
  beforeEach(async () => {
    device.deniedPermissions.add(permission);
    await tapControl("Check in");
    await tapControl(buttonName);
  });

  test("the sheet explains why and links to the system settings", async () => {
    await tapControl("Open settings");

    expect(screen.getByText(explanation)).toBeOnTheScreen();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test("the check-in saves without a photo", async () => {
    await tapControl(SAVE_LABEL);

    expect(server.database.checkIns).toMatchObject([{ photoKey: null }]);
  });
});

test("a camera that needs storage access, as before Android 10, explains a denial", async () => {
  device.deniedPermissions.add("legacyStorage");
  await tapControl("Check in");
  await tapControl("Camera");

  expect(screen.getByRole("link", { name: "Open settings" })).toBeOnTheScreen();
});

describe("a picked photo", () => {
  test.each([
    ["in HEIC is sent as a JPEG", { format: "heic" }, { format: "jpeg" }],
    [
      "of 4032×3024 is sent as 1600×1200",
      { width: 4032, height: 3024 },
      { width: 1600, height: 1200 },
    ],
    [
      "with EXIF orientation 6 is sent as 1200×1600",
      { exifOrientation: 6 },
      { width: 1200, height: 1600 },
    ],
    ["of 800×600 is not enlarged", { width: 800, height: 600 }, { width: 800, height: 600 }],
  ])("%s", async (_title, picked, expected) => {
    Object.assign(device.nextPhoto, picked);
    await saveCheckInWithPhoto();

    expect(JSON.parse(getUploadedPhoto())).toMatchObject(expected);
  });

  test("that cannot be decoded is refused with the reason", async () => {
    device.nextPhoto.format = "text";
    await tapControl("Check in");
    await tapControl("Library");

    expect(screen.getByRole("alert")).toHaveTextContent(/couldn't be opened as a picture/);
  });

  test("leaves no decoded image in native memory", async () => {
    await tapControl("Check in");
    await tapControl("Camera");

    expect(screen.getByLabelText("Your photo")).toBeOnTheScreen();
    expect(device.unreleasedNativeObjects.size).toBe(0);
  });
});

describe("a check-in with a photo, saved offline,", () => {
  let expectedBytes;

  beforeEach(async () => {
    await setOnline(false);
    await saveCheckInWithPhoto();
    expectedBytes = readCompressedPhoto();
  });

  test("is pending and counted after a restart with no network", async () => {
    await restartApp();

    expect(screen.getByText("Pending")).toBeOnTheScreen();
    expect(screen.getByLabelText("1 of 3 this week")).toBeOnTheScreen();
  });

  test("arrives with its original time and bytes after a restart and a reconnect", async () => {
    jest.setSystemTime(new Date("2027-01-15T18:00"));
    await restartApp();
    await setOnline(true);

    expect(server.database.checkIns.map(({ at }) => at.toISOString().slice(0, 16))).toEqual([
      "2027-01-13T15:00",
    ]);
    expect(getUploadedPhoto()).toEqual(expectedBytes);
  });

  test("uploads after the system has purged the cache directory", async () => {
    await killApp();
    deleteDirectory(getContainerPath("cache"));
    device.isOnline = true;
    await launchApp();

    expect(getUploadedPhoto()).toEqual(expectedBytes);
  });

  test("uploads after an app update has moved the container", async () => {
    await killApp();
    renameSync(device.containerDirectory, `${device.containerDirectory}-updated`);
    device.containerDirectory += "-updated";
    device.isOnline = true;
    await launchApp();

    expect(getUploadedPhoto()).toEqual(expectedBytes);
  });

  test("uploads when the app returns to the foreground", async () => {
    await setAppState("background");
    device.isOnline = true;
    await setAppState("active");

    expect(getUploadedPhoto()).toEqual(expectedBytes);
  });

  test("keeps its durable file only until it is sent", async () => {
    const listDurableFiles = () => listFiles().filter((path) => path.includes("/documents/"));
    expect(listDurableFiles()).toHaveLength(1);

    await setOnline(true);

    expect(listDurableFiles()).toEqual([]);
  });
});

test("two check-ins get different ids with no global crypto", async () => {
  expect(globalThis.crypto).toBeUndefined();

  await tapControl("Check in");
  await tapControl(SAVE_LABEL);
  await tapControl("Check in");
  await tapControl(SAVE_LABEL);

  expect(new Set(server.database.checkIns.map(({ id }) => id)).size).toBe(2);
});

describe("after the app is killed behind the camera", () => {
  beforeEach(async () => {
    device.pendingPhoto = device.nextPhoto;
    device.nextPhoto = null;
    await tapControl("Doing it now");
    await tapControl("Finish");
    await typeText("Note", "Five cold kilometres");
    await tapControl("Camera");
    jest.setSystemTime(new Date("2027-01-13T10:25:30"));
    await restartApp();
  });

  test("the sheet reopens with its note", () => {
    expect(screen.getByLabelText("Note")).toHaveDisplayValue("Five cold kilometres");
  });

  test("the timer is still running", async () => {
    await tapControl("Close");

    expect(screen.getByText(/^Now 25:/)).toBeOnTheScreen();
  });

  test("the photo that was being taken is sent with the check-in", async () => {
    await tapControl(SAVE_LABEL);

    expect(JSON.parse(getUploadedPhoto())).toMatchObject({ subject: "sunrise", width: 1600 });
  });
});

describe("with a full disk", () => {
  beforeEach(async () => {
    await tapControl("Check in");
    device.isDiskFull = true;
  });

  test("saving reports it and keeps the sheet and its note", async () => {
    await typeText("Note", "Hill sprints");
    await tapControl(SAVE_LABEL);

    expect(screen.getByRole("alert")).toHaveTextContent(FULL_DISK_MESSAGE);
    expect(screen.getByLabelText("Note")).toHaveDisplayValue("Hill sprints");
    expect(getFocusedRouteName()).toBe("NewCheckIn");
  });

  test("compressing a photo reports it, and does not blame the picture", async () => {
    await tapControl("Library");

    expect(screen.getByRole("alert")).toHaveTextContent(FULL_DISK_MESSAGE);
  });
});

test("the native time picker backdates a check-in in the phone's time zone", async () => {
  await tapControl("Check in");
  await tapControl("Yesterday");
  await pickDateTime("Time", "2001-01-10T21:15");
  await tapControl(SAVE_LABEL);

  expect(server.database.checkIns).toMatchObject([
    { at: new Date("2027-01-13T02:15Z"), localDate: "2027-01-12" },
  ]);
});
