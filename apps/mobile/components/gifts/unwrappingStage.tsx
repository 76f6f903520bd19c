import type { Hue } from "@bothways/core/contract/users";
import { lazy, Suspense, useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { View } from "react-native";
import { Easing, useSharedValue, withSequence, withTiming } from "react-native-reanimated";
import type { SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { playCelebrationHaptic } from "@/lib/haptics";
import { loadSkia } from "@/lib/platform/skia";

import { CONTENT_SHOWN_PROGRESS, UNWRAP_DURATION_MS } from "./unwrappingTimeline";

const STAGE_HEIGHT = 680;

const Unwrapping = lazy(async () => {
  await loadSkia();
  return { default: (await import("./unwrapping")).Unwrapping };
});

/** Runs the unwrapping. With reduced motion, Reanimated finishes each step at once. */
export const useUnwrapping = (startsOpen: boolean) => {
  const [phase, setPhase] = useState<"wrapped" | "unwrapping" | "open">(
    startsOpen ? "open" : "wrapped",
  );
  const progress = useSharedValue(startsOpen ? 1 : 0);

  const unwrap = () => {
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
  return { phase, progress, unwrap };
};

/** The box and confetti, behind the screen's content. If they cannot be drawn, the gift still opens. */
export const UnwrappingStage = ({ progress, hue }: { progress: SharedValue<number>; hue: Hue }) => {
  const [size, setSize] = useState<{ width: number; height: number }>();
  return (
    <View
      aria-hidden
      pointerEvents="none"
      className="absolute inset-0"
      style={{ maxHeight: STAGE_HEIGHT }}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
    >
      <ErrorBoundary fallback={null}>
        <Suspense>{size && <Unwrapping progress={progress} size={size} hue={hue} />}</Suspense>
      </ErrorBoundary>
    </View>
  );
};
