import type { ComponentProps } from "react";

import { useHome } from "@/data/contexts";
import { useCurrentGoals } from "@/data/hooks/home";

import { Card } from "../ui/card";
import { Text } from "../ui/text";
import { EndGoalButton } from "./endGoalButton";
import { StartField } from "./startField";
import { formatGoalEnd } from "./wording";

/** The start of a new goal: a choice, or until when it waits behind the active goal. */
export const NewGoalStart = (props: ComponentProps<typeof StartField>) => {
  const { activeGoal } = useCurrentGoals(useHome().me.id);
  if (!activeGoal) return <StartField {...props} />;
  return (
    <Card>
      <Text>
        One goal at a time: this one waits until “{activeGoal.title}” ends on{" "}
        {formatGoalEnd(activeGoal)}.
      </Text>
      <EndGoalButton goal={activeGoal} label="End my current goal instead" />
    </Card>
  );
};
