import { randomUUID } from "node:crypto";

import { drainQueue, setUpPhone, waitUntil } from "@bothways/test/offline/setUpPhone";
import { createCheckIn } from "@bothways/test/server/scenarios";
import { setUpTestServer } from "@bothways/test/server/setUpTestServer";
import { expect, onTestFinished, test, vi } from "vitest";

import { CACHE_STORAGE_KEY } from "./persistence";
import { getQueryKey } from "./queryKeys";

const server = await setUpTestServer();

const waitForCachedText = ({ disk }, text) =>
  waitUntil(() => expect(disk.values.get(CACHE_STORAGE_KEY)?.includes(text)).toBe(true));

test("a check-in sent just before the app was killed still shows at an offline start", async () => {
  const phone = await setUpPhone(server);
  const { id } = await phone.enqueueCheckIn();
  phone.hooks.onDiskOperation = () => {
    if (![...phone.disk.values.keys()].some((key) => key.endsWith(id))) phone.app.kill();
  };
  await phone.app.killed;
  phone.network.disconnect();

  const app = await phone.restartApp(phone.alex);

  expect(app.getWeek().count).toBe(1);
  expect(app.listHistory()).toMatchObject([{ id }]);
});

test("data whose refetch has failed is still there at the next offline start", async () => {
  const phone = await setUpPhone(server);
  phone.network.disconnect();
  await phone.app.cache.refresh([]);
  await waitForCachedText(phone, '"errorUpdateCount":1');

  const app = await phone.restartApp(phone.alex);

  expect(app.getHome().partner.displayName).toBe("Sam");
});

test("an unreadable cache is discarded, and the queue is still sent", async () => {
  const phone = await setUpPhone(server);
  // The persister logs what it discards.
  for (const level of ["error", "warn"]) vi.spyOn(console, level).mockImplementation(() => {});
  onTestFinished(() => void vi.restoreAllMocks());
  const { id } = await phone.enqueueCheckIn();
  phone.disk.values.set(CACHE_STORAGE_KEY, '{"truncated');

  await drainQueue(await phone.restartApp(phone.alex));

  expect(await phone.listStoredCheckIns()).toMatchObject([{ id }]);
});

test("with 5,000 check-ins read, 30 queued drawings and recent History survive a restart", async () => {
  const phone = await setUpPhone(server);
  const { queryClient } = phone.app.cache;
  const template = await createCheckIn(phone.alex, phone.goal, { note: "読".repeat(280) });
  const pages = Array.from({ length: 100 }, () => ({
    items: Array.from({ length: 50 }, () => ({ ...template, id: randomUUID() })),
    nextCursor: "cursor",
  }));
  phone.network.disconnect();
  // Recaps hold the same check-ins again, and are not trimmed as a list is.
  for (const [index, { items: checkIns }] of pages.entries()) {
    const queryKey = getQueryKey("getRecap", { params: { weekStart: `week ${index}` } });
    queryClient.setQueryData(queryKey, { partners: [{ checkIns }] });
  }
  queryClient.setQueryData(getQueryKey("listCheckIns", { query: {} }), { pages, pageParams: [] });
  for (let index = 0; index < 30; index += 1) await phone.enqueueDrawing();
  await waitForCachedText(phone, '"nextCursor":"cursor"');

  const app = await phone.restartApp(phone.alex);

  expect(app.queue.getState()).toHaveLength(30);
  expect(app.listHistory()).toHaveLength(100);
});
