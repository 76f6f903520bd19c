import { Canvas, drawAsImage, Fill, Group, Path } from "@shopify/react-native-skia";
import { type PropsWithChildren, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { type DerivedValue, useDerivedValue, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { type Brush, buildSmoothPath, DRAWING_SIZE, type Point, type Stroke } from "./strokes";

const StrokePath = ({ path, color, width }: Brush & { path: string | DerivedValue<string> }) => (
  <Path
    path={path}
    color={color}
    style="stroke"
    strokeWidth={width}
    strokeCap="round"
    strokeJoin="round"
  />
);

type Drawing = { strokes: Stroke[]; paperColor: string };

const FinishedStrokes = ({ strokes, paperColor }: Drawing) => (
  <Group>
    <Fill color={paperColor} />
    {strokes.map((stroke, index) => (
      <StrokePath key={index} {...stroke} />
    ))}
  </Group>
);

export const encodeDrawingAsPng = async (drawing: Drawing) => {
  const image = await drawAsImage(<FinishedStrokes {...drawing} />, {
    width: DRAWING_SIZE,
    height: DRAWING_SIZE,
  });
  if (!image) throw new Error("drawAsImage returned no image");
  return image.encodeToBytes();
};

const Layer = ({ scale, children }: PropsWithChildren<{ scale: number }>) => (
  <Canvas style={StyleSheet.absoluteFill}>
    <Group transform={[{ scale }]}>{children}</Group>
  </Canvas>
);

type DrawingCanvasProps = Drawing & {
  size: number;
  brush: Brush;
  onStroke: (path: string) => void;
};

/** The stroke in progress has a layer of its own, on the UI thread, so its cost does not grow with the drawing. */
export const DrawingCanvas = ({
  size,
  brush,
  strokes,
  paperColor,
  onStroke,
}: DrawingCanvasProps) => {
  const scale = size / DRAWING_SIZE;
  const points = useSharedValue<Point[]>([]);
  const isDrawing = useSharedValue(false);
  const activePath = useDerivedValue(() => buildSmoothPath(points.get()));

  // A finished stroke stays on the top layer until the bottom layer has it, so it never blinks.
  useEffect(() => {
    if (!isDrawing.get()) points.set([]);
  }, [isDrawing, points, strokes]);

  const pan = Gesture.Pan()
    .minDistance(0)
    .maxPointers(1)
    .onBegin(({ x, y }) => {
      isDrawing.set(true);
      points.set([{ x: x / scale, y: y / scale }]);
    })
    .onUpdate(({ x, y }) => points.set([...points.get(), { x: x / scale, y: y / scale }]))
    .onFinalize(() => {
      isDrawing.set(false);
      scheduleOnRN(onStroke, buildSmoothPath(points.get()));
    });

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        role="img"
        aria-label="Drawing canvas"
        collapsable={false}
        className="overflow-hidden rounded-card border border-border bg-paper"
        style={{ width: size, height: size }}
      >
        <Layer scale={scale}>
          <FinishedStrokes strokes={strokes} paperColor={paperColor} />
        </Layer>
        <Layer scale={scale}>
          <StrokePath {...brush} path={activePath} />
        </Layer>
      </View>
    </GestureDetector>
  );
};
