import { randomUUID } from "node:crypto";

import { openEventStream } from "@bothways/test/server/eventStream";
import { downloadExport } from "@bothways/test/server/exportArchive";
import { createImage, uploadImage } from "@bothways/test/server/images";
import { waitForDueJobs } from "@bothways/test/server/jobs";
import { createGoal, createPairedCouple, wrapGift } from "@bothways/test/server/scenarios";
import { DEFAULT_TEST_TIME, startTestServer } from "@bothways/test/server/testServer";
import { afterAll, expect, test } from "vitest";

import { signMediaUrls } from "../media/signedUrls";

const server = await startTestServer();
afterAll(server.close);

const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

const createContent = async (giver, type) => {
  if (type === "note") return { type, text: `A picnic ${randomUUID()}` };
  const image = createImage().toFormat(type === "photo" ? "jpeg" : "png");
  return { type, text: null, mediaKey: await uploadImage(giver, await image.toBuffer()) };
};

/** Returns all that the receiver can observe of a wrapped gift of `type`, with random values masked. */
const recordReceiverView = async (type) => {
  await server.setTime(DEFAULT_TEST_TIME);
  const { alex: receiver, sam: giver, couple } = await createPairedCouple(server);
  await createGoal(receiver);
  await waitForDueJobs(server.context);
  const stream = await openEventStream(server, receiver);

  const { id } = await wrapGift(giver, {
    ...(await createContent(giver, type)),
    hint: "It's small",
  });
  const events = [await stream.readEvent()];
  await giver.callRoute("updateGift", { params: { id }, body: await createContent(giver, type) });
  events.push(await stream.readEvent());
  await server.setTime("2027-01-19T12:00:00Z");

  const responses = [];
  for (const [name, request] of Object.entries({
    getHome: {},
    getGift: { params: { id } },
    openGift: { params: { id } },
    updateGift: { params: { id }, body: { type: "note", text: "Mine" } },
    wrapGift: { body: { id, type: "note", text: "Mine" } },
    listPastGifts: {},
    listGoals: {},
    listMessages: { query: { giftId: id } },
    listRecaps: {},
    listRecapSummaries: {},
    getRecap: { params: { weekStart: "2027-01-11" } },
    getStory: {},
    getExportSummary: {},
  })) {
    responses.push(await receiver.sendRequest(name, request));
  }
  const { files, ...archive } = await downloadExport(server, receiver);
  const notices = await server.listNotices(receiver.pushToken);

  return JSON.stringify({ events, responses, archive, notices }, null, 2)
    .replaceAll(UUID, "<id>")
    .replaceAll(couple.inviteCode, "<code>");
};

test("a wrapped photo, drawing and note look the same in replies, events, notices and the export", async () => {
  const noteView = await recordReceiverView("note");

  expect(noteView).toContain('"type": "wrapped"');
  expect(await recordReceiverView("photo")).toBe(noteView);
  expect(await recordReceiverView("drawing")).toBe(noteView);
});

test("a wrapped gift's image is readable by the giver alone, even with a valid signature", async () => {
  const { alex: receiver, sam: giver } = await createPairedCouple(server);
  const { mediaKey, mediaUrl } = await wrapGift(giver, await createContent(giver, "photo"));
  const { settings, clock } = server.context;

  const receiverUrls = signMediaUrls(settings, {
    mediaKey,
    viewerId: receiver.id,
    now: clock.now(),
  });

  expect((await fetch(mediaUrl)).status).toBe(200);
  expect((await fetch(receiverUrls.mediaUrl)).status).toBe(404);
  expect((await fetch(receiverUrls.thumbnailUrl)).status).toBe(404);
});
