import type { ChangeTopic } from "../contract/events";
import type { GoalWithWeeks } from "../records";
import type { CoupleUpdate } from "./coupleState";

// Rules replace a nested value (a Date, an array) and never mutate it, so identity is enough.
const isShallowEqual = <Item extends object>(left: Item, right: Item) => {
  for (const key in left) if (left[key] !== right[key]) return false;
  return true;
};

export const isCoupleRecordChanged = ({ stored, couple }: CoupleUpdate) =>
  !isShallowEqual(stored.couple, couple);

const diffRecords = <Item extends { id: string }>(storedRecords: Item[], records: Item[]) => {
  const inserted: Item[] = [];
  const updated: Item[] = [];
  for (const record of records) {
    const stored = storedRecords.find(({ id }) => id === record.id);
    if (!stored) inserted.push(record);
    else if (!isShallowEqual(stored, record)) updated.push(record);
  }
  return { inserted, updated };
};

const omitWeeks = ({ weeks: _weeks, ...goal }: GoalWithWeeks) => goal;

const listWeeks = (goals: GoalWithWeeks[]) => goals.flatMap((goal) => goal.weeks);

/** Returns the records that `update` inserted and updated, by record type. */
export const diffCoupleUpdate = (update: CoupleUpdate) => {
  const { stored } = update;
  return {
    couples: diffRecords([stored.couple], update.members.length > 0 ? [update.couple] : []),
    users: diffRecords(stored.members, update.members),
    goals: diffRecords(stored.goals.map(omitWeeks), update.goals.map(omitWeeks)),
    weeks: diffRecords(listWeeks(stored.goals), listWeeks(update.goals)),
    gifts: diffRecords(stored.gifts, update.gifts),
    liveSessions: diffRecords(stored.liveSessions, update.liveSessions),
    checkIns: diffRecords([], update.newCheckIns),
    messages: diffRecords([], update.newMessages),
  };
};

export type CoupleDiff = ReturnType<typeof diffCoupleUpdate>;

const TOPIC_SOURCES: [ChangeTopic, (keyof CoupleDiff)[]][] = [
  ["couple", ["couples", "users"]],
  ["goals", ["goals", "weeks"]],
  ["gifts", ["gifts"]],
  ["liveSessions", ["liveSessions"]],
  ["checkIns", ["checkIns"]],
  ["messages", ["messages"]],
];

export const listChangedTopics = (diff: CoupleDiff) =>
  TOPIC_SOURCES.filter(([, recordTypes]) =>
    recordTypes.some((type) => diff[type].inserted.length + diff[type].updated.length > 0),
  ).map(([topic]) => topic);
