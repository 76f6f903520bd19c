import type { Goal } from "@bothways/core/contract/goals";
import { useNavigation } from "@react-navigation/native";

import { useHome } from "@/data/contexts";

import { GoAgainButton } from "../goals/goAgainButton";
import { GoalHeader } from "../goals/goalHeader";
import { WeekCells } from "../goals/weekCells";
import { describeGoalResult, describeTarget } from "../goals/wording";
import { useMemberAction } from "../membership/useMemberAction";
import { Button } from "../ui/button";
import { ButtonPair } from "../ui/buttonPair";
import { Card } from "../ui/card";
import { EmptyState } from "../ui/emptyState";
import { Text } from "../ui/text";
import { LateCheckInButton } from "./lateCheckInButton";

const describeEnding = (goal: Goal) => {
  if (goal.status === "completed") return "You saw it through. What's next?";
  if (goal.abandonReason !== "noWeekMet") return "Ready when you are.";
  return `This one didn't fit, and that's all right. ${goal.weeklyTarget > 1 ? "A smaller target might." : "Another time, or another goal."}`;
};

export const NoGoalCard = () => {
  const navigation = useNavigation();
  const withMembership = useMemberAction();
  const { me, gifts, lastEndedGoal: goal } = useHome();
  const hasWaitingGift = gifts.some(
    (gift) => gift.receiverId === me.id && gift.status === "wrapped",
  );
  const giftSentence = hasWaitingGift ? " A gift is wrapped for your next goal." : "";
  const openGoalSetup = withMembership(() => navigation.navigate("NewGoal"));

  if (!goal) {
    return (
      <Card>
        <EmptyState message={`What do you want to do more of?${giftSentence}`}>
          <Button label="Set a goal" onPress={openGoalSetup} />
        </EmptyState>
      </Card>
    );
  }

  return (
    <Card>
      <GoalHeader
        goal={goal}
        detail={
          goal.weeks.some((week) => week.status === "met")
            ? describeGoalResult(goal)
            : describeTarget(goal.weeklyTarget)
        }
      />
      <WeekCells goal={goal} hue={me.hue} hasGift={goal.status === "completed" || hasWaitingGift} />
      <Text variant="description">
        {describeEnding(goal)}
        {giftSentence}
      </Text>
      <ButtonPair>
        <GoAgainButton goal={goal} />
        <Button variant="outline" label="New goal" onPress={openGoalSetup} />
      </ButtonPair>
      <LateCheckInButton goal={goal} />
    </Card>
  );
};
