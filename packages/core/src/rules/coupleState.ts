import { ApiError } from "../errors";
import type {
  CheckInRecord,
  CoupleRecord,
  GiftRecord,
  GoalWithWeeks,
  LiveSessionRecord,
  MessageRecord,
  UserRecord,
} from "../records";
import type { NoticeEvent, NoticeSubject } from "./noticeEvent";

/** A couple's current records: active and draft goals, unopened gifts (oldest first), live sessions. */
export type CoupleState = {
  couple: CoupleRecord;
  members: UserRecord[];
  goals: GoalWithWeeks[];
  gifts: GiftRecord[];
  liveSessions: LiveSessionRecord[];
};

/**
 * The unit of work of one transaction: a working copy of a `CoupleState`. The rules assign to its
 * records, perform no I/O and read no clock. `diffCoupleUpdate` then compares it with `stored`.
 */
export type CoupleUpdate = CoupleState & {
  readonly stored: CoupleState;
  readonly now: Date;
  readonly createId: () => string;
  readonly newCheckIns: CheckInRecord[];
  readonly newMessages: MessageRecord[];
  readonly notices: NoticeEvent[];
};

const copyRecords = <Item extends object>(records: Item[]) =>
  records.map((record) => ({ ...record }));

const copyGoal = (goal: GoalWithWeeks) => ({ ...goal, weeks: copyRecords(goal.weeks) });

export const beginCoupleUpdate = (
  state: CoupleState,
  { now, createId }: Pick<CoupleUpdate, "now" | "createId">,
): CoupleUpdate => ({
  couple: { ...state.couple },
  members: copyRecords(state.members),
  goals: state.goals.map(copyGoal),
  gifts: copyRecords(state.gifts),
  liveSessions: copyRecords(state.liveSessions),
  stored: { ...state, goals: [...state.goals] },
  now,
  createId,
  newCheckIns: [],
  newMessages: [],
  notices: [],
});

/** Adds a stored goal that has ended, and so is not part of the state, and returns its working copy. */
export const trackEndedGoal = (update: CoupleUpdate, storedGoal: GoalWithWeeks) => {
  const goal = copyGoal(storedGoal);
  update.stored.goals.push(storedGoal);
  update.goals.push(goal);
  return goal;
};

export const findPartner = (state: CoupleState, userId: string) =>
  state.members.find((member) => member.id !== userId);

export const findGoalByStatus = (state: CoupleState, ownerId: string, status: "active" | "draft") =>
  state.goals.find((goal) => goal.ownerId === ownerId && goal.status === status);

/** Returns the `coupleId` for a record made now: null while its author has no partner. */
export const getSharedCoupleId = ({ couple }: CoupleState) => (couple.pairedAt ? couple.id : null);

export const queueNotice = (update: CoupleUpdate, recipientId: string, subject: NoticeSubject) => {
  update.notices.push({ ...subject, recipientId, coupleId: update.couple.id });
};

export const notifyPartner = (update: CoupleUpdate, userId: string, subject: NoticeSubject) => {
  const partner = findPartner(update, userId);
  if (partner) queueNotice(update, partner.id, subject);
};

/** The primary key rejects any reused id; this rejects it before two copies are in one working set. */
export const assertIdUnused = (records: { id: string }[], id: string) => {
  if (records.some((record) => record.id === id)) throw new ApiError("notFound");
};
