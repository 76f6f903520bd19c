import { useMutation } from "@tanstack/react-query";
import { type Dispatch, type SetStateAction, useState } from "react";
import { View } from "react-native";

import type { LocalImage } from "@/lib/localImage";
import { writeTemporaryPng } from "@/lib/platform/files";
import { useColor } from "@/lib/styles";

import { SubmitButton } from "../form/submitButton";
import { IconButton } from "../ui/button";
import { BRUSH_WIDTHS, type Ink, InkOptions, WidthOptions } from "./brushOptions";
import { DrawingCanvas, encodeDrawingAsPng } from "./canvas";
import type { Stroke } from "./strokes";

type DrawingEditorProps = {
  strokes: Stroke[];
  setStrokes: Dispatch<SetStateAction<Stroke[]>>;
  submitLabel: string;
  onSubmit: (image: LocalImage) => unknown;
};

export const DrawingEditor = ({
  strokes,
  setStrokes,
  submitLabel,
  onSubmit,
}: DrawingEditorProps) => {
  const [canvasSize, setCanvasSize] = useState(0);
  const [ink, setInk] = useState<Ink>("red");
  const [width, setWidth] = useState(BRUSH_WIDTHS.medium);
  const [clearedStrokes, setClearedStrokes] = useState<Stroke[]>([]);
  const brush = { color: useColor(`ink-${ink}`), width };
  const paperColor = useColor("paper");
  const isEmpty = strokes.length === 0;

  const submission = useMutation({
    mutationFn: async () =>
      onSubmit(writeTemporaryPng(await encodeDrawingAsPng({ strokes, paperColor }))),
  });

  const clearCanvas = () => {
    setClearedStrokes(strokes);
    setStrokes([]);
  };

  const undoLastChange = () => {
    setStrokes(isEmpty ? clearedStrokes : strokes.slice(0, -1));
    if (isEmpty) setClearedStrokes([]);
  };

  return (
    <View className="flex-1 gap-3 px-4 pb-4">
      <View
        className="flex-1 items-center justify-center"
        onLayout={({ nativeEvent: { layout } }) =>
          setCanvasSize(Math.floor(Math.min(layout.width, layout.height)))
        }
      >
        {canvasSize > 0 && (
          <DrawingCanvas
            size={canvasSize}
            brush={brush}
            strokes={strokes}
            paperColor={paperColor}
            onStroke={(path) => setStrokes((previous) => [...previous, { ...brush, path }])}
          />
        )}
      </View>
      <InkOptions value={ink} onChange={setInk} />
      <View className="flex-row gap-2">
        <WidthOptions value={width} onChange={setWidth} />
        <IconButton
          variant="outline"
          icon="corner-up-left"
          label="Undo"
          disabled={isEmpty && clearedStrokes.length === 0}
          onPress={undoLastChange}
        />
        <IconButton
          variant="outline"
          icon="trash-2"
          label="Clear"
          disabled={isEmpty}
          onPress={clearCanvas}
        />
      </View>
      <SubmitButton
        label={submitLabel}
        disabled={isEmpty}
        isLoading={submission.isPending}
        error={submission.error}
        onPress={() => submission.mutate()}
      />
    </View>
  );
};
