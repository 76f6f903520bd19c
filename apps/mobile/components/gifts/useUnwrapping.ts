import { useState } from "react";
import { Easing, useSharedValue, withSequence, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { playCelebrationHaptic } from "@/lib/haptics";

const UNWRAP_DURATION_MS = 1900;

// Progress runs from 0 to 1. By this point the box has gone.
const CONTENT_SHOWN_PROGRESS = 0.6;

/** Runs the unwrapping. With reduced motion, Reanimated finishes each step at once. */
export const useUnwrapping = (startsOpen: boolean) => {
  const [phase, setPhase] = useState<"wrapped" | "unwrapping" | "open">(
    startsOpen ? "open" : "wrapped",
  );
  const progress = useSharedValue(startsOpen ? 1 : 0);

  const unwrapGift = () => {
    setPhase("unwrapping");
    playCelebrationHaptic();
    const contentDelayMs = UNWRAP_DURATION_MS * CONTENT_SHOWN_PROGRESS;
    progress.set(
      withSequence(
        withTiming(
          CONTENT_SHOWN_PROGRESS,
          { duration: contentDelayMs, easing: Easing.linear },
          () => scheduleOnRN(setPhase, "open"),
        ),
        withTiming(1, { duration: UNWRAP_DURATION_MS - contentDelayMs, easing: Easing.linear }),
      ),
    );
  };
  return { phase, progress, unwrapGift };
};
