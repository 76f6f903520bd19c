import { randomUUID } from "node:crypto";

import { ApiError } from "@bothways/core/errors";
import type {
  CheckInRecord,
  CoupleRecord,
  GiftRecord,
  GoalWithWeeks,
  LiveSessionRecord,
  MessageRecord,
  UserRecord,
} from "@bothways/core/records";
import { beginCoupleUpdate, type CoupleUpdate } from "@bothways/core/rules/coupleState";
import { settleCouple } from "@bothways/core/rules/settle";

/** Each table lists its records in the order of insertion. */
export const createDatabase = () => ({
  users: [] as UserRecord[],
  couples: [] as CoupleRecord[],
  goals: [] as GoalWithWeeks[],
  gifts: [] as GiftRecord[],
  liveSessions: [] as LiveSessionRecord[],
  checkIns: [] as CheckInRecord[],
  messages: [] as MessageRecord[],
  mediaByKey: new Map<string, Buffer>(),
  userIdsByToken: new Map<string, string>(),
  signInMails: [] as { email: string; token: string; code: string }[],
});

export type Database = ReturnType<typeof createDatabase>;

export const requireRecord = <Item extends { id: string }>(records: Item[], id: string | null) => {
  const record = records.find((candidate) => candidate.id === id);
  if (!record) throw new ApiError("notFound");
  return record;
};

const saveRecords = <Item extends { id: string }>(table: Item[], records: Item[]) => {
  for (const record of records) {
    const storedRecord = table.find(({ id }) => id === record.id);
    if (storedRecord) Object.assign(storedRecord, record);
    else table.push(record);
  }
};

/** Selects the current records of `viewer` and their partner. */
export const loadCurrentRecords = (database: Database, viewer: UserRecord) => {
  const couple = database.couples.find(({ id }) => id === viewer.coupleId) ?? null;
  const members = database.users.filter((user) => user === viewer || user.coupleId === couple?.id);
  const isMember = (userId: string) => members.some(({ id }) => id === userId);
  return {
    couple,
    members,
    goals: database.goals.filter((goal) => isMember(goal.ownerId) && !goal.endedAt),
    gifts: database.gifts.filter(
      ({ giverId, status }) => isMember(giverId) && (status === "wrapped" || status === "unlocked"),
    ),
    liveSessions: database.liveSessions.filter(
      ({ userId, status }) => isMember(userId) && status === "live",
    ),
  };
};

/** Runs `write` on a working copy of the viewer's couple, settles it and saves the result. */
export const updateCouple = <Result>(
  { database, viewer, now }: { database: Database; viewer: UserRecord; now: Date },
  write: (update: CoupleUpdate, user: UserRecord) => Result,
) => {
  const couple = requireRecord(database.couples, viewer.coupleId);
  const state = { ...loadCurrentRecords(database, viewer), couple };
  const update = beginCoupleUpdate(state, { now, createId: randomUUID });
  const result = write(update, requireRecord(update.members, viewer.id));
  settleCouple(update);

  saveRecords(database.couples, [update.couple]);
  saveRecords(database.users, update.members);
  saveRecords(database.goals, update.goals);
  saveRecords(database.gifts, update.gifts);
  saveRecords(database.liveSessions, update.liveSessions);
  saveRecords(database.checkIns, update.newCheckIns);
  saveRecords(database.messages, update.newMessages);
  return result;
};
