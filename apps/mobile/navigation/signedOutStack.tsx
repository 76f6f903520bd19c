import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/emptyState";
import { ScreenFrame } from "@/components/ui/screen";
import { useServices } from "@/data/contexts";
import { useSignIn } from "@/data/hooks/signIn";
import { getErrorMessage } from "@/lib/errors";
import { useStore } from "@/lib/stores/useStore";
import { CheckMailScreen } from "@/screens/checkMail";
import { WelcomeScreen } from "@/screens/welcome";

import { Stack } from "./routes";
import { renderScreenLayout } from "./screenLayout";

/** Exchanges the token of a sign-in link for a session. */
const useSignInLink = () => {
  const { signInLinkToken } = useServices();
  const token = useStore(signInLinkToken);
  const { mutate, isPending, error, reset } = useMutation({ mutationFn: useSignIn().verifyEmail });

  useEffect(() => {
    if (token === null) return;
    signInLinkToken.setState(null);
    mutate({ token });
  }, [mutate, signInLinkToken, token]);

  return { isPending, error, reset };
};

export const SignedOutStack = () => {
  const { email } = useStore(useServices().signInProgress);
  const link = useSignInLink();

  if (link.isPending || link.error) {
    return (
      <ScreenFrame>
        <EmptyState message={link.error ? getErrorMessage(link.error) : "Signing you in…"}>
          {link.error && <Button label="Back to sign-in" onPress={link.reset} />}
        </EmptyState>
      </ScreenFrame>
    );
  }

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
      {email === null ? (
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
      ) : (
        <Stack.Screen name="CheckMail" component={CheckMailScreen} />
      )}
    </Stack.Navigator>
  );
};
