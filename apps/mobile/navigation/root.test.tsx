import { API_URL } from "@bothways/test/fakeServer/context";
import {
  getFocusedRouteName,
  killApp,
  launchApp,
  launchSignedIn,
  openLink,
  restartApp,
  runAction,
  saveCheckInWithPhoto,
  setOnline,
  tapControl,
  tapAlertButton,
  typeText,
} from "@bothways/test/phone/app";
import { device, listFiles, server } from "@bothways/test/phone/device";
import {
  addPhotoCheckIn,
  createActiveCouple,
  createSignInLink,
  createUser,
  getLatestSignInMail,
} from "@bothways/test/phone/scenarios";
import { beforeEach, describe, expect, jest, test } from "@jest/globals";
import { screen } from "@testing-library/react-native";

const PRIVATE_NOTE = "Only for the two of us";

let alex;
let sam;

beforeEach(async () => {
  ({ alex, sam } = await createActiveCouple());
});

const signOut = async () => {
  await tapControl(/^Settings/);
  await tapControl("Sign out");
  await tapAlertButton("Sign out");
};

const serializeStore = (store) => JSON.stringify([...store]);

describe("a session", () => {
  test("starts with the code from the mail", async () => {
    await launchApp();
    await typeText("E-mail", alex.email);
    await tapControl("Send me a sign-in link");
    await typeText("Sign-in code", getLatestSignInMail().code);

    expect(getFocusedRouteName()).toBe("UsTab");
  });

  test("keeps its token in the keychain only", async () => {
    await launchSignedIn(alex);

    const token = [...server.database.userIdsByToken.keys()].at(-1);
    expect(serializeStore(device.keychain)).toContain(token);
    expect(serializeStore(device.asyncStorage)).not.toContain(token);
  });

  test("ends at Welcome when the server answers 401", async () => {
    await launchSignedIn(alex);
    server.database.userIdsByToken.clear();
    await tapControl("Cheer");

    expect(getFocusedRouteName()).toBe("Welcome");
  });

  test("does not survive a reinstall, although the keychain does", async () => {
    await launchSignedIn(alex);
    await killApp();
    device.asyncStorage.clear();
    await launchApp();

    expect(getFocusedRouteName()).toBe("Welcome");
  });

  test("and its queue survive a launch with a locked keychain", async () => {
    await launchSignedIn(alex);
    await setOnline(false);
    await saveCheckInWithPhoto(PRIVATE_NOTE);
    device.isKeychainLocked = true;
    await restartApp();

    Object.assign(device, { isKeychainLocked: false, isOnline: true });
    await tapControl("Try again");

    expect(server.database.checkIns).toMatchObject([{ userId: alex.id, note: PRIVATE_NOTE }]);
  });
});

describe("a link", () => {
  test("signs in on a cold start", async () => {
    device.launchUrl = await createSignInLink(alex.email);
    await launchApp();

    expect(getFocusedRouteName()).toBe("UsTab");
  });

  test("that has expired says so", async () => {
    device.launchUrl = "bothways://sign-in?token=expired";
    await launchApp();

    expect(screen.getByText(/That link has been used or has run out/)).toBeOnTheScreen();
  });

  test("that is opened while signed in does not undo a later sign-out", async () => {
    await launchSignedIn(alex);
    await openLink(await createSignInLink(alex.email));
    await signOut();

    expect(getFocusedRouteName()).toBe("Welcome");
  });

  test("that is not a valid URL is ignored", async () => {
    await launchApp();
    await openLink("bothways://[join");

    expect(getFocusedRouteName()).toBe("Welcome");
  });

  test("with an invite keeps its code from a cold start until after sign-in", async () => {
    const { inviteCode } = await (await createUser("Robin")).request("createCouple", {});
    device.launchUrl = `bothways://join?code=${inviteCode}`;
    await launchApp();
    await killApp();
    await launchSignedIn(await createUser("Kim"));

    expect(screen.getByLabelText("Invite code")).toHaveDisplayValue(inviteCode);
  });
});

test("Sign in with Apple is not offered when the server is not configured for it", async () => {
  await launchApp();

  expect(getFocusedRouteName()).toBe("Welcome");
  expect(screen.queryByText(/Apple/)).toBeNull();
});

