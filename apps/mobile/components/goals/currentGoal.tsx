import type { Goal } from "@bothways/core/contract/goals";
import { type ReactNode, useEffect } from "react";

import { useHome } from "@/data/contexts";

import { useFinishScreen } from "../form/useDiscardGuard";

/** Renders a screen about an active or draft goal, and closes that screen once the goal has ended. */
export const CurrentGoal = ({
  goalId,
  children,
}: {
  goalId: string;
  children: (goal: Goal) => ReactNode;
}) => {
  const goal = useHome().goals.find(({ id }) => id === goalId);
  const finishScreen = useFinishScreen();

  useEffect(() => {
    if (!goal) finishScreen();
  }, [finishScreen, goal]);

  return goal ? children(goal) : null;
};
