import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect } from "react";

import { QueryFallback } from "@/components/error/queryFallback";
import { useSignOut } from "@/components/settings/useSignOut";
import { Button } from "@/components/ui/button";
import { ScreenFrame } from "@/components/ui/screen";
import type { Account } from "@/data/account";
import { connectAccount } from "@/data/connection";
import { AccountContext } from "@/data/contexts";
import { HomeProvider } from "@/data/homeProvider";
import { useOverlaidHome } from "@/data/hooks/home";

import { ThemedNavigationContainer } from "./container";
import { SignedInStack } from "./signedInStack";

const HomeLoader = () => {
  const { home, error, refetch } = useOverlaidHome();
  const confirmSignOut = useSignOut();

  if (!home) {
    return (
      <ScreenFrame>
        <QueryFallback error={error} refetch={refetch} className="px-4 pt-20" />
        {error && (
          <Button variant="ghost" label="Sign out" onPress={confirmSignOut} className="m-4" />
        )}
      </ScreenFrame>
    );
  }

  return (
    <HomeProvider home={home}>
      <ThemedNavigationContainer>
        <SignedInStack />
      </ThemedNavigationContainer>
    </HomeProvider>
  );
};

export const SignedInApp = ({ account }: { account: Account }) => {
  useEffect(() => connectAccount(account), [account]);
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.cache.queryClient}>
        <HomeLoader />
      </QueryClientProvider>
    </AccountContext>
  );
};
