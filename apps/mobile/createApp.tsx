import "./global.css";
import { QueryClientProvider } from "@tanstack/react-query";
import { preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { CrashBoundary } from "@/components/error/crashBoundary";
import { ConfirmationHost } from "@/components/ui/confirmation";
import { ToastHost } from "@/components/ui/toast";
import { createQueryClient } from "@/data/cache/cache";
import type { AppDependencies } from "@/data/services";
import { type CrashReporter, CrashReporterContext } from "@/lib/crashReports";
import { Root } from "@/navigation/root";

/** Returns the root component. An entry point hands in the store and the push service, if it has them. */
export const createApp = ({
  reportCrash,
  ...dependencies
}: AppDependencies & { reportCrash?: CrashReporter }) => {
  void preventAutoHideAsync();

  // Serves start-up and sign-in. Each signed-in user has a client of their own.
  const queryClient = createQueryClient();

  const App = () => (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <StatusBar style="auto" />
            <CrashReporterContext value={reportCrash}>
              <CrashBoundary label="Root">
                <Root dependencies={dependencies} />
              </CrashBoundary>
            </CrashReporterContext>
            <ConfirmationHost />
            <ToastHost />
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
  return App;
};
