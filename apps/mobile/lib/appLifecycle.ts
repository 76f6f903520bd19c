import { addNetworkStateListener } from "expo-network";
import { AppState } from "react-native";

/**
 * Calls `start` now, and again each time the app returns to the foreground or the network changes.
 * The function that `start` returns is called before each restart and when the app is backgrounded.
 */
export const runWhileActive = (start: () => () => void) => {
  let stop: (() => void) | undefined = start();

  const setRunning = (shouldRun: boolean) => {
    stop?.();
    stop = shouldRun ? start() : undefined;
  };

  const subscriptions = [
    AppState.addEventListener("change", (state) => {
      // iOS is "inactive" behind a system prompt, which is no reason to stop or to restart.
      if (state === "background") setRunning(false);
      else if (state === "active" && !stop) setRunning(true);
    }),
    addNetworkStateListener(() => {
      if (stop) setRunning(true);
    }),
  ];

  return () => {
    for (const subscription of subscriptions) subscription.remove();
    setRunning(false);
  };
};
