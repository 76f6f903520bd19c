import { type RouteBody, routes } from "@bothways/core/contract/routes";
import { displayNameSchema } from "@bothways/core/contract/users";
import { ApiError } from "@bothways/core/errors";
import { SIGN_IN_LIFETIME_MINUTES } from "@bothways/core/limits";
import { AppleAccountEntity, AppleNonceEntity, UserEntity } from "@bothways/db/entities/accounts";
import { addMinutes } from "date-fns/addMinutes";
import { compactDecrypt, CompactEncrypt } from "jose";
import { MoreThan } from "typeorm";

import type { ServerContext } from "../context";
import { createToken, hashToken, signParts } from "../lib/secrets";
import { findOrCreateUser } from "../users/findOrCreateUser";
import { createSession } from "./sessions";

export const getAppleRedirectUri = ({ settings }: ServerContext) =>
  `${settings.publicUrl}${routes.receiveAppleCallback.path}`;

const requireAppleClient = ({ appleClient }: ServerContext) => {
  if (!appleClient) throw new ApiError("appleUnavailable");
  return appleClient;
};

const deriveEncryptionKey = ({ settings }: ServerContext) =>
  Buffer.from(signParts(settings.secretKey, ["appleRefreshToken"]), "base64url");

const encryptRefreshToken = (context: ServerContext, refreshToken: string) =>
  new CompactEncrypt(Buffer.from(refreshToken))
    .setProtectedHeader({ alg: "dir", enc: "A256GCM" })
    .encrypt(deriveEncryptionKey(context));

export const revokeAppleToken = async (context: ServerContext, encryptedRefreshToken: string) => {
  const { plaintext } = await compactDecrypt(encryptedRefreshToken, deriveEncryptionKey(context));
  await requireAppleClient(context).revokeRefreshToken(Buffer.from(plaintext).toString());
};

/**
 * Apple is given `nonceHash`, and only the app that asked knows `nonce`. An identity token intercepted
 * on its way back through the app's URL scheme is therefore useless alone.
 */
export const createAppleNonce = async (context: ServerContext, ip: string) => {
  requireAppleClient(context);
  await context.rateLimits.signInsPerIp.consume(ip);
  const nonce = createToken();
  const nonceHash = hashToken(nonce);
  const expiresAt = addMinutes(context.clock.now(), SIGN_IN_LIFETIME_MINUTES);
  await context.database.manager.insert(AppleNonceEntity, { nonceHash, expiresAt });
  return { nonce, nonceHash };
};

const consumeNonce = async ({ clock, database }: ServerContext, nonce: string) => {
  const where = { nonceHash: hashToken(nonce), expiresAt: MoreThan(clock.now()) };
  const { affected } = await database.manager.delete(AppleNonceEntity, where);
  if (affected !== 1) throw new ApiError("appleTokenInvalid");
};

export const signInWithApple = async (
  context: ServerContext,
  input: RouteBody<"signInWithApple">,
) => {
  const appleClient = requireAppleClient(context);
  const { subject, nonce, verifiedEmail } = await appleClient.verifyIdentityToken(
    input.identityToken,
  );
  if (nonce !== hashToken(input.nonce)) throw new ApiError("appleTokenInvalid");
  await consumeNonce(context, input.nonce);

  const grant = await appleClient.exchangeCode({
    code: input.authorizationCode,
    redirectUri: getAppleRedirectUri(context),
  });
  if (grant.subject !== subject) throw new ApiError("appleTokenInvalid");
  const encryptedRefreshToken = await encryptRefreshToken(context, grant.refreshToken);

  return context.database.transaction(async (manager) => {
    const now = context.clock.now();
    const account = await manager.findOneBy(AppleAccountEntity, { subject });
    // Apple's name is unsigned and has no length limit. If it does not fit, the app asks for one.
    const displayName = displayNameSchema.safeParse(input.displayName).data ?? null;
    const user = account
      ? await manager.findOneByOrFail(UserEntity, { id: account.userId })
      : await findOrCreateUser(manager, { email: verifiedEmail, displayName, createdAt: now });
    await manager.upsert(AppleAccountEntity, { subject, userId: user.id, encryptedRefreshToken }, [
      "subject",
    ]);
    return createSession(manager, user, now);
  });
};
