import { ERRORS } from "@bothways/core/errors";
import { CAPTURE_TIME } from "@bothways/test/offline/items";
import {
  createReplyGate,
  dropReply,
  invalidateToken,
  replyWithError,
  replyWithPortalPage,
} from "@bothways/test/offline/network";
import { drainQueue, setUpPhone, waitUntil } from "@bothways/test/offline/setUpPhone";
import { createCheckIns, leaveCouple } from "@bothways/test/server/scenarios";
import { setUpTestServer } from "@bothways/test/server/setUpTestServer";
import { describe, expect, test } from "vitest";

import { redateItem } from "./createItem";

const FUTURE_TIME = new Date("2027-01-14T12:00:00Z");

const server = await setUpTestServer();

describe("steps", () => {
  test("a check-in is sent, then its photo is uploaded and attached", async () => {
    const phone = await setUpPhone(server);
    await phone.enqueuePhotoCheckIn();
    await waitUntil(() => expect(phone.disk.images.size).toBe(0));

    expect(phone.network.listWrites()).toEqual([
      "POST /check-ins",
      "POST /media",
      "PATCH /check-ins",
    ]);
    expect(await phone.listStoredCheckIns()).toMatchObject([
      { at: CAPTURE_TIME.toISOString(), photoKey: expect.any(String) },
    ]);
  });

  test("a drawing is uploaded before its message is sent", async () => {
    const phone = await setUpPhone(server);
    await phone.enqueueDrawing();
    await waitUntil(() => expect(phone.disk.images.size).toBe(0));

    expect(phone.network.listWrites()).toEqual(["POST /media", "POST /messages"]);
  });

  test("a restart resumes at the step that was interrupted", async () => {
    const phone = await setUpPhone(server);
    phone.network.injectFaults("PATCH /check-ins", async () => phone.app.kill());
    await phone.enqueuePhotoCheckIn();
    await phone.app.killed;

    await drainQueue(await phone.restartApp(phone.alex));

    expect(phone.network.listWrites().slice(2)).toEqual(["PATCH /check-ins", "PATCH /check-ins"]);
  });

  test("a photo that the server has swept is uploaded again", async () => {
    const phone = await setUpPhone(server);
    phone.network.injectFaults("PATCH /check-ins", replyWithError("mediaNotFound"));
    await phone.enqueuePhotoCheckIn();
    await drainQueue(phone.app);

    expect(phone.network.listWrites().slice(3)).toEqual(["POST /media", "PATCH /check-ins"]);
  });

  test("a slow upload does not delay a later check-in", async () => {
    const phone = await setUpPhone(server);
    const gate = createReplyGate();
    phone.network.injectFaults("POST /media", gate.holdReply);
    const drawing = await phone.enqueueDrawing();
    await gate.serverReplied;

    await phone.enqueueCheckIn();

    await waitUntil(() => expect(phone.app.queue.getState()).toEqual([drawing]));
  });
});

describe("retries", () => {
  test("a lost reply followed by a restart gives one row, one count and one notice", async () => {
    const phone = await setUpPhone(server);
    phone.network.injectFaults("POST /check-ins", (forward) =>
      dropReply(forward).finally(phone.app.kill),
    );
    await phone.enqueueCheckIn();
    await phone.app.killed;

    const app = await phone.restartApp(phone.alex);
    await drainQueue(app);
    await app.cache.refreshAndWait([]);

    const notices = await server.listNotices(phone.sam.pushToken);
    expect(await phone.listStoredCheckIns()).toHaveLength(1);
    expect(app.getWeek().count).toBe(1);
    expect(notices.filter(({ kind }) => kind === "checkIn")).toHaveLength(1);
  });

  test("an item stays pending through a 500, a portal's page and a 401, then arrives once", async () => {
    const phone = await setUpPhone(server);
    const faults = [replyWithError("internal"), replyWithPortalPage, invalidateToken];
    phone.network.injectFaults("POST /check-ins", ...faults);
    const item = await phone.enqueuePhotoCheckIn();
    await waitUntil(() => {
      phone.app.queue.resume();
      expect(phone.app.session.getState()).toBeNull();
    });

    const { token } = await server.signIn(phone.alex.email);
    const app = await phone.restartApp({ ...phone.alex, token });
    expect(app.queue.getState()).toMatchObject([{ id: item.id, refusal: null }]);
    await drainQueue(app);

    expect(await phone.listStoredCheckIns()).toMatchObject([
      { id: item.id, photoKey: expect.any(String) },
    ]);
  });

  test("a check-in made on Sunday night and sent on Tuesday meets its week in the recap", async () => {
    const phone = await setUpPhone(server);
    await createCheckIns(phone.alex, phone.goal, 2);
    phone.network.disconnect();
    await phone.enqueueCheckIn({ at: new Date("2027-01-17T23:30:00Z") });

    await server.setTime("2027-01-19T09:00:00Z");
    phone.network.reconnect();
    await drainQueue(phone.app);

    const recap = await phone.alex.callRoute("getRecap", { params: { weekStart: "2027-01-11" } });
    expect(recap.partners[0].weeks).toMatchObject([{ count: 3, status: "met" }]);
  });

  test("an item that gets a 500 goes behind the others", async () => {
    const phone = await setUpPhone(server);
    phone.app.queue.stop();
    await phone.enqueueCheckIn();
    await phone.enqueueNudge();
    phone.network.injectFaults("POST /check-ins", replyWithError("internal"));

    await drainQueue(await phone.restartApp(phone.alex));

    expect(phone.network.listWrites()).toEqual([
      "POST /check-ins",
      "POST /messages",
      "POST /check-ins",
    ]);
  });
});

