import { randomUUID } from "node:crypto";

import type { UserRecord } from "@bothways/core/records";
import { createUserRecord } from "@bothways/core/rules/profile";
import { UserEntity } from "@bothways/db/entities/accounts";
import type { EntityManager } from "typeorm";

/** Returns the user with the verified `email`, or a new user if there is none or `email` is null. */
export const findOrCreateUser = async (
  manager: EntityManager,
  fields: Pick<UserRecord, "email" | "displayName" | "createdAt">,
) => {
  const existingUser =
    fields.email === null ? null : await manager.findOneBy(UserEntity, { email: fields.email });
  if (existingUser) return existingUser;

  const user = createUserRecord({ id: randomUUID(), ...fields });
  await manager.insert(UserEntity, user);
  return user;
};
