import { expect, onTestFinished, vi } from "vitest";

import { createCoupleWithGoal } from "../server/scenarios";
import type { TestServer } from "../server/testServer";
import type { App } from "./app";
import { buildCheckInItem, buildMessageItem, createLocalImage } from "./items";
import { createPhone } from "./phone";

export const waitUntil = (assertion: () => unknown) =>
  vi.waitFor(assertion, { timeout: 15_000, interval: 5 });

/** Resumes the queue, skipping each back-off, until only refused items remain. */
export const drainQueue = ({ queue }: App) =>
  waitUntil(() => {
    queue.resume();
    expect(queue.getState().filter((item) => !item.refusal)).toEqual([]);
  });

/** Calls `listener` after each change that could redraw a screen. */
export const subscribeToApp = ({ queue, cache }: App, listener: () => void) => {
  queue.subscribe(listener);
  cache.queryClient.getQueryCache().subscribe(listener);
};

/** Returns an array that receives each different week count that Us shows, starting with the current one. */
export const recordWeekCounts = (app: App) => {
  const counts = [app.getWeek()?.count];
  subscribeToApp(app, () => {
    const count = app.getWeek()?.count;
    if (count !== counts.at(-1)) counts.push(count);
  });
  return counts;
};

/** Gives the calling test a couple, and a phone on which Alex's app has loaded Us and History. */
export const setUpPhone = async (server: TestServer) => {
  const { alex, sam, goal } = await createCoupleWithGoal(server);
  const phone = await createPhone(server.url);
  onTestFinished(phone.close);
  const app = await phone.launchApp(alex);
  await app.cache.refresh();

  const saveImage = async () => app.imageStore.saveImage(await createLocalImage());
  const enqueue = async <Item extends Parameters<App["queue"]["enqueue"]>[0]>(item: Item) => {
    await app.queue.enqueue(item);
    return item;
  };

  return {
    ...phone,
    alex,
    sam,
    goal,
    app,
    enqueueCheckIn: (fields = {}) => enqueue(buildCheckInItem(goal, fields)),
    enqueuePhotoCheckIn: async (fields = {}) =>
      enqueue(buildCheckInItem(goal, { imageFileName: await saveImage(), ...fields })),
    enqueueNudge: (fields = {}) => enqueue(buildMessageItem(sam, fields)),
    enqueueDrawing: async () =>
      enqueue(buildMessageItem(sam, { kind: "drawing", imageFileName: await saveImage() })),
    listStoredCheckIns: async () => (await alex.callRoute("listCheckIns")).items,
    listStoredMessages: async () => (await alex.callRoute("listMessages")).items,
  };
};
