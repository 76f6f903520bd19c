import { useEffect } from "react";

import { useAccount } from "../contexts";

/**
 * Records that the first goal and gift are being set up, so that the partner's actions cannot replace
 * the screen meanwhile. Returns the function that ends the first run.
 */
export const useFirstRunStep = (isFirstRun: boolean) => {
  const { onboarding } = useAccount();
  useEffect(() => {
    if (isFirstRun) void onboarding.update({ firstGoal: "started" });
  }, [isFirstRun, onboarding]);
  return () => void onboarding.update({ firstGoal: "finished" });
};
