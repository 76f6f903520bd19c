import type { RouteBody } from "@bothways/core/contract/routes";
import { ApiError } from "@bothways/core/errors";
import { finishLiveSession, startLiveSession } from "@bothways/core/rules/liveSessions";
import { toLiveSessionView } from "@bothways/core/views/liveSessions";
import { LiveSessionEntity } from "@bothways/db/entities/activity";

import type { UserContext } from "../context";
import { runCoupleTransaction } from "../couples/transaction";
import { requireOwnGoal } from "../goals/service";

export const createLiveSession = (
  context: UserContext,
  { id, goalId }: RouteBody<"startLiveSession">,
) =>
  runCoupleTransaction(context, async (transaction) => {
    // While another session is live nothing is inserted, so the primary key cannot reject a reused `id`.
    if (await transaction.manager.existsBy(LiveSessionEntity, { id }))
      throw new ApiError("notFound");
    const goal = await requireOwnGoal(transaction, goalId);
    return toLiveSessionView(startLiveSession(transaction.update, transaction.user, { id, goal }));
  });

export const endLiveSession = (context: UserContext, id: string) =>
  runCoupleTransaction(context, async ({ manager, update, user }) => {
    const session =
      update.liveSessions.find((liveSession) => liveSession.id === id) ??
      (await manager.findOneBy(LiveSessionEntity, { id }));
    if (session?.userId !== user.id) throw new ApiError("notFound");
    finishLiveSession(session);
    return toLiveSessionView(session);
  });

export const findStoredLiveSession = async ({ database }: UserContext, id: string) => {
  const session = await database.manager.findOneBy(LiveSessionEntity, { id });
  return session && { authorId: session.userId, view: toLiveSessionView(session) };
};
