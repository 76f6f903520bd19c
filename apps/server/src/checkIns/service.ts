import type { RouteBody, RouteInput } from "@bothways/core/contract/routes";
import { ApiError } from "@bothways/core/errors";
import { addCheckIn, subtractCheckIn } from "@bothways/core/rules/checkIns";
import { toCheckInView } from "@bothways/core/views/checkIns";
import { CheckInEntity } from "@bothways/db/entities/activity";

import type { UserContext } from "../context";
import {
  type CoupleTransaction,
  runCoupleTransaction,
  runOptimisticCoupleTransaction,
} from "../couples/transaction";
import { requireOwnGoal } from "../goals/service";
import { replaceAttachment } from "../media/attachments";
import { loadCheckInView } from "./queries";

export const createCheckIn = (context: UserContext, input: RouteBody<"createCheckIn">) =>
  runOptimisticCoupleTransaction(context, async (transaction) => {
    const goal = await requireOwnGoal(transaction, input.goalId);
    const checkIn = addCheckIn(transaction.update, transaction.user, { goal, input });
    return toCheckInView({ checkIn, goal, isCheered: false }, context);
  });

const requireOwnCheckIn = async ({ manager, user }: CoupleTransaction, id: string) => {
  const checkIn = await manager.findOneBy(CheckInEntity, { id, userId: user.id });
  if (!checkIn) throw new ApiError("notFound");
  return checkIn;
};

export const updateCheckIn = async (
  context: UserContext,
  { params: { id }, body }: RouteInput<"updateCheckIn">,
) => {
  const updatedCheckIn = await runCoupleTransaction(context, async (transaction) => {
    const checkIn = await requireOwnCheckIn(transaction, id);
    if (checkIn.isDeleted) throw new ApiError("notFound");

    const { note = checkIn.note, photoKey = checkIn.photoKey } = body;
    await replaceAttachment(transaction, {
      type: "checkIn",
      id,
      previousKey: checkIn.photoKey,
      key: photoKey,
    });
    await transaction.manager.update(CheckInEntity, id, { note, photoKey });
    transaction.publishTopic("checkIns");
    return { ...checkIn, note, photoKey };
  });
  return loadCheckInView(context, updatedCheckIn);
};

export const deleteCheckIn = (context: UserContext, id: string) =>
  runCoupleTransaction(context, async (transaction) => {
    const checkIn = await requireOwnCheckIn(transaction, id);
    if (checkIn.isDeleted) return;

    subtractCheckIn(await requireOwnGoal(transaction, checkIn.goalId), checkIn);
    await replaceAttachment(transaction, {
      type: "checkIn",
      id,
      previousKey: checkIn.photoKey,
      key: null,
    });
    await transaction.manager.update(CheckInEntity, id, {
      isDeleted: true,
      note: null,
      photoKey: null,
    });
    transaction.publishTopic("checkIns");
  });
