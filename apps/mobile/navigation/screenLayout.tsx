import type { ReactElement } from "react";

import { CrashBoundary } from "@/components/error/crashBoundary";

type ScreenLayoutProps = {
  route: { name: string };
  navigation: { canGoBack: () => boolean; goBack: () => void };
  children: ReactElement;
};

/** Gives each screen an error boundary of its own, so a broken one leaves the rest of the app usable. */
export const renderScreenLayout = ({ route, navigation, children }: ScreenLayoutProps) => (
  <CrashBoundary
    label={route.name}
    onBack={navigation.canGoBack() ? () => navigation.goBack() : undefined}
  >
    {children}
  </CrashBoundary>
);
