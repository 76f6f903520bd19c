import { APP_PATHS, APP_URL_PREFIX } from "@bothways/core/appLinks";

import { getBearerToken, getClientIp } from "../http/access";
import type { RouteHandlers } from "../http/handlers";
import { createAppleNonce, signInWithApple } from "./appleSignIn";
import { requestSignInEmail, verifySignInCode, verifySignInLink } from "./emailSignIn";
import { signOut } from "./sessions";

export const authHandlers = {
  requestSignInEmail: (context, { body, request }) =>
    requestSignInEmail(context, { email: body.email, ip: getClientIp(request) }),
  verifySignIn: (context, { body }) =>
    "token" in body ? verifySignInLink(context, body.token) : verifySignInCode(context, body),
  createAppleNonce: (context, { request }) => createAppleNonce(context, getClientIp(request)),
  receiveAppleCallback: (_context, { body, response }) => {
    response.location(`${APP_URL_PREFIX}${APP_PATHS.appleSignIn}?${new URLSearchParams(body)}`);
  },
  signInWithApple: (context, { body }) => signInWithApple(context, body),
  signOut: (context, { request }) => signOut(context, getBearerToken(request)),
} satisfies Partial<RouteHandlers>;
