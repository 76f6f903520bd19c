import type { Goal } from "@bothways/core/contract/goals";
import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, useEffect } from "react";

import { useHome } from "@/data/contexts";

import { useFinishScreen } from "../form/useFinishScreen";

/** Renders a screen about an active or draft goal, and closes that screen once the goal has ended. */
export const CurrentGoal = ({
  goalId,
  children,
}: {
  goalId: string;
  children: (goal: Goal) => ReactNode;
}) => {
  const goal = useHome().goals.find(({ id }) => id === goalId);
  const isFocused = useIsFocused();
  const finishScreen = useFinishScreen();

  useEffect(() => {
    if (!goal && isFocused) finishScreen();
  }, [finishScreen, goal, isFocused]);

  return goal ? children(goal) : null;
};
