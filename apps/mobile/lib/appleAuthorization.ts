import { APP_PATHS, APP_URL_PREFIX } from "@bothways/core/appLinks";
import type { ClientConfig } from "@bothways/core/contract/system";
import { AuthRequest } from "expo-auth-session";
import { z } from "zod";

import { UserFacingError } from "./errors";
import { parseJson } from "./stores/keyValueStorage";

export type AppleConfig = NonNullable<ClientConfig["appleSignIn"]>;

// Apple sends this JSON only with a user's first authorization.
const appleUserSchema = z.object({ name: z.object({ firstName: z.string() }) });

/** Runs Apple's sign-in page. Resolves to null if the user cancels. */
export const authorizeWithApple = async (config: AppleConfig, nonceHash: string) => {
  const request = new AuthRequest({
    clientId: config.clientId,
    redirectUri: `${APP_URL_PREFIX}${APP_PATHS.appleSignIn}`,
    responseType: "code id_token",
    scopes: ["name", "email"],
    usePKCE: false,
    extraParams: { response_mode: "form_post", nonce: nonceHash },
  });
  const discovery = { authorizationEndpoint: config.authorizationUrl };

  // Apple posts to the server over HTTPS, which redirects to the address that `request` waits for.
  const url = new URL(await request.makeAuthUrlAsync(discovery));
  url.searchParams.set("redirect_uri", config.redirectUri);
  // Apple requires spaces encoded as %20.
  const result = await request.promptAsync(discovery, { url: url.href.replaceAll("+", "%20") });

  if (!("params" in result) || result.params.error === "user_cancelled_authorize") return null;
  const { id_token: identityToken, code: authorizationCode, user = null } = result.params;
  if (result.type !== "success" || !identityToken || !authorizationCode) {
    throw new UserFacingError("Apple didn't finish signing you in. Please try again.");
  }
  return {
    identityToken,
    authorizationCode,
    displayName: parseJson(appleUserSchema, user)?.name.firstName,
  };
};
