import { downloadExport, requestExport } from "@bothways/test/server/exportArchive";
import {
  createImage,
  createPhotoCheckIn,
  sendPicture,
  uploadImage,
} from "@bothways/test/server/images";
import { waitForDueJobs } from "@bothways/test/server/jobs";
import {
  createActiveGoal,
  createCheckIn,
  createCoupleWithGoal,
  createGoal,
  createPairedCouple,
  deleteCheckIn,
  setTimezone,
  signInUser,
  wrapGift,
} from "@bothways/test/server/scenarios";
import { DEFAULT_TEST_TIME, startTestServer } from "@bothways/test/server/testServer";
import { afterAll, afterEach, beforeEach, expect, test, vi } from "vitest";

import { createLogger } from "../lib/logger";

const server = await startTestServer({ logger: createLogger("silent") });
afterAll(server.close);
beforeEach(() => server.setTime(DEFAULT_TEST_TIME));
afterEach(() => vi.restoreAllMocks());

const { storage } = server.context;
const TEXT_FILE_NAMES = ["index.html", "check-ins.csv", "data.json"];

test("the archive holds both partners' records, which point at their images in it", async () => {
  const { alex, sam, goal } = await createCoupleWithGoal(server);
  const checkIn = await createPhotoCheckIn(alex, goal);
  const picture = await sendPicture(sam, alex, await createImage().png().toBuffer());
  const photoPath = `images/${checkIn.photoKey}.jpeg`;
  const picturePath = `images/${picture.mediaKey}.png`;

  const { files, data, page } = await downloadExport(server, alex);

  expect(Object.keys(files)).toEqual([...TEXT_FILE_NAMES, photoPath, picturePath]);
  expect(data).toMatchObject({
    checkIns: [{ photoUrl: photoPath }],
    messages: [{ mediaUrl: picturePath }],
  });
  expect(page).toContain(`src="${photoPath}"`);
  expect(files[photoPath]).toEqual(
    new Uint8Array(await (await fetch(checkIn.photoUrl)).arrayBuffer()),
  );
});

test("the summary counts what the archive holds", async () => {
  const { alex, sam, goal } = await createCoupleWithGoal(server);
  await createPhotoCheckIn(alex, goal);
  await sendPicture(sam, alex);
  await uploadImage(alex);

  expect(await alex.callRoute("getExportSummary")).toMatchObject({
    checkInCount: 1,
    messageCount: 1,
    imageCount: 2,
  });
});

test("the CSV has a byte order mark, CRLF records, quoted text and local times", async () => {
  const { alex, goal } = await createCoupleWithGoal(server);
  await setTimezone(alex, "Pacific/Auckland");
  await createCheckIn(alex, goal, { note: 'Read "Émile",\nslowly 📚' });

  expect((await downloadExport(server, alex)).csv.split("\r\n")).toEqual([
    '\uFEFF"Date","Time","Name","Goal","Week","Note","Photo","UTC time"',
    `"2027-01-14","01:00","Alex","Read",1,"Read ""Émile"",\nslowly 📚",,"${DEFAULT_TEST_TIME}"`,
    "",
  ]);
});

test("a note that looks like a formula stays text in the CSV", async () => {
  const { alex, goal } = await createCoupleWithGoal(server);
  const notes = ["=1+1", "+1", "-1", "@SUM(A1)"];
  for (const note of notes) await createCheckIn(alex, goal, { note });

  const { csv } = await downloadExport(server, alex);

  for (const note of notes) expect(csv).toContain(`"'${note}"`);
});

test("markup in a name, title, note, gift or hint stays text in the page", async () => {
  const text = '"><script>alert(1)</script>';
  const { alex, sam } = await createPairedCouple(server);
  await alex.callRoute("updateMe", { body: { displayName: text } });
  await createPhotoCheckIn(alex, await createActiveGoal(alex, sam, { title: text }), {
    note: text,
  });
  await wrapGift(alex, { text, hint: text });

  const { page } = await downloadExport(server, alex);

  expect(page).toContain("&quot;&gt;&lt;script&gt;alert(1)");
  expect(page).not.toContain("<script");
});

test("a gift is in its giver's export at once, and in its receiver's only once it unlocks", async () => {
  const { alex, sam } = await createPairedCouple(server);
  const { id, mediaKey } = await wrapGift(sam, { type: "photo", mediaKey: await uploadImage(sam) });
  await createCheckIn(alex, await createGoal(alex, { weeklyTarget: 1, lengthWeeks: 1 }));
  const archiveWithGift = { data: { gifts: [{ id }] }, imagePaths: [`images/${mediaKey}.jpeg`] };

  expect(await downloadExport(server, sam)).toMatchObject(archiveWithGift);
  expect(await downloadExport(server, alex)).toMatchObject({ data: { gifts: [] }, imagePaths: [] });

  await server.setTime("2027-01-18T00:00:00Z");
  expect(await downloadExport(server, alex)).toMatchObject(archiveWithGift);
});

test("the export works in a lapse", async () => {
  const membershipExpiresAt = new Date("2027-01-14T00:00:00Z");
  const { alex, sam } = await createPairedCouple(server, { membershipExpiresAt });
  await createPhotoCheckIn(alex, await createActiveGoal(alex, sam));
  await server.setTime(membershipExpiresAt);

  expect((await downloadExport(server, sam)).imagePaths).toHaveLength(1);
});

test("a user with no couple gets a zip under a fixed file name", async () => {
  const { headers } = await requestExport(server, await signInUser(server));

  expect(headers.get("Content-Type")).toBe("application/zip");
  expect(headers.get("Content-Disposition")).toMatch(
    /^attachment; filename="?bothways-export\.zip/,
  );
});

test("an image deleted during the export is left out, and the rest arrives", async () => {
  const { alex, sam, goal } = await createCoupleWithGoal(server);
  const checkIn = await createPhotoCheckIn(alex, goal);
  const picture = await sendPicture(alex, sam);
  const getBytes = storage.getBytes.bind(storage);
  vi.spyOn(storage, "getBytes").mockImplementationOnce(async (path) => {
    await deleteCheckIn(alex, checkIn);
    await waitForDueJobs(server.context);
    return getBytes(path);
  });

  expect((await downloadExport(server, sam)).imagePaths).toEqual([
    `images/${picture.mediaKey}.jpeg`,
  ]);
});

test("a storage failure aborts the download, so no incomplete archive looks complete", async () => {
  const { alex, goal } = await createCoupleWithGoal(server);
  await createPhotoCheckIn(alex, goal);
  vi.spyOn(storage, "getBytes").mockRejectedValue(new Error("down"));

  const download = requestExport(server, alex).then((response) => response.arrayBuffer());

  await expect(download).rejects.toThrow();
});
