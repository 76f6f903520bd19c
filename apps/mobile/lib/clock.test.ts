import { createStorage } from "@bothways/test/offline/disk";
import { afterEach, beforeEach, expect, test, vi } from "vitest";

import { loadClock } from "./clock";

const PHONE_TIME = "2027-01-17T23:58:30.000Z";

const syncClock = (clock, serverTime, roundTripMs = 0) =>
  clock.syncWithServer({
    serverTime,
    requestedAtMs: Date.now() - roundTripMs,
    receivedAtMs: Date.now(),
  });

beforeEach(() => void vi.useFakeTimers({ now: new Date(PHONE_TIME) }));
afterEach(() => void vi.useRealTimers());

test.each(["2027-01-17T20:00:00.000Z", "2027-01-18T03:00:00.000Z"])(
  "a wrong phone clock is corrected to the server's %s",
  async (serverTime) => {
    const clock = await loadClock(createStorage());
    syncClock(clock, serverTime);
    expect(clock.getState().toISOString()).toBe(serverTime);
  },
);

test("a slow reply does not move a correct clock", async () => {
  const clock = await loadClock(createStorage());
  syncClock(clock, "2027-01-17T23:58:22.000Z", 10_000);
  expect(clock.getNow().toISOString()).toBe(PHONE_TIME);
});

test("the offset survives a restart", async () => {
  const storage = createStorage();
  syncClock(await loadClock(storage), "2027-01-17T20:00:00.000Z");
  expect((await loadClock(storage)).getNow().toISOString()).toBe("2027-01-17T20:00:00.000Z");
});

test("it ticks on each full minute, so the week changes at midnight", async () => {
  const clock = await loadClock(createStorage());
  clock.startTicking();
  const tickTimes = [];
  clock.subscribe(() => tickTimes.push(clock.getState().toISOString()));

  vi.advanceTimersByTime(90_000);

  expect(tickTimes).toEqual(["2027-01-17T23:59:00.000Z", "2027-01-18T00:00:00.000Z"]);
});

test("it catches up at once when the app resumes", async () => {
  const clock = await loadClock(createStorage());
  clock.startTicking();
  clock.stopTicking();
  vi.advanceTimersByTime(3_600_000);
  expect(clock.getState().toISOString()).toBe(PHONE_TIME);

  clock.startTicking();

  expect(clock.getState().toISOString()).toBe("2027-01-18T00:58:30.000Z");
});
