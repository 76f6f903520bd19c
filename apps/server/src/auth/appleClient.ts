import { emailSchema } from "@bothways/core/contract/auth";
import { ApiError } from "@bothways/core/errors";
import { createRemoteJWKSet, errors, importPKCS8, jwtVerify, SignJWT } from "jose";
import { z } from "zod";

const APPLE_ISSUER = "https://appleid.apple.com";
const REQUEST_TIMEOUT_MS = 8000;

export type AppleSettings = {
  /** The Services ID. */
  clientId: string;
  teamId: string;
  keyId: string;
  /** The PKCS #8 PEM text of the Sign in with Apple key. */
  privateKey: string;
  issuer?: string;
};

const identityClaimsSchema = z.object({
  sub: z.string().min(1),
  nonce: z.string().optional(),
  email: emailSchema.optional().catch(undefined),
  // Apple sends a boolean, or the string "true" or "false".
  email_verified: z.union([z.boolean(), z.stringbool()]).catch(false),
});

const tokenResponseSchema = z.object({ refresh_token: z.string(), id_token: z.string() });

// Apple also answers 400 to `invalid_client` and the like, which are faults in this server's settings.
const invalidGrantSchema = z.object({ error: z.literal("invalid_grant") });

// jose throws its base class when the key set cannot be fetched, and a subclass when the token is at fault.
const isTokenFault = (error: unknown) =>
  error instanceof z.ZodError ||
  (error instanceof errors.JOSEError &&
    error.code !== errors.JOSEError.code &&
    !(error instanceof errors.JWKSTimeout || error instanceof errors.JWKSInvalid));

const throwAppleUnavailable = (cause: unknown): never => {
  throw new ApiError("appleUnavailable", { cause });
};

/** A client of Apple's Sign in with Apple REST API. It rejects at once if `privateKey` cannot be read. */
export const createAppleClient = async ({
  clientId,
  teamId,
  keyId,
  privateKey,
  issuer = APPLE_ISSUER,
}: AppleSettings) => {
  const signingKey = await importPKCS8(privateKey, "ES256");
  const publicKeys = createRemoteJWKSet(new URL(`${issuer}/auth/keys`));

  const postForm = async (path: string, fields: Record<string, string>) => {
    const clientSecret = await new SignJWT({ iss: teamId, sub: clientId, aud: issuer })
      .setProtectedHeader({ alg: "ES256", kid: keyId })
      .setIssuedAt()
      .setExpirationTime("5m")
      .sign(signingKey);
    const response = await fetch(`${issuer}${path}`, {
      method: "POST",
      body: new URLSearchParams({ client_id: clientId, client_secret: clientSecret, ...fields }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    }).catch(throwAppleUnavailable);
    // A successful revocation has no body, and a gateway's error page is not JSON.
    const body: unknown = await response.json().catch(() => null);
    if (response.ok) return body;
    const isInvalidGrant = invalidGrantSchema.safeParse(body).success;
    throw new ApiError(isInvalidGrant ? "appleTokenInvalid" : "appleUnavailable");
  };

  const verifyIdentityToken = async (identityToken: string) => {
    try {
      const options = {
        issuer,
        audience: clientId,
        algorithms: ["RS256"],
        requiredClaims: ["exp"],
      };
      const { payload } = await jwtVerify(identityToken, publicKeys, options);
      const { sub, nonce, email, email_verified } = identityClaimsSchema.parse(payload);
      return { subject: sub, nonce, verifiedEmail: email_verified && email ? email : null };
    } catch (cause) {
      throw new ApiError(isTokenFault(cause) ? "appleTokenInvalid" : "appleUnavailable", { cause });
    }
  };

  return {
    clientId,
    authorizationUrl: `${issuer}/auth/authorize`,
    verifyIdentityToken,
    exchangeCode: async ({ code, redirectUri }: { code: string; redirectUri: string }) => {
      const body = await postForm("/auth/token", {
        grant_type: "authorization_code",
        code,
        redirect_uri: redirectUri,
      });
      const tokens = await tokenResponseSchema.parseAsync(body).catch(throwAppleUnavailable);
      const { subject } = await verifyIdentityToken(tokens.id_token);
      return { subject, refreshToken: tokens.refresh_token };
    },
    revokeRefreshToken: async (refreshToken: string) => {
      await postForm("/auth/revoke", { token: refreshToken, token_type_hint: "refresh_token" });
    },
  };
};

export type AppleClient = Awaited<ReturnType<typeof createAppleClient>>;
