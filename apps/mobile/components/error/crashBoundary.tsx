import { type PropsWithChildren, useContext } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";

import { CrashReporterContext } from "@/lib/crashReports";

import { Button } from "../ui/button";
import { EmptyState } from "../ui/emptyState";
import { ScreenFrame } from "../ui/screen";

type CrashBoundaryProps = PropsWithChildren<{ label: string; onBack?: () => void }>;

/** Contains a rendering error, and reports it under `label`. */
export const CrashBoundary = ({ label, onBack, children }: CrashBoundaryProps) => {
  const reportCrash = useContext(CrashReporterContext);
  const renderFallback = ({ resetErrorBoundary }: FallbackProps) => (
    <ScreenFrame>
      <EmptyState message="Something went wrong here. Nothing you saved is lost.">
        <Button label="Try again" onPress={() => resetErrorBoundary()} />
        {onBack && <Button variant="ghost" label="Go back" onPress={onBack} />}
      </EmptyState>
    </ScreenFrame>
  );
  return (
    <ErrorBoundary fallbackRender={renderFallback} onError={(error) => reportCrash?.(error, label)}>
      {children}
    </ErrorBoundary>
  );
};
