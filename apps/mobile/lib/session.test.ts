import { createDisk, createStorage } from "@bothways/test/offline/disk";
import { expect, test, vi } from "vitest";

import { loadSession } from "./session";

const CREDENTIALS = { userId: "alex", token: "current token" };

const setUpSession = async () => {
  const disk = createDisk();
  const keychain = createDisk();
  const dependencies = {
    storage: createStorage(disk),
    secureStorage: createStorage(keychain),
    revokeToken: vi.fn(async () => {}),
    subscribeToExternalWrites: () => {},
  };
  const session = await loadSession(dependencies);
  await session.signIn(CREDENTIALS);
  return {
    ...dependencies,
    disk,
    keychain,
    session,
    reloadSession: () => loadSession(dependencies),
  };
};

test("a session survives a restart", async () => {
  const { reloadSession } = await setUpSession();
  expect((await reloadSession()).getState()).toEqual(CREDENTIALS);
});

test("the token is kept out of ordinary storage", async () => {
  const { disk } = await setUpSession();
  expect(JSON.stringify([...disk.values])).not.toContain(CREDENTIALS.token);
});

test("a token that the keychain kept through a reinstall is ignored", async () => {
  const { disk, reloadSession } = await setUpSession();
  disk.values.clear();
  expect((await reloadSession()).getState()).toBeNull();
});

test("a failed keychain read leaves the session for the next attempt", async () => {
  const { secureStorage, reloadSession } = await setUpSession();
  vi.spyOn(secureStorage, "getItem").mockRejectedValueOnce(new Error("The keychain is locked"));

  await expect(reloadSession()).rejects.toThrow("locked");

  expect((await reloadSession()).getState()).toEqual(CREDENTIALS);
});

test("a 401 for the current token signs the user out", async () => {
  const { session, reloadSession } = await setUpSession();
  await session.expireToken(CREDENTIALS.token);
  expect(session.getState()).toBeNull();
  expect((await reloadSession()).getState()).toBeNull();
});

test("a 401 for an earlier token does not", async () => {
  const { session, reloadSession } = await setUpSession();
  await session.expireToken("earlier token");
  expect(session.getState()).toEqual(CREDENTIALS);
  expect((await reloadSession()).getState()).toEqual(CREDENTIALS);
});

test("a sign-out made offline is completed on the server later", async () => {
  const { session, keychain, revokeToken, reloadSession } = await setUpSession();
  revokeToken.mockRejectedValueOnce(new Error("Offline"));
  await session.signOut(CREDENTIALS.token);

  await (await reloadSession()).retryRevocation();

  expect(revokeToken.mock.calls).toEqual([[CREDENTIALS.token], [CREDENTIALS.token]]);
  expect(keychain.values.size).toBe(0);
});

test("signing out works when the keychain cannot be written", async () => {
  const { session, keychain, revokeToken } = await setUpSession();
  keychain.isFull = true;

  await session.signOut(CREDENTIALS.token);

  expect(session.getState()).toBeNull();
  expect(revokeToken).toHaveBeenCalledWith(CREDENTIALS.token);
});
