import type { PropsWithChildren } from "react";
import { Pressable, View } from "react-native";

import { mergeClassNames, useColor } from "@/lib/styles";

const INKS = ["black", "red", "orange", "yellow", "green", "blue"] as const;
export type Ink = (typeof INKS)[number];

export const BRUSH_WIDTHS = { thin: 10, medium: 24, thick: 60 };

// A phone shows the drawing at about a third of its size.
const WIDTH_PREVIEW_SCALE = 0.4;

type OptionProps = { label: string; isSelected: boolean; onSelect: () => void };

const BrushOption = ({ label, isSelected, onSelect, children }: PropsWithChildren<OptionProps>) => (
  <Pressable
    role="radio"
    aria-label={label}
    aria-checked={isSelected}
    onPress={onSelect}
    className={mergeClassNames(
      "size-11 items-center justify-center rounded-full border-2 active:bg-muted",
      isSelected ? "border-primary" : "border-transparent",
    )}
  >
    {children}
  </Pressable>
);

const InkSwatch = ({ ink }: { ink: Ink }) => {
  const inkColor = useColor(`ink-${ink}`);
  return (
    <View
      className="size-8 rounded-full border border-muted-foreground/40"
      style={{ backgroundColor: inkColor }}
    />
  );
};

export const InkOptions = ({ value, onChange }: { value: Ink; onChange: (ink: Ink) => void }) => (
  <View role="radiogroup" aria-label="Colour" className="flex-row justify-between">
    {INKS.map((ink) => (
      <BrushOption key={ink} label={ink} isSelected={ink === value} onSelect={() => onChange(ink)}>
        <InkSwatch ink={ink} />
      </BrushOption>
    ))}
  </View>
);

export const WidthOptions = ({
  value,
  onChange,
}: {
  value: number;
  onChange: (width: number) => void;
}) => (
  <View role="radiogroup" aria-label="Width" className="flex-1 flex-row gap-1">
    {Object.entries(BRUSH_WIDTHS).map(([label, width]) => (
      <BrushOption
        key={label}
        label={label}
        isSelected={width === value}
        onSelect={() => onChange(width)}
      >
        <View
          className="aspect-square rounded-full bg-foreground"
          style={{ width: width * WIDTH_PREVIEW_SCALE }}
        />
      </BrushOption>
    ))}
  </View>
);
