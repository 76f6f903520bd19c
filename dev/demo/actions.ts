import { randomUUID } from "node:crypto";

import type { RouteRequest } from "@bothways/core/contract/routes";
import { uploadImage } from "@bothways/test/server/images";
import {
  createCheckIn,
  createGoal,
  markRestWeek,
  sendMessage,
  type TestUser,
  updateCheckIn,
  wrapGift,
} from "@bothways/test/server/scenarios";

import { type DrawingName, type PaletteName, renderDrawing, renderLandscape } from "./images";

type GoalFields = Omit<RouteRequest<"createGoal">["body"], "id">;
type GiftFields = { text: string; hint: string };

/** Returns what one demo partner can do. Every action is a request to the real API. */
export const createDemoActions = (user: TestUser, partner: TestUser) => {
  let photoCount = 0;

  const fetchHome = () => user.callRoute("getHome");

  const fetchGoal = async () => {
    const goal = (await fetchHome()).goals.find(({ ownerId }) => ownerId === user.id);
    if (!goal) throw new Error(`${user.email} has no active goal`);
    return goal;
  };

  const fetchGiftId = async (giver: TestUser) =>
    (await fetchHome()).gifts.find(({ giverId }) => giverId === giver.id)?.id;

  const uploadPhoto = async (palette: PaletteName) => {
    photoCount += 1;
    return uploadImage(user, await renderLandscape(palette, photoCount));
  };

  const uploadDrawing = async (name: DrawingName) => uploadImage(user, await renderDrawing(name));

  return {
    startGoal: (fields: GoalFields) => createGoal(user, fields),
    takeRestWeek: async (weekIndex: number) => markRestWeek(user, await fetchGoal(), weekIndex),
    checkIn: async (note?: string, palette?: PaletteName) => {
      const checkIn = await createCheckIn(user, await fetchGoal(), { note });
      if (palette) await updateCheckIn(user, checkIn, { photoKey: await uploadPhoto(palette) });
    },
    sendCheer: async (text?: string) => {
      const { partnerLatestCheckIn } = await fetchHome();
      await sendMessage(user, partner, {
        kind: "cheer",
        text,
        checkInId: partnerLatestCheckIn?.id,
      });
    },
    sendNudge: (text: string) => sendMessage(user, partner, { kind: "nudge", text }),
    sendDrawing: async (name: DrawingName, id: string = randomUUID()) =>
      sendMessage(user, partner, { id, kind: "drawing", mediaKey: await uploadDrawing(name) }),
    sendPicture: async (text: string, palette: PaletteName) =>
      sendMessage(user, partner, { kind: "picture", text, mediaKey: await uploadPhoto(palette) }),
    wrapNote: (fields: GiftFields) => wrapGift(user, { ...fields, type: "note" }),
    wrapPhoto: async (palette: PaletteName, fields: GiftFields) =>
      wrapGift(user, { ...fields, type: "photo", mediaKey: await uploadPhoto(palette) }),
    wrapDrawing: async (name: DrawingName, fields: GiftFields) =>
      wrapGift(user, { ...fields, type: "drawing", mediaKey: await uploadDrawing(name) }),
    requestHint: async () =>
      sendMessage(user, partner, { kind: "hintRequest", giftId: await fetchGiftId(partner) }),
    answerHint: async (text: string) =>
      sendMessage(user, partner, { kind: "hintAnswer", text, giftId: await fetchGiftId(user) }),
    openGift: async () =>
      user.callRoute("openGift", { params: { id: await fetchGiftId(partner) } }),
    readMessages: () => user.callRoute("markMessagesRead", { body: {} }),
  };
};

export type DemoActions = ReturnType<typeof createDemoActions>;
