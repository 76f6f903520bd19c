import { randomUUID } from "node:crypto";

import { ApiError } from "@bothways/core/errors";
import { addCheckIn } from "@bothways/core/rules/checkIns";
import { markGiftOpened, wrapGift } from "@bothways/core/rules/gifts";
import { createDraft, createJoinedDraft, endGoalEarly } from "@bothways/core/rules/goals";
import { finishLiveSession, startLiveSession } from "@bothways/core/rules/liveSessions";
import {
  addHintMessage,
  addMessage,
  assertRecipientIsPartner,
} from "@bothways/core/rules/messages";
import { toCheckInView } from "@bothways/core/views/checkIns";
import { toGiftView } from "@bothways/core/views/gifts";
import { toGoalView } from "@bothways/core/views/goals";
import { toLiveSessionView } from "@bothways/core/views/liveSessions";
import { toMessageView } from "@bothways/core/views/messages";

import type { Handlers } from "./context";
import { requireRecord, updateCouple } from "./database";
import { loadCheckInDetails } from "./readHandlers";

export const writeHandlers: Handlers = {
  createGoal: (context, { body }) =>
    toGoalView(updateCouple(context, (update, user) => createDraft(update, user, body))),
  joinGoal: (context, { params, body: input }) =>
    toGoalView(
      updateCouple(context, (update, user) =>
        createJoinedDraft(update, user, { source: requireRecord(update.goals, params.id), input }),
      ),
    ),
  endGoal: (context, { params }) =>
    updateCouple(context, (update) => {
      const goal = requireRecord(update.goals, params.id);
      endGoalEarly(update, goal, "endedByOwner");
      return toGoalView(goal);
    }),
  wrapGift: (context, { body }) => {
    const gift = updateCouple(context, (update, user) => wrapGift(update, user, body));
    return toGiftView(gift, context);
  },
  openGift: (context, { params }) => {
    const gift = requireRecord(context.database.gifts, params.id);
    markGiftOpened(gift, context.now);
    return toGiftView(gift, context);
  },
  createCheckIn: (context, { body: input }) => {
    const checkIn = updateCouple(context, (update, user) =>
      addCheckIn(update, user, { goal: requireRecord(update.goals, input.goalId), input }),
    );
    return toCheckInView(loadCheckInDetails(context, checkIn), context);
  },
  updateCheckIn: (context, { params, body }) => {
    const checkIn = requireRecord(context.database.checkIns, params.id);
    const { note = checkIn.note, photoKey = checkIn.photoKey } = body;
    Object.assign(checkIn, { note, photoKey });
    return toCheckInView(loadCheckInDetails(context, checkIn), context);
  },
  uploadMedia: ({ database }, { file }) => {
    if (!file) throw new ApiError("invalidInput");
    const mediaKey = randomUUID();
    database.mediaByKey.set(mediaKey, file);
    return { mediaKey };
  },
  sendMessage: (context, { body: input }) => {
    const message = updateCouple(context, (update, user) => {
      assertRecipientIsPartner(update, user, input.toId);
      return input.giftId
        ? addHintMessage(update, user, { gift: requireRecord(update.gifts, input.giftId), input })
        : addMessage(update, user, input);
    });
    return toMessageView(message, context);
  },
  markMessagesRead: ({ database, viewer }, { body: { giftId } }) => {
    for (const message of database.messages) {
      if (message.toId === viewer.id && (!giftId || message.giftId === giftId))
        message.isRead = true;
    }
  },
  startLiveSession: (context, { body: { id, goalId } }) =>
    toLiveSessionView(
      updateCouple(context, (update, user) =>
        startLiveSession(update, user, { id, goal: requireRecord(update.goals, goalId) }),
      ),
    ),
  finishLiveSession: ({ database }, { params }) => {
    const session = requireRecord(database.liveSessions, params.id);
    finishLiveSession(session);
    return toLiveSessionView(session);
  },
};
