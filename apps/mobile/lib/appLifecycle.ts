import { addNetworkStateListener } from "expo-network";
import { AppState } from "react-native";

/**
 * Calls `start` now, and again each time the app returns to the foreground or the network changes.
 * The function that `start` returns is called before each restart and when the app is backgrounded.
 */
export const runWhileActive = (start: () => () => void) => {
  let stop: (() => void) | undefined = start();
  let previousNetworkKey: string | undefined;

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
    addNetworkStateListener(({ type, isInternetReachable }) => {
      // Android also emits for each change in signal strength or bandwidth, with an unchanged state.
      const networkKey = `${type} ${isInternetReachable}`;
      if (stop && networkKey !== previousNetworkKey) setRunning(true);
      previousNetworkKey = networkKey;
    }),
  ];

  return () => {
    for (const subscription of subscriptions) subscription.remove();
    setRunning(false);
  };
};
