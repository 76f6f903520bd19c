import type { RouteBody, RouteInput } from "@bothways/core/contract/routes";
import { ApiError } from "@bothways/core/errors";
import type { GoalWithWeeks } from "@bothways/core/records";
import { trackEndedGoal } from "@bothways/core/rules/coupleState";
import { requestGift } from "@bothways/core/rules/gifts";
import {
  createDraft,
  createJoinedDraft,
  editGoal,
  endGoalEarly,
  setRestWeek,
} from "@bothways/core/rules/goals";
import { canViewRecord } from "@bothways/core/rules/visibility";
import { toGoalView } from "@bothways/core/views/goals";

import type { UserContext } from "../context";
import { type CoupleTransaction, runCoupleTransaction } from "../couples/transaction";
import { findGoal } from "./queries";

/** Returns the working copy of a visible goal, loading it first if it has ended. */
const requireVisibleGoal = async ({ manager, update, user }: CoupleTransaction, id: string) => {
  const currentGoal = update.goals.find((goal) => goal.id === id);
  const goal = currentGoal ?? (await findGoal(manager, id));
  if (!goal || !canViewRecord(user, goal.ownerId, goal)) throw new ApiError("notFound");
  return currentGoal ?? trackEndedGoal(update, goal);
};

export const requireOwnGoal = async (transaction: CoupleTransaction, id: string) => {
  const goal = await requireVisibleGoal(transaction, id);
  if (goal.ownerId !== transaction.user.id) throw new ApiError("notFound");
  return goal;
};

// The view is built after the transaction, whose final settlement may activate the goal.
const runGoalTransaction = async (
  context: UserContext,
  write: (transaction: CoupleTransaction) => GoalWithWeeks | Promise<GoalWithWeeks>,
) => toGoalView(await runCoupleTransaction(context, write));

const changeOwnGoal = (
  context: UserContext,
  id: string,
  change: (goal: GoalWithWeeks, transaction: CoupleTransaction) => void,
) =>
  runGoalTransaction(context, async (transaction) => {
    const goal = await requireOwnGoal(transaction, id);
    change(goal, transaction);
    return goal;
  });

export const createGoal = (context: UserContext, input: RouteBody<"createGoal">) =>
  runGoalTransaction(context, ({ update, user }) => createDraft(update, user, input));

export const joinGoal = (context: UserContext, { params, body }: RouteInput<"joinGoal">) =>
  runGoalTransaction(context, async (transaction) => {
    const source = await requireVisibleGoal(transaction, params.id);
    return createJoinedDraft(transaction.update, transaction.user, { source, input: body });
  });

export const updateGoal = (context: UserContext, { params, body }: RouteInput<"updateGoal">) =>
  changeOwnGoal(context, params.id, (goal, { update, user }) =>
    editGoal(update, user, { goal, changes: body }),
  );

export const endGoal = (context: UserContext, id: string) =>
  changeOwnGoal(context, id, (goal, { update }) => endGoalEarly(update, goal, "endedByOwner"));

export const updateWeek = (context: UserContext, { params, body }: RouteInput<"updateWeek">) =>
  changeOwnGoal(context, params.id, (goal) => setRestWeek(goal, params.weekIndex, body.isRest));

export const requestGoalGift = async (context: UserContext, id: string) => {
  await changeOwnGoal(context, id, (goal, { update }) => requestGift(update, goal));
};
