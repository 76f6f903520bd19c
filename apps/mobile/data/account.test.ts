import { randomUUID } from "node:crypto";

import { CAPTURE_TIME, createLocalImage } from "@bothways/test/offline/items";
import { dropReply } from "@bothways/test/offline/network";
import {
  drainQueue,
  recordWeekCounts,
  setUpPhone,
  waitUntil,
} from "@bothways/test/offline/setUpPhone";
import { createCheckIn, leaveCouple, signInUser } from "@bothways/test/server/scenarios";
import { setUpTestServer } from "@bothways/test/server/setUpTestServer";
import { describe, expect, test } from "vitest";

const server = await setUpTestServer();

const dumpDisk = ({ disk }) => JSON.stringify([...disk.values, ...disk.images]);

const failDiskOperation = ({ hooks }, failingName) => {
  hooks.onDiskOperation = (name) => {
    if (name === failingName) throw new Error(`${name} failed`);
  };
};

describe("signing out", () => {
  test("deletes the user's queue, cache, draft and photos", async () => {
    const phone = await setUpPhone(server);
    phone.network.disconnect();
    await phone.enqueuePhotoCheckIn();
    await phone.app.checkInDraft.update({ note: "Half written" });

    await phone.app.signOut();

    expect(dumpDisk(phone)).not.toContain(phone.alex.id);
  });

  test("blocks a late write from restoring anything", async () => {
    const phone = await setUpPhone(server);
    await phone.app.signOut();

    await phone.app.checkInDraft.update({ note: "Half written" });

    expect(dumpDisk(phone)).not.toContain(phone.alex.id);
  });

  test("reports a failed step and still completes the others", async () => {
    const phone = await setUpPhone(server);
    phone.network.disconnect();
    await phone.enqueueCheckIn();
    failDiskOperation(phone, "deleteAllImages");

    await expect(phone.app.signOut()).rejects.toThrow("deleteAllImages failed");

    expect(phone.app.session.getState()).toBeNull();
    expect(dumpDisk(phone)).not.toContain(phone.alex.id);
  });
});

test("deleting the account clears the phone even if the reply is lost", async () => {
  const phone = await setUpPhone(server);
  await phone.app.checkInDraft.update({ note: "Half written" });
  phone.network.injectFaults("DELETE /me", dropReply);
  await expect(phone.app.deleteAccount()).rejects.toThrow("This needs a connection");

  await phone.app.cache.refresh([]);

  await waitUntil(() => expect(dumpDisk(phone)).not.toContain(phone.alex.id));
});

test("a check-in whose reply arrives after the session has expired still counts at the next start", async () => {
  const phone = await setUpPhone(server);
  await waitUntil(() => expect(dumpDisk(phone)).toContain("getHome"));
  phone.network.disconnect();
  phone.network.injectFaults("POST /check-ins", (forward) =>
    forward().finally(() => phone.app.session.expireToken(phone.alex.token)),
  );
  await phone.enqueueCheckIn();
  await drainQueue(phone.app);

  const app = await phone.restartApp(phone.alex);

  expect(app.getWeek().count).toBe(1);
});

test("after a session expires, the next user gets neither its queue nor its cache", async () => {
  const phone = await setUpPhone(server);
  await waitUntil(() => expect(dumpDisk(phone)).toContain("getHome"));
  phone.network.disconnect();
  await phone.enqueuePhotoCheckIn();
  await phone.app.session.expireToken(phone.alex.token);

  const app = await phone.restartApp(await signInUser(server));

  expect(app.queue.getState()).toEqual([]);
  expect(app.getHome()).toBeUndefined();
});

describe("after a split", () => {
  test("the former partner's records leave the screen and the disk at the next contact", async () => {
    const phone = await setUpPhone(server);
    await createCheckIn(phone.alex, phone.goal, { note: "For Sam only" });
    const app = await phone.restartApp(phone.sam);
    await waitUntil(() => expect(dumpDisk(phone)).toContain("For Sam only"));

    await leaveCouple(phone.alex);
    await app.cache.refresh([]);

    expect(app.listHistory()).toEqual([]);
    await waitUntil(() => expect(dumpDisk(phone)).not.toContain("For Sam only"));
  });

  test("a file that cannot be deleted does not keep the former partner on Us", async () => {
    const phone = await setUpPhone(server);
    failDiskOperation(phone, "clearCachedFiles");

    await leaveCouple(phone.sam);
    await phone.app.cache.refresh([]);

    expect(phone.app.getHome().partner).toBeNull();
  });
});

describe("two browser tabs", () => {
  const setUpOfflineTabs = async () => {
    const phone = await setUpPhone(server);
    const secondTab = await phone.launchApp(phone.alex);
    await secondTab.cache.refresh();
    phone.network.disconnect();
    return { phone, firstTab: phone.app, secondTab };
  };

  test("one counts a check-in exactly once while the other sends it", async () => {
    const { phone, secondTab } = await setUpOfflineTabs();
    const counts = recordWeekCounts(secondTab);
    phone.network.reconnect();

    await phone.enqueuePhotoCheckIn();

    await waitUntil(() =>
      expect(secondTab.listHistory()).toMatchObject([{ photoKey: expect.any(String) }]),
    );
    expect(counts).toEqual([0, 1]);
  });

  test("one sends what the other left behind when it was closed", async () => {
    const { phone, firstTab, secondTab } = await setUpOfflineTabs();
    const item = await phone.enqueueDrawing();
    firstTab.kill();
    await waitUntil(() => expect(secondTab.queue.getState()).toEqual([item]));

    phone.network.reconnect();
    await drainQueue(secondTab);

    expect(await phone.listStoredMessages()).toMatchObject([{ id: item.id }]);
  });

  test("each step is sent once when both are sending", async () => {
    const { phone, firstTab, secondTab } = await setUpOfflineTabs();
    phone.network.reconnect();
    secondTab.queue.subscribe(secondTab.queue.resume);

    await phone.enqueuePhotoCheckIn();
    await drainQueue(firstTab);

    expect(phone.network.listWrites()).toEqual([
      "POST /check-ins",
      "POST /media",
      "PATCH /check-ins",
    ]);
  });

  test("removing a draft's photo in one keeps the file that the other has queued", async () => {
    const { phone, firstTab } = await setUpOfflineTabs();
    await firstTab.checkInDraft.replacePhoto(await createLocalImage());
    const laterTab = await phone.launchApp(phone.alex);
    await firstTab.checkInDraft.saveCheckIn({
      id: randomUUID(),
      goal: phone.goal,
      now: CAPTURE_TIME,
    });
    await waitUntil(() => expect(laterTab.queue.getState()).toHaveLength(1));

    await laterTab.checkInDraft.replacePhoto(null);

    expect(phone.disk.images.size).toBe(1);
  });

  test("signing out in one signs out the other", async () => {
    const { firstTab, secondTab } = await setUpOfflineTabs();
    await firstTab.signOut();
    await waitUntil(() => expect(secondTab.session.getState()).toBeNull());
  });
});
