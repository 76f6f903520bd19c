import type { Week } from "@bothways/core/contract/goals";
import { useEffect, useRef } from "react";
import { AccessibilityInfo, View } from "react-native";
import Animated, {
  Easing,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";

import { playCelebrationHaptic } from "@/lib/haptics";
import { HUE_BACKGROUNDS } from "@/lib/styles";

import { type ConfettiPiece, createConfettiPieces } from "../ui/confettiPieces";

const PIECES = createConfettiPieces(18);
const BURST_DURATION_MS = 1100;

const BurstPiece = ({
  piece,
  progress,
}: {
  piece: ConfettiPiece;
  progress: SharedValue<number>;
}) => {
  const style = useAnimatedStyle(() => ({
    position: "absolute",
    opacity: interpolate(progress.get(), [0, 0.05, 0.8, 1], [0, 1, 1, 0]),
    transform: [
      { translateX: (piece.x - 0.85) * 240 * progress.get() },
      { translateY: (piece.y - 0.4) * 140 * progress.get() },
      { rotate: `${piece.rotationRadians * progress.get()}rad` },
    ],
  }));
  return (
    <Animated.View style={style}>
      <View className={`size-2 rounded-cell ${HUE_BACKGROUNDS[piece.hue]}`} />
    </Animated.View>
  );
};

/** Announces each new check-in, and bursts from the count when it meets the week. Reduced motion skips the burst. */
export const WeekCelebration = ({ week: { count, target, status } }: { week: Week }) => {
  const progress = useSharedValue(0);
  const previousRef = useRef({ count, status });

  useEffect(() => {
    const previous = previousRef.current;
    previousRef.current = { count, status };
    if (count <= previous.count) return;

    AccessibilityInfo.announceForAccessibility(`${count} of ${target} this week`);
    if (status !== "met" || previous.status === "met") return;
    playCelebrationHaptic();
    progress.set(
      withSequence(
        withTiming(0, { duration: 0 }),
        withTiming(1, { duration: BURST_DURATION_MS, easing: Easing.out(Easing.cubic) }),
      ),
    );
  }, [count, progress, status, target]);

  return (
    <View aria-hidden pointerEvents="none" className="absolute top-9 right-10 z-10">
      {status === "met" &&
        PIECES.map((piece) => <BurstPiece key={piece.id} piece={piece} progress={progress} />)}
    </View>
  );
};
