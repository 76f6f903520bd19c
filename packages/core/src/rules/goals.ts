import { getLocalDate } from "../calendar/zones";
import type { RouteBody } from "../contract/routes";
import { ApiError } from "../errors";
import type { GoalRecord, GoalWithWeeks, UserRecord } from "../records";
import {
  assertIdUnused,
  type CoupleUpdate,
  findGoalByStatus,
  getSharedCoupleId,
} from "./coupleState";
import { findGoalGift } from "./gifts";
import { abandonGoal, scheduleWeeks } from "./goalLifecycle";
import { resolveGoalStart } from "./goalStart";
import { finishLiveSession } from "./liveSessions";
import { canChangeStart, listUnstartedWeeks } from "./weekProgress";

type DraftInput = RouteBody<"createGoal"> & { joinedFromGoalId?: string };

/** Creates `owner`'s draft. It replaces an earlier draft and inherits that draft's gift. */
export const createDraft = (update: CoupleUpdate, owner: UserRecord, input: DraftInput) => {
  assertIdUnused(update.goals, input.id);

  const draft: GoalWithWeeks = {
    id: input.id,
    coupleId: getSharedCoupleId(update),
    ownerId: owner.id,
    title: input.title,
    emoji: input.emoji ?? null,
    weeklyTarget: input.weeklyTarget,
    lengthWeeks: input.lengthWeeks,
    ...resolveGoalStart(input.start, getLocalDate(update.now, owner.timezone)),
    joinedFromGoalId: input.joinedFromGoalId ?? null,
    status: "draft",
    abandonReason: null,
    isGiftRequested: false,
    releasedGiftId: null,
    createdAt: update.now,
    endedAt: null,
    weeks: [],
  };

  const replacedDraft = findGoalByStatus(update, owner.id, "draft");
  if (replacedDraft) {
    const gift = findGoalGift(update, replacedDraft);
    if (gift) gift.goalId = draft.id;
    abandonGoal(update, replacedDraft, "draftDiscarded");
  }
  update.goals.push(draft);
  return draft;
};

export const createJoinedDraft = (
  update: CoupleUpdate,
  owner: UserRecord,
  { source, input }: { source: GoalRecord; input: RouteBody<"joinGoal"> },
) => {
  if (source.ownerId === owner.id) throw new ApiError("ownGoal");
  if (source.endedAt) throw new ApiError("goalEnded");
  const { title, emoji, lengthWeeks } = source;
  return createDraft(update, owner, {
    ...input,
    title,
    emoji,
    lengthWeeks,
    joinedFromGoalId: source.id,
  });
};

export const editGoal = (
  update: CoupleUpdate,
  owner: UserRecord,
  { goal, changes }: { goal: GoalWithWeeks; changes: RouteBody<"updateGoal"> },
) => {
  if (goal.endedAt) throw new ApiError("goalEnded");
  const today = getLocalDate(update.now, owner.timezone);

  if (changes.title !== undefined) goal.title = changes.title;
  if (changes.emoji !== undefined) goal.emoji = changes.emoji;
  if (changes.weeklyTarget !== undefined) {
    goal.weeklyTarget = changes.weeklyTarget;
    for (const week of listUnstartedWeeks(goal.weeks, today)) week.target = changes.weeklyTarget;
  }
  if (changes.start === undefined) return;

  const start = resolveGoalStart(changes.start, today);
  const isRescheduled = goal.status === "active" && start.startDate !== goal.startDate;
  if (isRescheduled && !canChangeStart(goal.weeks)) throw new ApiError("startLocked");
  Object.assign(goal, start);
  if (isRescheduled) scheduleWeeks(update, owner, goal);
};

/** Ends `goal` before its last week closes. A goal that has already ended is left unchanged. */
export const endGoalEarly = (
  update: CoupleUpdate,
  goal: GoalWithWeeks,
  reason: "endedByOwner" | "leftCouple",
) => {
  if (goal.endedAt) return;
  abandonGoal(update, goal, reason);
  for (const session of update.liveSessions) {
    if (session.goalId === goal.id) finishLiveSession(session);
  }
};

export const setRestWeek = (goal: GoalWithWeeks, weekIndex: number, isRest: boolean) => {
  const week = goal.weeks[weekIndex];
  if (!week) throw new ApiError("notFound");
  if (goal.endedAt) throw new ApiError("goalEnded");
  if (week.closedAt) throw new ApiError("weekClosed");
  week.isRest = isRest;
};
