import { ApiError } from "@bothways/core/errors";
import { UserEntity } from "@bothways/db/entities/accounts";
import { PurchaseEntity } from "@bothways/db/entities/couples";
import { type EntityManager, MoreThan } from "typeorm";

import type { ServerContext } from "../context";
import { runUserTransaction } from "../couples/transaction";
import { createUserContext } from "../userContext";
import { refreshMembership } from "./service";

const changePurchases = async (
  server: ServerContext,
  email: string,
  write: (manager: EntityManager, userId: string) => Promise<unknown>,
) => {
  const user = await server.database.manager.findOneBy(UserEntity, { email });
  if (!user) throw new ApiError("notFound", { message: "No account has that e-mail address." });

  const context = createUserContext(server, {
    id: user.id,
    coupleId: user.coupleId,
    partnerId: null,
  });
  await runUserTransaction(context, async ({ manager, update }) => {
    await write(manager, user.id);
    if (update) await refreshMembership(manager, update);
  });
};

/** Gives the account a membership until `expiresAt`, replacing any earlier grant. */
export const grantMembership = (
  server: ServerContext,
  { email, expiresAt }: { email: string; expiresAt: Date },
) =>
  changePurchases(server, email, (manager, userId) =>
    manager.upsert(PurchaseEntity, { id: `operator:${userId}`, userId, expiresAt }, ["id"]),
  );

/** Ends every membership that the account owns, granted or bought. Their partner's own is unaffected. */
export const endMembership = (server: ServerContext, email: string) => {
  const now = server.clock.now();
  return changePurchases(server, email, (manager, userId) =>
    manager.update(PurchaseEntity, { userId, expiresAt: MoreThan(now) }, { expiresAt: now }),
  );
};
