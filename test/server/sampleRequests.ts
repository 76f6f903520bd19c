import { randomUUID } from "node:crypto";

import type { RouteName } from "@bothways/core/contract/routes";

import { createReceipt } from "../standIns/receipts";
import { createUploadForm, type RequestParts } from "./apiClient";
import { createImage, createPhotoCheckIn } from "./images";
import {
  createActiveGoal,
  createEmailAddress,
  sendMessage,
  startLiveSession,
  type TestUser,
  wrapGift,
} from "./scenarios";

/** The title, note or text of every sample record. */
export const SAMPLE_TEXT = "Between the two of us";

const SAMPLE_PHOTO = await createImage().jpeg().toBuffer();

/** Has `owner` write one record of each kind. */
export const createSampleRecords = async (owner: TestUser, partner: TestUser) => {
  const goal = await createActiveGoal(owner, partner, { title: SAMPLE_TEXT });
  return {
    goal,
    checkIn: await createPhotoCheckIn(owner, goal, { note: SAMPLE_TEXT }),
    gift: await wrapGift(owner, { text: SAMPLE_TEXT, hint: SAMPLE_TEXT }),
    liveSession: await startLiveSession(owner, goal),
    message: await sendMessage(owner, partner, { text: SAMPLE_TEXT }),
  };
};

type SampleRecords = Awaited<ReturnType<typeof createSampleRecords>>;

/** Returns a well-formed request about the sample records for each route that needs input. */
export const buildSampleRequests = ({
  goal,
  checkIn,
  gift,
  liveSession,
  message,
}: SampleRecords): Partial<Record<RouteName, RequestParts>> => ({
  requestSignInEmail: { body: { email: createEmailAddress() } },
  verifySignIn: { body: { email: createEmailAddress(), code: "123456" } },
  receiveAppleCallback: { body: new URLSearchParams({ state: "state" }) },
  signInWithApple: { body: { identityToken: "token", nonce: "nonce", authorizationCode: "code" } },
  joinCouple: { body: { code: "000000" } },
  leaveCouple: { body: { coupleId: goal.coupleId } },
  confirmPurchase: { body: { receipt: createReceipt(new Date("2099-01-01")) } },
  createGoal: { body: { id: randomUUID(), title: "Run", weeklyTarget: 2 } },
  joinGoal: { params: { id: goal.id }, body: { id: randomUUID(), weeklyTarget: 2 } },
  getGoal: { params: { id: goal.id } },
  updateGoal: { params: { id: goal.id }, body: { weeklyTarget: 2 } },
  endGoal: { params: { id: goal.id } },
  requestGift: { params: { id: goal.id } },
  updateWeek: { params: { id: goal.id, weekIndex: 2 }, body: { isRest: true } },
  createCheckIn: { body: { id: randomUUID(), goalId: goal.id } },
  updateCheckIn: { params: { id: checkIn.id }, body: { note: "Edited" } },
  deleteCheckIn: { params: { id: checkIn.id } },
  listCheckIns: { query: { userId: goal.ownerId } },
  getCheckIn: { params: { id: checkIn.id } },
  startLiveSession: { body: { id: randomUUID(), goalId: goal.id } },
  finishLiveSession: { params: { id: liveSession.id } },
  sendMessage: { body: { id: randomUUID(), toId: message.toId, kind: "nudge" } },
  wrapGift: { body: { id: randomUUID(), type: "note", text: "A picnic" } },
  updateGift: { params: { id: gift.id }, body: { type: "note", text: "A picnic" } },
  getGift: { params: { id: gift.id } },
  openGift: { params: { id: gift.id } },
  uploadMedia: { body: createUploadForm(SAMPLE_PHOTO) },
  getMedia: { params: { key: checkIn.photoKey, variant: "full" } },
  getRecap: { params: { weekStart: goal.startDate } },
  getStoryMonth: { params: { month: goal.startDate.slice(0, 7) } },
});
