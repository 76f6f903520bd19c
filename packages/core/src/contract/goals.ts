import { z } from "zod";

import { getWeekdayIndex } from "../calendar/dates";
import {
  DEFAULT_GOAL_LENGTH_WEEKS,
  MAX_GOAL_LENGTH_WEEKS,
  MAX_WEEKLY_TARGET,
  TEXT_LIMITS,
} from "../limits";
import { normalizeText } from "../text/normalize";
import {
  createPageSchema,
  createRequiredLineSchema,
  dateSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  isWithinTextLimit,
  pageQuerySchema,
} from "./fields";
import type { RouteTable } from "./route";

export const weekSchema = z.object({
  id: idSchema,
  goalId: idSchema,
  weekIndex: z.int(),
  weekStart: dateSchema,
  startsAt: instantSchema,
  endsAt: instantSchema,
  count: z.int(),
  /** Check-ins on each of the seven days, Monday first. */
  dayCounts: z.array(z.int()).readonly(),
  target: z.int(),
  status: z.enum(["open", "met", "missed"]),
  isRest: z.boolean(),
  closedAt: instantSchema.nullable(),
});
export type Week = z.infer<typeof weekSchema>;

export const goalSchema = z.object({
  id: idSchema,
  coupleId: idSchema.nullable(),
  ownerId: idSchema,
  title: z.string(),
  emoji: z.string().nullable(),
  /** The target of weeks that have not begun. Each week carries its own. */
  weeklyTarget: z.int(),
  lengthWeeks: z.int(),
  /** A Monday. Provisional while the goal is a draft. */
  startDate: dateSchema,
  /** True when the owner chose "today": a draft then starts in the week of its activation. */
  startsImmediately: z.boolean(),
  joinedFromGoalId: idSchema.nullable(),
  status: z.enum(["draft", "active", "completed", "abandoned"]),
  abandonReason: z.enum(["noWeekMet", "endedByOwner", "leftCouple", "draftDiscarded"]).nullable(),
  createdAt: instantSchema,
  completedAt: instantSchema.nullable(),
  /** When the goal was completed or abandoned. */
  endedAt: instantSchema.nullable(),
  weeks: z.array(weekSchema),
});
export type Goal = z.infer<typeof goalSchema>;

const createCountSchema = (max: number, message: string) =>
  z.int(message).min(1, message).max(max, message);

const INVALID_EMOJI_MESSAGE = "Pick a single emoji.";
const EMOJI_CHARACTER = /[\p{Extended_Pictographic}\p{Regional_Indicator}]|\u20E3/u;

const emojiSchema = z
  .string(INVALID_EMOJI_MESSAGE)
  .overwrite(normalizeText)
  .refine(
    (text) => text === "" || (isWithinTextLimit(text, 1) && EMOJI_CHARACTER.test(text)),
    INVALID_EMOJI_MESSAGE,
  )
  .transform((text) => (text === "" ? null : text))
  .nullish();

const INVALID_START_MESSAGE = "Start today or on a coming Monday.";

const goalStartSchema = z.union(
  [
    z.enum(["today", "nextMonday"]),
    dateSchema.refine((date) => getWeekdayIndex(date) === 0, INVALID_START_MESSAGE),
  ],
  INVALID_START_MESSAGE,
);

/** The fields that an owner chooses. Forms validate with this schema, or with a `pick` of it. */
export const goalFieldsSchema = z.object({
  title: createRequiredLineSchema(TEXT_LIMITS.goalTitle, "Give your goal a name."),
  emoji: emojiSchema,
  weeklyTarget: createCountSchema(
    MAX_WEEKLY_TARGET,
    `Pick 1 to ${MAX_WEEKLY_TARGET} times a week.`,
  ),
  lengthWeeks: createCountSchema(
    MAX_GOAL_LENGTH_WEEKS,
    `Pick 1 to ${MAX_GOAL_LENGTH_WEEKS} weeks.`,
  ),
  start: goalStartSchema,
});

const newGoalSchema = goalFieldsSchema.extend({
  id: idSchema,
  lengthWeeks: goalFieldsSchema.shape.lengthWeeks
    .nullish()
    .transform((lengthWeeks) => lengthWeeks ?? DEFAULT_GOAL_LENGTH_WEEKS),
  start: goalStartSchema.nullish().transform((start) => start ?? "nextMonday"),
});

export const goalRoutes = {
  createGoal: {
    summary: "Create a draft goal, replacing any earlier draft",
    method: "post",
    path: "/goals",
    access: "member",
    body: newGoalSchema,
    response: goalSchema,
  },
  joinGoal: {
    summary: "Create a draft linked to the partner's goal",
    method: "post",
    path: "/goals/:id/join",
    access: "member",
    params: idParamsSchema,
    body: newGoalSchema.pick({ id: true, weeklyTarget: true, start: true }),
    response: goalSchema,
  },
  listGoals: {
    summary: "List both partners' goals",
    method: "get",
    path: "/goals",
    access: "signedIn",
    query: pageQuerySchema,
    response: createPageSchema(goalSchema),
  },
  getGoal: {
    summary: "Read a goal and its weeks",
    method: "get",
    path: "/goals/:id",
    access: "signedIn",
    params: idParamsSchema,
    response: goalSchema,
  },
  updateGoal: {
    summary: "Change a goal; a new target applies to weeks that have not begun",
    method: "patch",
    path: "/goals/:id",
    access: "member",
    params: idParamsSchema,
    body: goalFieldsSchema.omit({ lengthWeeks: true }).partial(),
    response: goalSchema,
  },
  endGoal: {
    summary: "Abandon an active goal or discard a draft",
    method: "post",
    path: "/goals/:id/end",
    access: "member",
    params: idParamsSchema,
    response: goalSchema,
  },
  requestGift: {
    summary: "Remind the partner that this goal has no gift",
    method: "post",
    path: "/goals/:id/remind",
    access: "member",
    params: idParamsSchema,
    status: 204,
  },
  updateWeek: {
    summary: "Label a week that has not closed as a rest week, or remove the label",
    method: "patch",
    path: "/goals/:id/weeks/:weekIndex",
    access: "member",
    params: idParamsSchema.extend({ weekIndex: z.coerce.number<number>().int().min(0) }),
    body: z.object({ isRest: z.boolean("This must be true or false.") }),
    response: goalSchema,
  },
} as const satisfies RouteTable;
