import { Pressable, View } from "react-native";

import { mergeClassNames } from "@/lib/styles";

import { Text } from "./text";

type SegmentedControlProps<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export const SegmentedControl = <Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) => (
  <View
    role="radiogroup"
    aria-label={label}
    className="flex-row flex-wrap rounded-control bg-muted"
  >
    {options.map((option) => {
      const isSelected = option.value === value;
      return (
        <Pressable
          key={option.value}
          role="radio"
          aria-checked={isSelected}
          onPress={() => onChange(option.value)}
          className="min-h-11 max-w-full grow p-1 active:opacity-60"
          // Options share the row equally, and wrap when a label needs more.
          style={{ minWidth: `${Math.floor(100 / options.length)}%` }}
        >
          <View
            className={mergeClassNames(
              "grow items-center justify-center rounded-md border border-transparent",
              isSelected && "border-border bg-background",
            )}
          >
            <Text
              variant={isSelected ? "label" : "description"}
              numberOfLines={1}
              className="max-w-full text-center"
            >
              {option.label}
            </Text>
          </View>
        </Pressable>
      );
    })}
  </View>
);
