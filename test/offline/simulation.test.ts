import sharp from "sharp";
import { test } from "vitest";

import { createCoupleWithGoal, getGoal } from "../server/scenarios";
import { setUpTestServer } from "../server/setUpTestServer";
import { FIRST_CAPTURE_TIME, simulatePhone } from "./simulation";

const ITEMS_PER_PHONE = 100;
const { SIMULATION_ITEM_COUNT = ITEMS_PER_PHONE, SIMULATION_SEED = "1" } = process.env;
const phoneCount = Math.ceil(Number(SIMULATION_ITEM_COUNT) / ITEMS_PER_PHONE);

const server = await setUpTestServer();

// A check-in captured before the pairing would be private.
await server.setTime(FIRST_CAPTURE_TIME);
const couples = [];
for (let index = 0; index < phoneCount; index += 1)
  couples.push({ ...(await createCoupleWithGoal(server)), seed: `${SIMULATION_SEED}.${index}` });

const listAllRecords = async (user, routeName, query = {}) => {
  const { items, nextCursor: cursor } = await user.callRoute(routeName, { query });
  return cursor ? [...items, ...(await listAllRecords(user, routeName, { cursor }))] : items;
};

const fetchImageWidth = async (url) =>
  (await sharp(await (await fetch(url)).arrayBuffer()).metadata()).width;

/** Describes each check-in and message that `viewer` can read, oldest first. */
const describeStoredRecords = async (viewer) => {
  const notices = await server.listNotices(viewer.pushToken);
  const records = [
    ...(await listAllRecords(viewer, "listCheckIns")),
    ...(await listAllRecords(viewer, "listMessages")),
  ];
  const descriptions = records.map(async (record) => {
    const label = record.note ?? record.text;
    const imageUrl = record.photoUrl ?? record.mediaUrl;
    return {
      id: record.id,
      label,
      time: record.at ?? record.sentAt,
      imageWidth: imageUrl ? await fetchImageWidth(imageUrl) : null,
      noticeCount: notices.filter(({ body }) => body.endsWith(label)).length,
    };
  });
  return (await Promise.all(descriptions)).sort((left, right) =>
    left.time.localeCompare(right.time),
  );
};

test.concurrent.for(couples)(
  "every item is stored, counted and notified exactly once through random faults, with seed $seed",
  { timeout: 180_000 * phoneCount },
  async (couple, { expect, task }) => {
    const { sam, goal } = couple;
    const { plannedItems, faultNames, wrongCounts } = await simulatePhone({
      ...couple,
      serverUrl: server.url,
      itemCount: ITEMS_PER_PHONE,
    });
    // The JSON reporter prints `meta`.
    task.meta.faultNames = faultNames;

    expect(await describeStoredRecords(sam)).toEqual(
      plannedItems.map(({ item, label, imageWidth }) => ({
        id: item.id,
        label,
        time: item.capturedAt,
        imageWidth,
        noticeCount: 1,
      })),
    );
    const checkInCount = plannedItems.filter(({ item }) => item.type === "checkIn").length;
    expect((await getGoal(sam, goal)).weeks[0].count).toBe(checkInCount);
    expect(wrongCounts).toEqual([]);
  },
);
