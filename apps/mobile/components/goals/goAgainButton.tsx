import type { Goal } from "@bothways/core/contract/goals";
import { useNavigation } from "@react-navigation/native";
import type { ComponentProps } from "react";

import { useMemberAction } from "../membership/useMemberAction";
import { Button } from "../ui/button";

/** Opens goal setup, filled in from a goal that has ended. */
export const GoAgainButton = ({
  goal,
  ...buttonProps
}: { goal: Goal } & Partial<ComponentProps<typeof Button>>) => {
  const navigation = useNavigation();
  const withMembership = useMemberAction();
  const { title, emoji, weeklyTarget, lengthWeeks } = goal;
  return (
    <Button
      label={goal.abandonReason === "noWeekMet" ? "Try again" : "Go again"}
      onPress={withMembership(() =>
        navigation.navigate("NewGoal", { title, emoji: emoji ?? "", weeklyTarget, lengthWeeks }),
      )}
      {...buttonProps}
    />
  );
};