describe("Sign in with Apple", () => {
  const redirectUri = `${API_URL}/auth/apple/callback`;

  const createCallbackUrl = (authorizationUrl, overrides) => {
    const { searchParams } = new URL(authorizationUrl);
    return `bothways://apple-sign-in?${new URLSearchParams({
      state: searchParams.get("state"),
      code: "authorization-code",
      id_token: searchParams.get("nonce"),
      user: JSON.stringify({ name: { firstName: "Zoë Ann" } }),
      ...overrides,
    })}`;
  };

  beforeEach(async () => {
    const authorizationUrl = "https://apple.test/auth/authorize";
    server.config.appleSignIn = { clientId: "app.bothways.signin", authorizationUrl, redirectUri };
    await launchApp();
  });

  test("asks Apple to post its reply to the server", async () => {
    device.visitAuthPage = jest.fn(() => null);
    await tapControl("Continue with Apple");

    const [url] = device.visitAuthPage.mock.lastCall;
    expect(url.split(/[?&]/)).toEqual(
      expect.arrayContaining([
        "client_id=app.bothways.signin",
        `redirect_uri=${encodeURIComponent(redirectUri)}`,
        "response_mode=form_post",
        "response_type=code%20id_token",
        "scope=name%20email",
      ]),
    );
  });

  test("signs in with the name that Apple sends", async () => {
    device.visitAuthPage = createCallbackUrl;
    await tapControl("Continue with Apple");

    expect(screen.getByText("It takes two, Zoë Ann")).toBeOnTheScreen();
  });

  test("refuses a reply with another request's state", async () => {
    device.visitAuthPage = (url) => createCallbackUrl(url, { state: "other" });
    await tapControl("Continue with Apple");

    expect(screen.getByRole("alert")).toHaveTextContent(/Apple didn't finish signing you in/);
  });

  test("shows no error when the user cancels on Apple's page", async () => {
    device.visitAuthPage = (url) => createCallbackUrl(url, { error: "user_cancelled_authorize" });
    await tapControl("Continue with Apple");

    expect(getFocusedRouteName()).toBe("Welcome");
    expect(screen.queryByRole("alert")).toBeNull();
  });
});

describe("with an unsent photo", () => {
  beforeEach(async () => {
    await launchSignedIn(alex);
    await setOnline(false);
    await saveCheckInWithPhoto(PRIVATE_NOTE);
  });

  test("signing out warns first", async () => {
    await tapControl(/^Settings/);
    await tapControl("Sign out");

    expect(device.openAlert.message).toMatch(/Still unsent: 1 check-in/);
  });

  test("the next user neither sees nor sends it", async () => {
    await signOut();
    await setOnline(true);
    await openLink(await createSignInLink(sam.email));
    await tapControl(/^History/);

    expect(screen.queryByText(PRIVATE_NOTE, { exact: false })).toBeNull();
    expect(server.database.checkIns).toEqual([]);
    expect(server.database.mediaByKey.size).toBe(0);
  });
});

describe("files, cached images and the partner's notes are removed from the phone", () => {
  const partnerNote = "Finished the last chapter";
  const NO_PRIVATE_DATA = { hasFiles: false, hasCachedImages: false, hasPartnerNote: false };

  const findPrivateData = () => ({
    hasFiles: listFiles().length > 0,
    hasCachedImages: device.cachedImageKeys.size > 0,
    hasPartnerNote: serializeStore(device.asyncStorage).includes(partnerNote),
  });

  beforeEach(async () => {
    await addPhotoCheckIn(sam, partnerNote);
    await launchSignedIn(alex);
    await saveCheckInWithPhoto(PRIVATE_NOTE);
    expect(findPrivateData()).toEqual({
      hasFiles: true,
      hasCachedImages: true,
      hasPartnerNote: true,
    });
  });

  test("on sign-out", async () => {
    await signOut();

    expect(findPrivateData()).toEqual(NO_PRIVATE_DATA);
  });

  test("when the account is deleted", async () => {
    await tapControl(/^Settings/);
    await tapControl("Delete your account");
    await tapControl("Delete your account");
    await tapAlertButton("Delete");

    expect(findPrivateData()).toEqual(NO_PRIVATE_DATA);
  });

  test("when the user leaves the couple", async () => {
    await tapControl(/^Settings/);
    await tapControl("Leave the couple");
    await tapControl("Leave the couple");
    await tapAlertButton("Leave");

    expect(findPrivateData()).toEqual(NO_PRIVATE_DATA);
  });

  test("when the partner leaves the couple", async () => {
    const body = { coupleId: server.database.couples[0].id };
    await runAction(() => sam.request("leaveCouple", { body }));

    expect(findPrivateData()).toEqual(NO_PRIVATE_DATA);
  });
});
