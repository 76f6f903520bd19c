import type { SignInResult } from "@bothways/core/contract/auth";
import type { RouteRequest } from "@bothways/core/contract/routes";

import { type AppleConfig, authorizeWithApple } from "@/lib/appleAuthorization";

import { useServices } from "../contexts";

export const useSignIn = () => {
  const { publicApi, session, signInProgress } = useServices();

  const startSession = async ({ token, user }: SignInResult) => {
    await session.signIn({ token, userId: user.id });
    await signInProgress.update({ email: null });
  };

  return {
    requestEmail: async (email: string) => {
      await publicApi.request("requestSignInEmail", { body: { email } });
      await signInProgress.update({ email });
    },
    verifyEmail: async (body: RouteRequest<"verifySignIn">["body"]) =>
      startSession(await publicApi.request("verifySignIn", { body })),
    signInWithApple: async (config: AppleConfig) => {
      const { nonce, nonceHash } = await publicApi.request("createAppleNonce", {});
      const authorization = await authorizeWithApple(config, nonceHash);
      if (authorization)
        await startSession(
          await publicApi.request("signInWithApple", { body: { ...authorization, nonce } }),
        );
    },
  };
};
