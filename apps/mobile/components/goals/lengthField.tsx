import { MAX_GOAL_LENGTH_WEEKS } from "@bothways/core/limits";
import { formatCount } from "@bothways/core/text/phrases";
import { View } from "react-native";

import { useHome } from "@/data/contexts";

import { Field } from "../form/field";
import { IconButton } from "../ui/button";
import { Text } from "../ui/text";
import { WeekCells } from "./weekCells";

export const LengthField = ({
  value,
  onChange,
}: {
  value: number;
  onChange: (lengthWeeks: number) => void;
}) => {
  const ownHue = useHome().me.hue;
  return (
    <Field label="For how long">
      <View aria-live="polite" className="flex-row items-center justify-between pb-1">
        <IconButton
          variant="outline"
          icon="minus"
          label="One week fewer"
          disabled={value <= 1}
          onPress={() => onChange(value - 1)}
        />
        <Text variant="heading">{formatCount(value, "week")}</Text>
        <IconButton
          variant="outline"
          icon="plus"
          label="One week more"
          disabled={value >= MAX_GOAL_LENGTH_WEEKS}
          onPress={() => onChange(value + 1)}
        />
      </View>
      <View aria-hidden>
        <WeekCells goal={{ lengthWeeks: value, weeks: [] }} hue={ownHue} hasGift />
      </View>
    </Field>
  );
};
