import type { RouteHandlers, StoredRecordFinders } from "../http/handlers";
import { findStoredGoal, getGoal, listGoals } from "./queries";
import { createGoal, endGoal, joinGoal, requestGoalGift, updateGoal, updateWeek } from "./service";

export const goalHandlers = {
  createGoal: (context, { body }) => createGoal(context, body),
  joinGoal,
  listGoals: (context, { query }) => listGoals(context, query),
  getGoal: (context, { params }) => getGoal(context, params.id),
  updateGoal,
  endGoal: (context, { params }) => endGoal(context, params.id),
  requestGift: (context, { params }) => requestGoalGift(context, params.id),
  updateWeek,
} satisfies Partial<RouteHandlers>;

export const goalFinders: StoredRecordFinders = {
  createGoal: findStoredGoal,
  joinGoal: findStoredGoal,
};
