import { randomUUID } from "node:crypto";

import type { Goal } from "@bothways/core/contract/goals";
import { createCheckInItem, createMessageItem } from "@bothways/mobile/data/queue/createItem";

import { createImage } from "../server/images";
import { DEFAULT_TEST_TIME } from "../server/testServer";

export const CAPTURE_TIME = new Date(DEFAULT_TEST_TIME);

export const buildCheckInItem = (goal: Goal, { at = CAPTURE_TIME, ...fields } = {}) =>
  createCheckInItem({
    id: randomUUID(),
    goal,
    at,
    capturedAt: at,
    note: null,
    imageFileName: null,
    ...fields,
  });

export const buildMessageItem = (recipient: { id: string }, fields = {}) =>
  createMessageItem({
    id: randomUUID(),
    toId: recipient.id,
    kind: "nudge",
    capturedAt: CAPTURE_TIME,
    imageFileName: null,
    ...fields,
  });

/** Returns a `LocalImage` that can be recognised by its width after the server has re-encoded it. */
export const createLocalImage = async (width = 8) => {
  const bytes = await createImage({ width, height: 2 }).png().toBuffer();
  return { uri: `data:image/png;base64,${bytes.toString("base64")}`, format: "png" as const };
};
