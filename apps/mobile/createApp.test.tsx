import { readFileSync } from "node:fs";

import { API_URL } from "@bothways/test/fakeServer/context";
import {
  getFocusedRouteName,
  launchSignedIn,
  measureViews,
  pickDateTime,
  pressAndroidBack,
  restartApp,
  runAction,
  setAppState,
  setOnline,
  tapControl,
  tapAlertButton,
  tapNotice,
  typeText,
} from "@bothways/test/phone/app";
import { device, listFiles, server, toFilePath } from "@bothways/test/phone/device";
import { ENCODED_DRAWING } from "@bothways/test/phone/nativeModules/skia";
import {
  addCheckIn,
  addPhotoCheckIn,
  createActiveCouple,
  meetWeeklyTarget,
} from "@bothways/test/phone/scenarios";
import {
  createTestPush,
  PUSH_TOKEN,
  createYearlyReceipt,
  testMembership,
} from "@bothways/test/phone/services";
import { createReceipt } from "@bothways/test/standIns/receipts";
import { beforeEach, describe, expect, jest, test } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { fireGestureHandler } from "react-native-gesture-handler/jest-utils";

let alex;
let sam;

beforeEach(async () => {
  ({ alex, sam } = await createActiveCouple());
});

describe("notifications", () => {
  const deniedBanner = /won't reach your lock screen/;

  test("that are allowed register the push token", async () => {
    await launchSignedIn(alex);

    expect(server.database.users[0]).toMatchObject({ id: alex.id, pushToken: PUSH_TOKEN });
  });

  test("that are denied show a banner that links to the system settings", async () => {
    device.deniedPermissions.add("notifications");
    await launchSignedIn(alex);
    await tapControl("Open settings");

    expect(screen.getByText(deniedBanner)).toBeOnTheScreen();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test("that are allowed in the system settings clear the banner on return", async () => {
    device.deniedPermissions.add("notifications");
    await launchSignedIn(alex);
    await setAppState("background");
    device.deniedPermissions.clear();
    await setAppState("active");

    expect(screen.queryByText(deniedBanner)).toBeNull();
  });
});

describe("a tapped notice", () => {
  beforeEach(() => launchSignedIn(alex));

  test("opens its screen in a running app", async () => {
    await tapNotice({ screen: "hints", giftId: sam.givenGiftId });

    expect(getFocusedRouteName()).toBe("Hints");
  });

  test("opens its screen on a cold start", async () => {
    const { id: checkInId } = await addCheckIn(sam, "Two chapters");
    await restartApp({ push: createTestPush({ screen: "checkIn", checkInId }) });

    expect(getFocusedRouteName()).toBe("CheckIn");
    expect(screen.getByText("Two chapters")).toBeOnTheScreen();
  });

  test("for Us closes the screen above it", async () => {
    await tapControl(/^Settings/);
    await tapControl("Membership");
    await tapNotice({ screen: "us" });

    expect(getFocusedRouteName()).toBe("UsTab");
  });
});

test("a payer's renewal is sent even while their partner owns the membership", async () => {
  const renewalExpiry = new Date("2029-01-01");
  await launchSignedIn(alex, {
    membership: { ...testMembership, restore: async () => createYearlyReceipt() },
  });
  await tapControl(/^Settings/);
  await tapControl(/^Membership/);
  await tapControl("Restore a purchase");
  server.database.couples[0].membershipOwnerId = sam.id;

  const status = async () => ({ receipt: createReceipt(renewalExpiry), managementUrl: null });
  await restartApp({ membership: { ...testMembership, status } });

  expect(server.database.couples[0].membershipExpiresAt).toEqual(renewalExpiry);
});

describe("an app that was handed", () => {
  test("no store says that purchases are unavailable", async () => {
    jest.setSystemTime(new Date("2028-01-03T10:00"));
    await launchSignedIn(alex, { membership: undefined });
    await tapControl("Renew");

    expect(screen.getByText(/isn't connected to a store/)).toBeOnTheScreen();
  });

  test("no push service says so in Settings", async () => {
    await launchSignedIn(alex, { push: undefined });
    await tapControl(/^Settings/);
    await tapControl(/^Notifications/);

    expect(screen.getByText(/isn't connected to a notification service/)).toBeOnTheScreen();
  });
});

describe("the event stream", () => {
  beforeEach(() => launchSignedIn(alex));

  test("shows the partner's check-in without a refresh", async () => {
    await runAction(() => addCheckIn(sam));

    expect(screen.getByLabelText("1 of 3 this week")).toBeOnTheScreen();
  });

  test("is not reopened when the system reports an unchanged network", async () => {
    await setOnline(true);
    const expectedCount = device.eventStreamRequestCount;
    await setOnline(true);

    expect(device.eventStreamRequestCount).toBe(expectedCount);
  });
});

describe("offline, 3/3 on Sunday 23:58 is 0/3 on Monday 00:01", () => {
  beforeEach(async () => {
    await meetWeeklyTarget(alex);
    jest.setSystemTime(new Date("2027-01-17T23:58"));
    await launchSignedIn(alex);
    await setOnline(false);
    expect(screen.getByLabelText("3 of 3 this week")).toBeOnTheScreen();
  });

  test("when the app stays open", async () => {
    await runAction(() => jest.advanceTimersByTime(3 * 60_000));

    expect(screen.getAllByLabelText("0 of 3 this week")).toHaveLength(2);
  });

  test("when the app resumes with its timers suspended", async () => {
    await setAppState("background");
    jest.setSystemTime(new Date("2027-01-18T00:01"));
    await setAppState("active");

    expect(screen.getAllByLabelText("0 of 3 this week")).toHaveLength(2);
  });
});

test("the native date picker starts a goal on the Monday of the picked week", async () => {
  await alex.request("endGoal", { params: { id: alex.goalId } });
  await launchSignedIn(alex);
  await tapControl("Join this goal");
  await tapControl("A later week");
  await pickDateTime("Start date", "2027-02-07T23:00");
  await tapControl("Join goal");

  expect(server.database.goals.at(-1)).toMatchObject({ ownerId: alex.id, startDate: "2027-02-01" });
});

test("unwrapping an unlocked gift shows it and marks it opened", async () => {
  await meetWeeklyTarget(alex);
  jest.setSystemTime(new Date("2027-01-25T10:00"));
  await launchSignedIn(alex);
  await measureViews();
  await tapControl("Unwrap");

  expect(screen.getByText("Dinner is on me")).toBeOnTheScreen();
  expect(server.database.gifts[1]).toMatchObject({ id: sam.givenGiftId, status: "opened" });
});

describe("a drawing", () => {
  beforeEach(async () => {
    await launchSignedIn(alex);
    await tapControl("Send a drawing");
    await measureViews();
    const { gesture } = screen.UNSAFE_getByType(GestureDetector).props;
    await runAction(() => fireGestureHandler(gesture, [{ x: 10, y: 10 }]));
  });

  test("is uploaded with the bytes that Skia encoded", async () => {
    await tapControl("Send drawing");

    const { mediaKey } = server.database.messages.find(({ kind }) => kind === "drawing");
    expect(server.database.mediaByKey.get(mediaKey)).toEqual(Buffer.from(ENCODED_DRAWING));
  });

  test("that does not fit on the disk says so", async () => {
    device.isDiskFull = true;
    await tapControl("Send drawing");

    expect(screen.getByRole("alert")).toHaveTextContent(/Free up some space/);
  });
});

describe("an export", () => {
  beforeEach(async () => {
    await launchSignedIn(alex);
    await tapControl(/^Settings/);
    await tapControl("Export your story");
  });

  test("is downloaded as the user and handed to the share sheet", async () => {
    await tapControl(/^Export, about/);

    expect(device.sharedFileUris).toEqual([expect.stringMatching(/bothways-export\.zip$/)]);
    expect(readFileSync(toFilePath(device.sharedFileUris[0]), "utf8")).toBe(
      `${API_URL}/export for ${alex.email}`,
    );
  });

  test("that fills the disk says so and leaves no partial file", async () => {
    device.isDiskFull = true;
    await tapControl(/^Export, about/);

    expect(screen.getByRole("alert")).toHaveTextContent(/free space/);
    expect(listFiles()).toEqual([]);
  });
});

describe("a screen that crashes", () => {
  const reportCrash = jest.fn();

  beforeEach(async () => {
    await addPhotoCheckIn(alex);
    await launchSignedIn(alex, { reportCrash });
    device.imageRenderError = new Error("Image failed to render");
    // React logs each error that a boundary catches.
    console.error.mockImplementation(() => {});
    await tapControl(/^History/);
  });

  test("is reported with its route's name", () => {
    expect(reportCrash.mock.calls).toEqual([[device.imageRenderError, "HistoryTab"]]);
  });

  test("leaves the other tabs usable", async () => {
    expect(screen.getByText(/Something went wrong here/)).toBeOnTheScreen();

    await tapControl(/^Settings/);

    expect(screen.getByText("You and Sam")).toBeOnTheScreen();
  });
});

if (Platform.OS === "android") {
  describe("Android's back button", () => {
    beforeEach(() => launchSignedIn(alex));

    test("closes a sheet", async () => {
      await tapControl("Nudge");
      await pressAndroidBack();

      expect(getFocusedRouteName()).toBe("UsTab");
    });

    test("asks before it discards text typed in a sheet", async () => {
      await tapControl("Nudge");
      await typeText("A few words (optional)", "Shoes on");
      await pressAndroidBack();
      await tapAlertButton("Keep editing");

      expect(screen.getByDisplayValue("Shoes on")).toBeOnTheScreen();
    });

    test("returns from a gift's preview to its form", async () => {
      await tapControl("Your gift is wrapped");
      await tapControl("Change the gift");
      await tapControl("Preview");
      await pressAndroidBack();

      expect(screen.getByText("Change your gift")).toBeOnTheScreen();
    });
  });
}
