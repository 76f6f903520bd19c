import { createPhotoCheckIn, sendPicture, uploadImage } from "@bothways/test/server/images";
import {
  createActiveGoal,
  createCheckIn,
  createPairedCouple,
  deleteCheckIn,
} from "@bothways/test/server/scenarios";
import { listMediaFiles } from "@bothways/test/server/storedData";
import { DEFAULT_TEST_TIME, startTestServer } from "@bothways/test/server/testServer";
import { addHours } from "date-fns/addHours";
import { afterAll, beforeEach, describe, expect, test } from "vitest";

const server = await startTestServer();
afterAll(server.close);
beforeEach(() => server.setTime(DEFAULT_TEST_TIME));

const { alex, sam } = await createPairedCouple(server);
const goal = await createActiveGoal(alex, sam);

const setPhoto = ({ id }, photoKey) =>
  alex.sendRequest("updateCheckIn", { params: { id }, body: { photoKey } });
const fetchStatus = async (url) => (await fetch(url)).status;
const advanceHours = (hours) => server.setTime(addHours(DEFAULT_TEST_TIME, hours));

describe("a media key", () => {
  test("attaches again to the same record", async () => {
    const checkIn = await createPhotoCheckIn(alex, goal);

    expect((await setPhoto(checkIn, checkIn.photoKey)).status).toBe(200);
    expect(await listMediaFiles(server, checkIn.photoKey)).toHaveLength(2);
  });

  test("attaches to only one of two records that claim it at once", async () => {
    const mediaKey = await uploadImage(alex);
    const checkIns = [await createCheckIn(alex, goal), await createCheckIn(alex, goal)];

    const responses = await Promise.all(checkIns.map((checkIn) => setPhoto(checkIn, mediaKey)));

    expect(responses.map(({ status }) => status).toSorted()).toEqual([200, 409]);
  });

  test("of the partner's is refused, and the record keeps its photo", async () => {
    const checkIn = await createPhotoCheckIn(alex, goal);

    const { body } = await setPhoto(checkIn, await uploadImage(sam));

    expect(body.error.code).toBe("mediaNotFound");
    expect(await listMediaFiles(server, checkIn.photoKey)).toHaveLength(2);
  });
});

test.each([
  ["replacing it", async (checkIn) => setPhoto(checkIn, await uploadImage(alex))],
  ["removing it", (checkIn) => setPhoto(checkIn, null)],
  ["deleting its check-in", (checkIn) => deleteCheckIn(alex, checkIn)],
])("a photo is erased by %s", async (_name, changeCheckIn) => {
  const checkIn = await createPhotoCheckIn(alex, goal);

  await changeCheckIn(checkIn);

  expect(await fetchStatus(checkIn.photoUrl)).toBe(404);
  expect(await listMediaFiles(server, checkIn.photoKey)).toEqual([]);
});

describe("the sweep", () => {
  test.each([
    [23, 2],
    [25, 0],
  ])("after %i hours leaves %i files of an unattached upload", async (hours, expectedCount) => {
    const mediaKey = await uploadImage(alex);
    await advanceHours(hours);

    expect(await listMediaFiles(server, mediaKey)).toHaveLength(expectedCount);
  });

  test("keeps an attached upload", async () => {
    const { photoKey } = await createPhotoCheckIn(alex, goal);
    await advanceHours(25);

    expect(await listMediaFiles(server, photoKey)).toHaveLength(2);
  });

  test("makes a later attachment ask for a new upload", async () => {
    const mediaKey = await uploadImage(alex);
    await advanceHours(25);

    const { body } = await setPhoto(await createCheckIn(alex, goal), mediaKey);

    expect(body.error.code).toBe("mediaNotFound");
  });
});

describe("a signed URL", () => {
  test("serves the image without a session, and forbids caching", async () => {
    const { headers } = await fetch((await createPhotoCheckIn(alex, goal)).photoUrl);

    expect(Object.fromEntries(headers)).toMatchObject({
      "content-type": "image/jpeg",
      "cache-control": "no-store",
    });
  });

  test("expires within an hour, and a refetch gives one that works", async () => {
    const { id, photoUrl } = await createPhotoCheckIn(alex, goal);
    await advanceHours(1);

    const refetched = await alex.callRoute("getCheckIn", { params: { id } });

    expect(await fetchStatus(photoUrl)).toBe(404);
    expect(await fetchStatus(refetched.photoUrl)).toBe(200);
  });

  test.each([
    ["viewer", sam.id],
    ["expires", "9999999999"],
    ["signature", ""],
  ])("gets 404 with another %s", async (name, value) => {
    const url = new URL((await createPhotoCheckIn(alex, goal)).photoUrl);
    url.searchParams.set(name, value);

    expect(await fetchStatus(url)).toBe(404);
  });

  test("gets 404 with another image's key", async () => {
    const first = await createPhotoCheckIn(alex, goal);
    const second = await createPhotoCheckIn(alex, goal);

    expect(await fetchStatus(first.photoUrl.replace(first.photoKey, second.photoKey))).toBe(404);
  });

  test("works after a split for the image's author only", async () => {
    const { alex: author, sam: partner, couple } = await createPairedCouple(server);
    const sent = await sendPicture(author, partner);
    const [received] = (await partner.callRoute("listMessages")).items;
    expect(await fetchStatus(received.mediaUrl)).toBe(200);

    await author.callRoute("leaveCouple", { body: { coupleId: couple.id } });

    expect(await fetchStatus(received.mediaUrl)).toBe(404);
    expect(await fetchStatus(sent.mediaUrl)).toBe(200);
  });
});
