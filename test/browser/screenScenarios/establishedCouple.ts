import { randomUUID } from "node:crypto";

import { uploadImage } from "../../server/images";
import { createCheckIn, createGoal, createPairedCouple, wrapGift } from "../../server/scenarios";
import type { DevServer } from "../support/devServer";
import { LONGEST_NAMES, LONGEST_TITLE, RIGHT_TO_LEFT_NOTE } from "./scenario";

/** A couple in their first week, in different zones. Alex's goal lasts one week and is met; Sam's lasts twelve. */
export const createEstablishedCouple = async (server: DevServer) => {
  const { alex, sam } = await createPairedCouple(server);
  await alex.callRoute("updateMe", { body: { displayName: LONGEST_NAMES[0] } });
  await sam.callRoute("updateMe", {
    body: { displayName: LONGEST_NAMES[1], timezone: "Asia/Tokyo" },
  });

  for (const [owner, partner, lengthWeeks, weeklyTarget] of [
    [alex, sam, 1, 1],
    [sam, alex, 12, 7],
  ] as const) {
    const gift = {
      type: "photo",
      mediaKey: await uploadImage(partner),
      hint: "It involves a train",
    };
    await wrapGift(partner, gift);
    const goal = await createGoal(owner, {
      title: LONGEST_TITLE,
      emoji: "🎻",
      lengthWeeks,
      weeklyTarget,
    });
    const checkIn = await createCheckIn(owner, goal, { note: RIGHT_TO_LEFT_NOTE });
    await owner.callRoute("updateCheckIn", {
      params: checkIn,
      body: { photoKey: await uploadImage(owner) },
    });
    await owner.callRoute("sendMessage", {
      body: { id: randomUUID(), toId: partner.id, kind: "nudge", text: RIGHT_TO_LEFT_NOTE },
    });
  }
  return alex;
};
