import type { RouteBody } from "@bothways/core/contract/routes";
import { editProfile, updateWeekBounds } from "@bothways/core/rules/profile";
import { toUserView } from "@bothways/core/views/users";
import {
  AppleAccountEntity,
  SignInChallengeEntity,
  UserEntity,
} from "@bothways/db/entities/accounts";

import type { UserContext } from "../context";
import { leaveCouple } from "../couples/service";
import { lockUnpairedUser, runUserTransaction } from "../couples/transaction";
import { endEventStreams } from "../events/endEventStreams";
import { createJob, queueJobs } from "../jobs/queue";
import { deleteMedia } from "../media/attachments";
import { reevaluateHeldNotices } from "../notices/heldNotices";

export const updateProfile = (context: UserContext, changes: RouteBody<"updateMe">) =>
  runUserTransaction(context, async ({ manager, update, user }) => {
    const { pushToken, timezone, quietHours } = changes;
    const isNewTimezone = timezone !== undefined && timezone !== user.timezone;
    if (pushToken && pushToken !== user.pushToken) {
      // A push token belongs to the latest user to register it.
      await manager.update(UserEntity, { pushToken }, { pushToken: null });
      // Saving the partner's working copy would otherwise write the token back.
      const previousOwner = update?.members.find((member) => member.pushToken === pushToken);
      if (previousOwner) previousOwner.pushToken = null;
    }

    editProfile(user, changes, context.now);
    if (isNewTimezone && update) updateWeekBounds(update, user);
    if (isNewTimezone || quietHours !== undefined)
      await reevaluateHeldNotices(manager, user.id, context.now);
    return toUserView(user, context.now);
  });

/** Leaves the couple, then erases the user. Foreign keys cascade to every record that they wrote. */
export const deleteAccount = async (context: UserContext) => {
  if (context.viewer.coupleId !== null) await leaveCouple(context);

  await context.database.transaction(async (manager) => {
    const { id: userId, email } = await lockUnpairedUser(manager, context.viewer.id);
    const appleAccounts = await manager.findBy(AppleAccountEntity, { userId });
    const revocations = appleAccounts.map(({ encryptedRefreshToken }) =>
      createJob("revokeAppleToken", { encryptedRefreshToken }),
    );
    await queueJobs(manager, revocations);
    await deleteMedia(manager, { uploaderId: userId });
    if (email !== null) await manager.delete(SignInChallengeEntity, { email });
    await manager.delete(UserEntity, userId);
    await endEventStreams(manager, userId);
  });
};
