import { randomInt } from "node:crypto";

import { routes } from "@bothways/core/contract/routes";
import { ApiError } from "@bothways/core/errors";
import { SIGN_IN_CODE_LENGTH, SIGN_IN_LIFETIME_MINUTES } from "@bothways/core/limits";
import { SignInChallengeEntity } from "@bothways/db/entities/accounts";
import { addMinutes } from "date-fns/addMinutes";
import { type EntityManager, MoreThan } from "typeorm";

import type { ServerContext } from "../context";
import { createToken, hashToken, isSameSecret, signParts } from "../lib/secrets";
import { findOrCreateUser } from "../users/findOrCreateUser";
import { createSession } from "./sessions";
import { buildSignInMail } from "./signInMail";

const MAX_FAILED_ATTEMPTS_PER_MAIL = 5;

type EmailCode = { email: string; code: string };

// Keyed, because a plain hash of six digits can be reversed by trying them all.
const hashCode = ({ settings }: ServerContext, { email, code }: EmailCode) =>
  signParts(settings.secretKey, ["signInCode", email, code]);

export const requestSignInEmail = async (
  context: ServerContext,
  { email, ip }: { email: string; ip: string },
) => {
  const { clock, database, mailer, rateLimits, settings } = context;
  await rateLimits.signInsPerIp.consume(ip);
  await rateLimits.signInMailsPerAddress.consume(email);

  const token = createToken();
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, "0");
  await database.manager.insert(SignInChallengeEntity, {
    tokenHash: hashToken(token),
    email,
    codeHash: hashCode(context, { email, code }),
    failedAttemptCount: 0,
    expiresAt: addMinutes(clock.now(), SIGN_IN_LIFETIME_MINUTES),
  });

  const link = `${settings.publicUrl}${routes.showSignInPage.path}?token=${token}`;
  try {
    await mailer.sendMail(buildSignInMail({ email, link, code }));
  } catch (cause) {
    await rateLimits.signInMailsPerAddress.refund(email);
    throw new ApiError("mailUnavailable", { cause });
  }
};

const lockOpenChallenges = (
  manager: EntityManager,
  where: { email: string } | { tokenHash: string },
  now: Date,
) =>
  manager.find(SignInChallengeEntity, {
    where: { ...where, expiresAt: MoreThan(now) },
    order: { tokenHash: "ASC" },
    lock: { mode: "pessimistic_write" },
  });

const redeemChallenge = async (
  manager: EntityManager,
  { tokenHash, email }: { tokenHash: string; email: string },
  now: Date,
) => {
  await manager.delete(SignInChallengeEntity, { tokenHash });
  const user = await findOrCreateUser(manager, { email, displayName: null, createdAt: now });
  return createSession(manager, user, now);
};

export const verifySignInLink = ({ clock, database }: ServerContext, token: string) =>
  database.transaction(async (manager) => {
    const now = clock.now();
    const [challenge] = await lockOpenChallenges(manager, { tokenHash: hashToken(token) }, now);
    if (!challenge) throw new ApiError("signInLinkInvalid");
    return redeemChallenge(manager, challenge, now);
  });

/** Resolves to null for a wrong code, so that the transaction commits the failed attempt. */
const redeemCode = (context: ServerContext, { email, code }: EmailCode) =>
  context.database.transaction(async (manager) => {
    const now = context.clock.now();
    const challenges = await lockOpenChallenges(manager, { email }, now);
    const usableChallenges = challenges.filter(
      (challenge) => challenge.failedAttemptCount < MAX_FAILED_ATTEMPTS_PER_MAIL,
    );
    if (challenges.length > 0 && usableChallenges.length === 0) {
      const message = `That's ${MAX_FAILED_ATTEMPTS_PER_MAIL} wrong codes. Use the link in the e-mail, or ask for a new one.`;
      throw new ApiError("signInCodeInvalid", { message });
    }

    const codeHash = hashCode(context, { email, code });
    const match = usableChallenges.find((challenge) => isSameSecret(codeHash, challenge.codeHash));
    if (match) return redeemChallenge(manager, match, now);
    await manager.increment(SignInChallengeEntity, { email }, "failedAttemptCount", 1);
    return null;
  });

export const verifySignInCode = async (context: ServerContext, input: EmailCode) => {
  const { wrongSignInCodesPerAddress } = context.rateLimits;
  await wrongSignInCodesPerAddress.consume(input.email);
  const result = await redeemCode(context, input);
  if (!result) throw new ApiError("signInCodeInvalid");
  await wrongSignInCodesPerAddress.refund(input.email);
  return result;
};
