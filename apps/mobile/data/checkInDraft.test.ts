import { randomUUID } from "node:crypto";

import { CAPTURE_TIME, createLocalImage } from "@bothways/test/offline/items";
import { setUpPhone } from "@bothways/test/offline/setUpPhone";
import { setUpTestServer } from "@bothways/test/server/setUpTestServer";
import { expect, test } from "vitest";

const server = await setUpTestServer();

const setUpDraft = async (fields = {}) => {
  const phone = await setUpPhone(server);
  phone.network.disconnect();
  const draft = phone.app.checkInDraft;
  await draft.update({ openGoalId: phone.goal.id, note: "Two chapters", ...fields });
  const saveOptions = { id: randomUUID(), goal: phone.goal, now: CAPTURE_TIME };
  return { phone, draft, saveDraft: () => draft.saveCheckIn(saveOptions) };
};

test("the note and the photo survive a restart", async () => {
  const { phone, draft } = await setUpDraft();
  const photo = await createLocalImage();
  await draft.replacePhoto(photo);

  const app = await phone.restartApp(phone.alex);

  const { note, imageFileName } = app.checkInDraft.getState();
  expect(note).toBe("Two chapters");
  expect(await app.imageStore.findImage(imageFileName)).toEqual(photo);
});

test("replacing the photo deletes the previous file", async () => {
  const { phone, draft } = await setUpDraft();
  const replacement = await createLocalImage(20);
  await draft.replacePhoto(await createLocalImage(10));
  await draft.replacePhoto(replacement);

  expect([...phone.disk.images.values()]).toEqual([replacement.uri]);
});

test("a double tap on Save queues one check-in, with its note", async () => {
  const { phone, saveDraft } = await setUpDraft();
  await saveDraft();
  await saveDraft();

  expect(phone.app.queue.getState()).toMatchObject([{ note: "Two chapters" }]);
});

test("a draft that was queued just before the app was killed does not come back", async () => {
  const { phone, saveDraft } = await setUpDraft();
  phone.app.queue.subscribe(phone.app.kill);
  void saveDraft();
  await phone.app.killed;

  const app = await phone.restartApp(phone.alex);

  expect(app.queue.getState()).toHaveLength(1);
  expect(app.checkInDraft.getState()).toMatchObject({ openGoalId: null, note: "" });
});

test("Save can be repeated after a full disk, with the note intact", async () => {
  const { phone, saveDraft } = await setUpDraft();
  phone.disk.isFull = true;
  await expect(saveDraft()).rejects.toThrow("Free up some space");

  phone.disk.isFull = false;
  await saveDraft();

  expect(phone.app.queue.getState()).toMatchObject([{ note: "Two chapters" }]);
});

test("a backdated check-in keeps both when it was done and when it was saved", async () => {
  const { phone, saveDraft } = await setUpDraft({
    backdatedTo: { date: "2027-01-12", time: "19:30" },
  });
  await saveDraft();

  expect(phone.app.queue.getState()).toMatchObject([
    { at: "2027-01-12T19:30:00.000Z", capturedAt: CAPTURE_TIME.toISOString() },
  ]);
});

test.each([
  ["2027-01-13", "12:01", "hasn't come yet"],
  ["2027-01-12", "11:59", "24 hours at most"],
])("%s %s is refused before it is queued", async (date, time, message) => {
  const { phone, saveDraft } = await setUpDraft({ backdatedTo: { date, time } });
  await expect(saveDraft()).rejects.toThrow(message);
  expect(phone.app.queue.getState()).toEqual([]);
});
