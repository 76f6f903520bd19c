import type { Goal } from "@bothways/core/contract/goals";
import { useNavigation } from "@react-navigation/native";

import { useMemberAction } from "../membership/useMemberAction";
import { Card } from "../ui/card";
import { CheckInActions } from "./checkInActions";
import { ReceivedGiftLine } from "./giftLine";
import { GoalProgress } from "./goalProgress";

export const OwnGoalCard = ({ goal }: { goal: Goal }) => {
  const navigation = useNavigation();
  const withMembership = useMemberAction();
  return (
    <Card role="group" aria-label={goal.status === "active" ? "Your goal" : "Your next goal"}>
      <GoalProgress
        goal={goal}
        onEdit={withMembership(() => navigation.navigate("EditGoal", { goalId: goal.id }))}
      />
      <ReceivedGiftLine goal={goal} />
      {goal.status === "active" && <CheckInActions goal={goal} />}
    </Card>
  );
};
