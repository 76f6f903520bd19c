import { randomUUID } from "node:crypto";

import type { RouteRequest } from "@bothways/core/contract/routes";
import { createUploadForm } from "@bothways/test/server/apiClient";
import {
  createCheckIn,
  createGoal,
  type TestUser,
  wrapGift,
} from "@bothways/test/server/scenarios";

import { type DrawingName, type PaletteName, renderDrawing, renderLandscape } from "./images";

type GoalFields = Omit<RouteRequest<"createGoal">["body"], "id">;
type MessageFields = Omit<RouteRequest<"sendMessage">["body"], "id" | "toId"> & { id?: string };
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

  const uploadImage = async (image: Buffer) =>
    (await user.callRoute("uploadMedia", { body: createUploadForm(image) })).mediaKey;

  const uploadPhoto = async (palette: PaletteName) => {
    photoCount += 1;
    return uploadImage(await renderLandscape(palette, photoCount));
  };

  const uploadDrawing = async (name: DrawingName) => uploadImage(await renderDrawing(name));

  const sendMessage = (fields: MessageFields) =>
    user.callRoute("sendMessage", { body: { id: randomUUID(), toId: partner.id, ...fields } });

  return {
    startGoal: (fields: GoalFields) => createGoal(user, fields),
    takeRestWeek: async (weekIndex: number) => {
      const { id } = await fetchGoal();
      await user.callRoute("updateWeek", { params: { id, weekIndex }, body: { isRest: true } });
    },
    checkIn: async (note?: string, palette?: PaletteName) => {
      const { id } = await createCheckIn(user, await fetchGoal(), { note });
      if (!palette) return;
      const photoKey = await uploadPhoto(palette);
      await user.callRoute("updateCheckIn", { params: { id }, body: { photoKey } });
    },
    sendCheer: async (text?: string) => {
      const { partnerLatestCheckIn } = await fetchHome();
      await sendMessage({ kind: "cheer", text, checkInId: partnerLatestCheckIn?.id });
    },
    sendNudge: (text: string) => sendMessage({ kind: "nudge", text }),
    sendDrawing: async (name: DrawingName, id: string = randomUUID()) =>
      sendMessage({ id, kind: "drawing", mediaKey: await uploadDrawing(name) }),
    sendPicture: async (text: string, palette: PaletteName) =>
      sendMessage({ kind: "picture", text, mediaKey: await uploadPhoto(palette) }),
    wrapNote: (fields: GiftFields) => wrapGift(user, { ...fields, type: "note" }),
    wrapPhoto: async (palette: PaletteName, fields: GiftFields) =>
      wrapGift(user, { ...fields, type: "photo", mediaKey: await uploadPhoto(palette) }),
    wrapDrawing: async (name: DrawingName, fields: GiftFields) =>
      wrapGift(user, { ...fields, type: "drawing", mediaKey: await uploadDrawing(name) }),
    requestHint: async () =>
      sendMessage({ kind: "hintRequest", giftId: await fetchGiftId(partner) }),
    answerHint: async (text: string) =>
      sendMessage({ kind: "hintAnswer", text, giftId: await fetchGiftId(user) }),
    openGift: async () =>
      user.callRoute("openGift", { params: { id: await fetchGiftId(partner) } }),
    readMessages: () => user.callRoute("markMessagesRead", { body: {} }),
  };
};

export type DemoActions = ReturnType<typeof createDemoActions>;
