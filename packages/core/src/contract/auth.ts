import { z } from "zod";

import { SIGN_IN_CODE_LENGTH } from "../limits";
import { normalizeCode, normalizeEmail } from "../text/normalize";
import { createOpaqueStringSchema } from "./fields";
import type { RouteTable } from "./route";
import { userSchema } from "./users";

const INVALID_EMAIL_MESSAGE = "Enter an e-mail address like you@example.com.";
const INVALID_CODE_MESSAGE = `Enter the ${SIGN_IN_CODE_LENGTH} digits from the e-mail.`;

export const emailSchema = z
  .string(INVALID_EMAIL_MESSAGE)
  .overwrite(normalizeEmail)
  .max(254, { error: INVALID_EMAIL_MESSAGE, abort: true })
  .regex(z.regexes.html5Email, { error: INVALID_EMAIL_MESSAGE, abort: true })
  .regex(/@.+\.[^.]{2,}$/, INVALID_EMAIL_MESSAGE);

export const signInCodeSchema = z
  .string(INVALID_CODE_MESSAGE)
  .overwrite(normalizeCode)
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), INVALID_CODE_MESSAGE);

const signInResultSchema = z.object({ token: z.string(), user: userSchema });
export type SignInResult = z.infer<typeof signInResultSchema>;

export const authRoutes = {
  requestSignInEmail: {
    summary: "Send a sign-in link and code",
    method: "post",
    path: "/auth/email",
    access: "public",
    body: z.object({ email: emailSchema }),
    status: 202,
  },
  verifySignIn: {
    summary: "Exchange a link's token, or an address and its code, for a session",
    method: "post",
    path: "/auth/verify",
    access: "public",
    body: z.union(
      [
        z.object({ token: createOpaqueStringSchema(200) }),
        z.object({ email: emailSchema, code: signInCodeSchema }),
      ],
      "Use the link or the code from the e-mail.",
    ),
    response: signInResultSchema,
  },
  createAppleNonce: {
    summary: "Create the single-use nonce of an Apple sign-in",
    method: "post",
    path: "/auth/apple/nonce",
    access: "public",
    /** `nonceHash` goes to Apple as the request's nonce; `nonce` comes back in `signInWithApple`. */
    response: z.object({ nonce: z.string(), nonceHash: z.string() }),
  },
  receiveAppleCallback: {
    summary: "Redirect Apple's form post to the app",
    method: "post",
    path: "/auth/apple/callback",
    access: "public",
    consumes: "application/x-www-form-urlencoded",
    body: z
      .object({
        state: z.string(),
        code: z.string(),
        id_token: z.string(),
        user: z.string(),
        error: z.string(),
      })
      .partial(),
    status: 303,
  },
  signInWithApple: {
    summary: "Exchange an Apple identity token for a session",
    method: "post",
    path: "/auth/apple",
    access: "public",
    body: z.object({
      identityToken: createOpaqueStringSchema(8000),
      nonce: createOpaqueStringSchema(200),
      authorizationCode: createOpaqueStringSchema(2000),
      displayName: z.string().max(1000).nullish(),
    }),
    response: signInResultSchema,
  },
  signOut: {
    summary: "End this session and clear the push token",
    method: "delete",
    path: "/auth/session",
    access: "signedIn",
    status: 204,
  },
} as const satisfies RouteTable;
