import { createHash } from "node:crypto";
import { setTimeout as delay } from "node:timers/promises";

import type { Goal } from "@bothways/core/contract/goals";
import type { QueueItem } from "@bothways/mobile/data/queue/item";

import type { App } from "./app";
import { buildCheckInItem, buildMessageItem, createLocalImage } from "./items";
import {
  dropReply,
  dropRequest,
  type Fault,
  invalidateToken,
  replyWithError,
  replyWithPortalPage,
} from "./network";
import { createPhone } from "./phone";
import { subscribeToApp } from "./setUpPhone";

/** Two days before the test server's default time, in the same week. */
export const FIRST_CAPTURE_TIME = new Date("2027-01-11T12:00:00Z");

const REQUEST_FAULT_PROBABILITY = 0.3;
const DISK_KILL_PROBABILITY = 0.01;
const CHECK_IN_PROBABILITY = 0.6;
const IMAGE_PROBABILITY = 0.3;
const SAVE_PROBABILITY = 0.25;
const STEP_INTERVAL_MS = 10;

type SimulatedCouple = { alex: { id: string; token: string }; sam: { id: string }; goal: Goal };

type SimulationOptions = SimulatedCouple & { serverUrl: string; seed: string; itemCount: number };

/** Returns a function that yields the same sequence of numbers in [0, 1) for the same `seed`. */
const createRandom = (seed: string) => {
  let index = 0;
  return () => createHash("md5").update(`${seed} ${index++}`).digest().readUInt32BE() / 2 ** 32;
};

/** Each planned item has a unique `label`, time and image width, by which its record is recognised. */
const planItems = ({ sam, goal, seed, itemCount }: SimulationOptions) => {
  const getRandom = createRandom(`${seed} items`);
  return Array.from({ length: itemCount }, (_, index) => {
    const label = `Item ${index}`;
    const at = new Date(FIRST_CAPTURE_TIME.getTime() + index * 1000);
    const imageWidth = getRandom() < IMAGE_PROBABILITY ? index + 1 : null;
    const kind = imageWidth ? "drawing" : "nudge";
    const item: QueueItem =
      getRandom() < CHECK_IN_PROBABILITY
        ? buildCheckInItem(goal, { at, note: label })
        : buildMessageItem(sam, { capturedAt: at, text: label, kind });
    return { item, label, imageWidth };
  });
};

const saveItem = async (app: App, { item, imageWidth }: ReturnType<typeof planItems>[number]) => {
  const image = imageWidth === null ? null : await createLocalImage(imageWidth);
  const imageFileName = image && (await app.imageStore.saveImage(image));
  await app.queue.enqueue({ ...item, imageFileName }).catch((error: unknown) => {
    // Saving fails once a 401 has ended the session, and the user saves again after signing in.
    if (app.session.getState()) throw error;
  });
};

const listFaults = (killApp: () => void) =>
  Object.entries<Fault>({
    droppedRequest: dropRequest,
    lostReply: dropReply,
    portalPage: replyWithPortalPage,
    status401: invalidateToken,
    status402: replyWithError("membershipRequired"),
    status500: replyWithError("internal"),
    status500AfterCommit: (forward) => forward().then(() => replyWithError("internal")(forward)),
    killDuringRequest: (forward) => dropReply(forward).finally(killApp),
  });

/** Has Alex save `itemCount` items on one phone, and runs it through random faults until all are sent. */
export const simulatePhone = async (options: SimulationOptions) => {
  const plannedItems = planItems(options);
  const getRandom = createRandom(`${options.seed} faults`);
  const phone = await createPhone(options.serverUrl, { loadsHistory: false });
  const faultNames: string[] = [];
  const wrongCounts: { shown: number; expected: number }[] = [];
  const savedIds = new Set<string>();
  let app = await phone.launchApp(options.alex);

  const observeApp = () => {
    if (app.isKilled()) return;
    for (const { id } of app.queue.getState()) savedIds.add(id);
    const shown = app.getWeek()?.count;
    const expected = plannedItems.filter(
      ({ item }) => item.type === "checkIn" && savedIds.has(item.id),
    ).length;
    if (shown !== undefined && shown !== expected) wrongCounts.push({ shown, expected });
  };
  subscribeToApp(app, observeApp);

  const faults = listFaults(() => app.kill());
  phone.network.setDefaultFault((forward) => {
    if (getRandom() >= REQUEST_FAULT_PROBABILITY) return forward();
    const [name, fault] = faults[Math.floor(getRandom() * faults.length)];
    faultNames.push(name);
    return fault(forward);
  });
  phone.hooks.onDiskOperation = () => {
    if (app.isKilled() || getRandom() >= DISK_KILL_PROBABILITY) return;
    faultNames.push("killAtDiskOperation");
    app.kill();
  };

  for (;;) {
    if (app.isKilled() || !app.session.getState()) {
      app = await phone.restartApp(options.alex);
      subscribeToApp(app, observeApp);
      observeApp();
    }
    const unsavedItem = plannedItems.find(({ item }) => !savedIds.has(item.id));
    const isQueueOnDisk = [...phone.disk.values.keys()].some((key) => key.includes("/queue/"));
    if (!unsavedItem && !isQueueOnDisk) break;

    if (unsavedItem && getRandom() < SAVE_PROBABILITY)
      await Promise.race([saveItem(app, unsavedItem), app.killed]);
    app.queue.resume();
    await delay(STEP_INTERVAL_MS);
  }

  phone.close();
  return { plannedItems, faultNames, wrongCounts };
};
