import { createApiClient } from "@bothways/test/server/apiClient";
import { downloadExport } from "@bothways/test/server/exportArchive";
import { createPhotoCheckIn, sendPicture, uploadImage } from "@bothways/test/server/images";
import { waitForDueJobs } from "@bothways/test/server/jobs";
import { createSampleRecords } from "@bothways/test/server/sampleRequests";
import {
  createGoal,
  createPairedCouple,
  joinGoal,
  sendMessage,
  signInUser,
  wrapGift,
} from "@bothways/test/server/scenarios";
import { dumpDatabase, listMediaFiles } from "@bothways/test/server/storedData";
import { startTestServer } from "@bothways/test/server/testServer";
import { afterAll, beforeAll, describe, expect, test, vi } from "vitest";

const server = await startTestServer();
afterAll(server.close);

describe("after Alex deletes their account", async () => {
  const { alex, sam, couple } = await createPairedCouple(server);
  await alex.callRoute("updateMe", {
    body: { quietHours: { startTime: "11:00", endTime: "13:00" } },
  });
  await createGoal(sam);
  const alexRecords = await createSampleRecords(alex, sam);
  const [samGoal] = (await sam.callRoute("getHome")).goals.filter(
    (goal) => goal.ownerId === sam.id,
  );
  const samRecords = {
    goal: samGoal,
    checkIn: await createPhotoCheckIn(sam, samGoal),
    picture: await sendPicture(sam, alex),
    joinedGoal: await joinGoal(sam, alexRecords.goal),
    cheer: await sendMessage(sam, alex, { kind: "cheer", checkInId: alexRecords.checkIn.id }),
    gift: await wrapGift(sam),
  };
  const alexMediaKeys = [alexRecords.checkIn.photoKey, await uploadImage(alex)];
  await createApiClient(server.url).callRoute("requestSignInEmail", {
    body: { email: alex.email },
  });

  beforeAll(() => alex.callRoute("deleteMe"));

  test("no row refers to them or to their records", async () => {
    const dump = await dumpDatabase(server);

    const recordIds = Object.values(alexRecords).map((record) => record.id);
    for (const value of [alex.id, alex.email, alex.pushToken, ...recordIds, ...alexMediaKeys]) {
      expect(dump).not.toContain(value);
    }
  });

  test("their files are gone, attached or not", async () => {
    for (const mediaKey of alexMediaKeys)
      expect(await listMediaFiles(server, mediaKey)).toEqual([]);
  });

  test("Sam's export still holds all of Sam's records and images", async () => {
    const { data, imagePaths } = await downloadExport(server, sam);

    for (const { id } of Object.values(samRecords))
      expect(JSON.stringify(data)).toContain(`"id":"${id}"`);
    expect(imagePaths).toHaveLength(2);
  });

  test("Sam is alone in a new couple, without Alex's membership", async () => {
    const home = await sam.callRoute("getHome");

    expect(home).toMatchObject({
      partner: null,
      couple: { memberIds: [sam.id], membershipActive: false },
    });
    expect(home.couple.id).not.toBe(couple.id);
  });

  test("their session is refused", async () => {
    expect((await alex.sendRequest("getHome")).status).toBe(401);
  });
});

test("the address of a deleted account starts a new one", async () => {
  const user = await signInUser(server);
  await user.callRoute("deleteMe");

  expect((await signInUser(server, { email: user.email })).id).not.toBe(user.id);
});

test("an upload that finishes after the deletion leaves no file", async () => {
  const { alex } = await createPairedCouple(server);
  const { storage } = server.context;
  const putFile = storage.put.bind(storage);
  const put = vi.spyOn(storage, "put").mockImplementationOnce(async (...parameters) => {
    await alex.callRoute("deleteMe");
    await waitForDueJobs(server.context);
    return putFile(...parameters);
  });

  await expect(uploadImage(alex)).rejects.toThrow("401");

  for (const [path] of put.mock.calls) expect(await storage.exists(path)).toBe(false);
});

test("every file is deleted when there are more than one job takes", async () => {
  const { alex } = await createPairedCouple(server);
  const mediaKeys = await Promise.all(Array.from({ length: 51 }, () => uploadImage(alex)));

  await alex.callRoute("deleteMe");

  for (const mediaKey of mediaKeys) expect(await listMediaFiles(server, mediaKey)).toEqual([]);
});