describe("refusals", () => {
  test("a refused item keeps its reason across a restart and holds up no other", async () => {
    const phone = await setUpPhone(server);
    const refusedItem = await phone.enqueueCheckIn({ at: FUTURE_TIME });
    const { id } = await phone.enqueueCheckIn();
    await drainQueue(phone.app);

    const app = await phone.restartApp(phone.alex);

    const refusal = { code: "timeInFuture", message: ERRORS.timeInFuture.message };
    expect(app.queue.getState()).toContainEqual(
      expect.objectContaining({ id: refusedItem.id, refusal }),
    );
    expect(await phone.listStoredCheckIns()).toMatchObject([{ id }]);
  });

  test("a check-in refused for its time is accepted with the current time", async () => {
    const phone = await setUpPhone(server);
    const { queue } = phone.app;
    await phone.enqueueCheckIn({ at: FUTURE_TIME });
    await drainQueue(phone.app);

    await queue.enqueue(redateItem(queue.getState()[0], CAPTURE_TIME));
    await drainQueue(phone.app);

    expect(await phone.listStoredCheckIns()).toMatchObject([{ at: CAPTURE_TIME.toISOString() }]);
  });

  test("a message queued for a former partner is refused", async () => {
    const phone = await setUpPhone(server);
    await leaveCouple(phone.sam);
    await phone.enqueueNudge();
    await drainQueue(phone.app);

    expect(phone.app.queue.getState()).toMatchObject([{ refusal: { code: "notYourPartner" } }]);
  });

  test("a check-in whose photo file is missing is stored, and only the photo is refused", async () => {
    const phone = await setUpPhone(server);
    await phone.enqueueCheckIn({ imageFileName: "missing.jpeg" });
    await drainQueue(phone.app);

    expect(phone.app.queue.getState()).toMatchObject([
      { isStored: true, refusal: { message: "The picture is no longer on this phone." } },
    ]);
  });

  test("discarding a refused item deletes it and its photo", async () => {
    const phone = await setUpPhone(server);
    await phone.enqueuePhotoCheckIn({ at: FUTURE_TIME });
    await drainQueue(phone.app);

    await phone.app.queue.discard(phone.app.queue.getState()[0]);

    expect((await phone.restartApp(phone.alex)).queue.getState()).toEqual([]);
    expect(phone.disk.images.size).toBe(0);
  });
});

describe("deleting a pending check-in", () => {
  test("deletes it on the server after a restart, if only its reply was lost", async () => {
    const phone = await setUpPhone(server);
    phone.network.disconnect();
    phone.network.injectFaults("POST /check-ins", dropReply);
    const item = await phone.enqueueCheckIn();
    await waitUntil(async () => expect(await phone.listStoredCheckIns()).toHaveLength(1));
    await phone.app.queue.discard(item);

    const app = await phone.restartApp(phone.alex);
    phone.network.reconnect();
    app.queue.resume();

    await waitUntil(async () => expect(await phone.listStoredCheckIns()).toEqual([]));
  });

  test("deletes it on the server, and uploads no photo, if its request was in flight", async () => {
    const phone = await setUpPhone(server);
    const gate = createReplyGate();
    phone.network.injectFaults("POST /check-ins", gate.holdReply);
    const item = await phone.enqueuePhotoCheckIn();
    await gate.serverReplied;

    await phone.app.queue.discard(item);
    gate.release();

    await waitUntil(async () => expect(await phone.listStoredCheckIns()).toEqual([]));
    expect(phone.network.listWrites()).toEqual(["POST /check-ins", "DELETE /check-ins"]);
  });
});

describe("a full disk", () => {
  test("is reported, and the item is not shown as saved", async () => {
    const phone = await setUpPhone(server);
    phone.disk.isFull = true;

    await expect(phone.enqueueCheckIn()).rejects.toThrow("Free up some space");

    expect(phone.app.queue.getState()).toEqual([]);
  });

  test("does not stop what is already queued from being sent", async () => {
    const phone = await setUpPhone(server);
    await phone.enqueuePhotoCheckIn();
    phone.disk.isFull = true;
    await drainQueue(phone.app);

    expect(await phone.listStoredCheckIns()).toMatchObject([{ photoKey: expect.any(String) }]);
  });
});
