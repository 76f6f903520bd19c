import type { RouteBody } from "@bothways/core/contract/routes";
import { ApiError } from "@bothways/core/errors";
import {
  addHintMessage,
  addMessage,
  assertRecipientIsPartner,
} from "@bothways/core/rules/messages";
import { canViewRecord } from "@bothways/core/rules/visibility";
import { toMessageView } from "@bothways/core/views/messages";
import { CheckInEntity } from "@bothways/db/entities/activity";
import { MessageEntity } from "@bothways/db/entities/messages";

import type { UserContext } from "../context";
import { type CoupleTransaction, runCoupleTransaction } from "../couples/transaction";
import { requireVisibleGift } from "../gifts/service";
import { replaceAttachment } from "../media/attachments";

// A deleted check-in passes: a cheer that was queued before the deletion is still delivered.
const assertPartnerCheckIn = async ({ manager, user }: CoupleTransaction, id: string) => {
  const checkIn = await manager.findOneBy(CheckInEntity, { id });
  if (!checkIn || checkIn.userId === user.id || !canViewRecord(user, checkIn.userId, checkIn)) {
    throw new ApiError("notFound");
  }
};

export const sendMessage = (context: UserContext, input: RouteBody<"sendMessage">) =>
  runCoupleTransaction(context, async (transaction) => {
    const { update, user } = transaction;
    assertRecipientIsPartner(update, user, input.toId);
    if (input.checkInId) {
      await assertPartnerCheckIn(transaction, input.checkInId);
      // The cheer changes the check-in's `isCheered`.
      transaction.publishTopic("checkIns");
    }

    const message = input.giftId
      ? addHintMessage(update, user, {
          gift: await requireVisibleGift(transaction, input.giftId),
          input,
        })
      : addMessage(update, user, input);
    await replaceAttachment(transaction, {
      type: "message",
      id: message.id,
      previousKey: null,
      key: message.mediaKey,
    });
    return toMessageView(message, context);
  });

export const markMessagesRead = async (
  context: UserContext,
  thread: RouteBody<"markMessagesRead">,
) => {
  if (context.viewer.coupleId === null) return;
  await runCoupleTransaction(context, ({ manager, user }) =>
    manager.update(MessageEntity, { ...thread, toId: user.id, isRead: false }, { isRead: true }),
  );
};
