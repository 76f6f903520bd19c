import type { Hue } from "@bothways/core/contract/users";
import { Canvas, Group, Path, Rect, RoundedRect } from "@shopify/react-native-skia";
import { StyleSheet } from "react-native";
import {
  Extrapolation,
  interpolate,
  type SharedValue,
  useDerivedValue,
} from "react-native-reanimated";

import { useColor } from "@/lib/styles";

import { type ConfettiPiece, createConfettiPieces } from "../ui/confettiPieces";

const LID_OFF_PROGRESS = 0.3;
const PIECES = createConfettiPieces(36);
const BOW_PATH =
  "M0 -76C-14 -122 -66 -116 -50 -88C-42 -76 -18 -76 0 -76C14 -122 66 -116 50 -88C42 -76 18 -76 0 -76Z";

type Progress = SharedValue<number>;
type Scene = { progress: Progress; center: { x: number; y: number }; confettiHeight: number };

const mapProgress = (progress: Progress, inputRange: number[], outputRange: number[]) => {
  "worklet";
  return interpolate(progress.get(), inputRange, outputRange, Extrapolation.CLAMP);
};

/** The box shakes, its lid flies off, and the rest drops away. It is drawn around the origin. */
const GiftBox = ({
  progress,
  color,
  ribbonColor,
}: {
  progress: Progress;
  color: string;
  ribbonColor: string;
}) => {
  const shake = useDerivedValue(() => [
    {
      rotate: mapProgress(
        progress,
        [0, 0.05, 0.11, 0.17, 0.23, LID_OFF_PROGRESS],
        [0, -0.07, 0.09, -0.11, 0.11, 0],
      ),
    },
    { scale: mapProgress(progress, [0, LID_OFF_PROGRESS, 0.4], [1, 1.12, 1]) },
  ]);
  const lidTransform = useDerivedValue(() => {
    const lift = mapProgress(progress, [LID_OFF_PROGRESS, 0.4, 0.62], [0, 0.6, 1]);
    return [{ translateX: lift * 90 }, { translateY: lift * -190 }, { rotate: lift * 0.7 }];
  });
  const bodyTransform = useDerivedValue(() => [
    { translateY: mapProgress(progress, [0.42, 0.62], [0, 70]) },
  ]);
  const opacity = useDerivedValue(() => mapProgress(progress, [0.46, 0.62], [1, 0]));

  return (
    <Group transform={shake} opacity={opacity}>
      <Group transform={bodyTransform}>
        <RoundedRect x={-76} y={-32} width={152} height={120} r={4} color={color} />
        <Rect x={-5} y={-32} width={10} height={120} color={ribbonColor} />
      </Group>
      <Group transform={lidTransform}>
        <Path
          path={BOW_PATH}
          style="stroke"
          strokeWidth={9}
          strokeJoin="round"
          color={ribbonColor}
        />
        <RoundedRect x={-88} y={-76} width={176} height={40} r={4} color={color} />
        <Rect x={-5} y={-76} width={10} height={40} color={ribbonColor} />
      </Group>
    </Group>
  );
};

/** Flies from the box, at the origin, to its resting position in the band at the top of the screen. */
const FlyingPiece = ({
  piece,
  color,
  progress,
  center,
  confettiHeight,
}: Scene & { piece: ConfettiPiece; color: string }) => {
  const transform = useDerivedValue(() => {
    const flight = 1 - mapProgress(progress, [LID_OFF_PROGRESS + piece.y * 0.12, 1], [1, 0]) ** 3;
    return [
      { translateX: (piece.x - 0.5) * (center.x * 2 - 24) * flight },
      { translateY: (8 + piece.y * (confettiHeight - 24) - center.y) * flight },
      { rotate: piece.rotationRadians * flight },
      { scale: Math.min(flight * 4, 1) },
    ];
  });
  return (
    <Group transform={transform}>
      <RoundedRect x={-4} y={-4} width={8} height={8} r={1.5} color={color} />
    </Group>
  );
};

export const Unwrapping = ({ hue, ...scene }: Scene & { hue: Hue }) => {
  const { progress, center } = scene;
  const colors = { first: useColor("first"), second: useColor("second") };
  const ribbonColor = useColor("foreground");
  return (
    <Canvas style={StyleSheet.absoluteFill}>
      <Group transform={[{ translateX: center.x }, { translateY: center.y }]}>
        {PIECES.map((piece) => (
          <FlyingPiece key={piece.id} piece={piece} {...scene} color={colors[piece.hue]} />
        ))}
        <GiftBox progress={progress} color={colors[hue]} ribbonColor={ribbonColor} />
      </Group>
    </Canvas>
  );
};
