import { useQuery } from "@tanstack/react-query";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";

import { QueryFallback } from "@/components/error/queryFallback";
import { ScreenFrame } from "@/components/ui/screen";
import { loadAccount } from "@/data/account";
import { ServicesContext } from "@/data/contexts";
import { type AppDependencies, loadServices, type Services } from "@/data/services";
import { runWhileActive } from "@/lib/appLifecycle";
import { subscribeToUrls } from "@/lib/platform/incomingUrls";
import { useStore } from "@/lib/stores/useStore";

import { ThemedNavigationContainer } from "./container";
import { receiveLink } from "./links";
import { SignedInApp } from "./signedInApp";
import { SignedOutStack } from "./signedOutStack";

const STORAGE_RETRY_COUNT = 3;
const STORAGE_RETRY_DELAY_MS = 250;

type StorageLoaderProps<Value> = {
  id: string;
  load: () => Promise<Value>;
  children: (value: Value) => ReactNode;
};

/** Loads a value from the phone's storage, once for each `id`. A failed read is retried and deletes nothing. */
const StorageLoader = <Value,>({ id, load, children }: StorageLoaderProps<Value>) => {
  const { data, error, refetch } = useQuery({
    queryKey: ["storage", id],
    queryFn: load,
    staleTime: Infinity,
    gcTime: 0,
    retry: STORAGE_RETRY_COUNT,
    retryDelay: STORAGE_RETRY_DELAY_MS,
  });

  useEffect(() => {
    if (data || error) hideSplashScreen();
  }, [data, error]);

  if (data) return children(data);
  return <ScreenFrame>{error && <QueryFallback error={error} refetch={refetch} />}</ScreenFrame>;
};

const SessionSwitch = ({ services }: { services: Services }) => {
  const { clock, session } = services;
  const credentials = useStore(session);

  useEffect(() => subscribeToUrls((url) => receiveLink(services, url)), [services]);
  useEffect(
    () =>
      runWhileActive(() => {
        clock.startTicking();
        void session.retryRevocation();
        return clock.stopTicking;
      }),
    [clock, session],
  );

  return (
    <ServicesContext value={services}>
      {credentials ? (
        <StorageLoader
          key={credentials.token}
          id={credentials.token}
          load={() => loadAccount(services, credentials)}
        >
          {(account) => <SignedInApp account={account} />}
        </StorageLoader>
      ) : (
        <ThemedNavigationContainer>
          <SignedOutStack />
        </ThemedNavigationContainer>
      )}
    </ServicesContext>
  );
};

export const Root = ({ dependencies }: { dependencies: AppDependencies }) => (
  <StorageLoader id="services" load={() => loadServices(dependencies)}>
    {(services) => <SessionSwitch services={services} />}
  </StorageLoader>
);
