import type { Goal } from "@bothways/core/contract/goals";
import { getEarliestCheckInTime } from "@bothways/core/rules/clientTime";
import { findWeekByDate } from "@bothways/core/rules/weekProgress";
import { useNavigation } from "@react-navigation/native";

import { useHome } from "@/data/contexts";
import { useNow } from "@/data/hooks/time";
import { getDeviceDate } from "@/lib/formatDates";

import { GoAgainButton } from "../goals/goAgainButton";
import { GoalHeader } from "../goals/goalHeader";
import { WeekCells } from "../goals/weekCells";
import { describeGoalResult } from "../goals/wording";
import { useMemberAction } from "../membership/useMemberAction";
import { Button } from "../ui/button";
import { ButtonPair } from "../ui/buttonPair";
import { Card } from "../ui/card";
import { EmptyState } from "../ui/emptyState";
import { Text } from "../ui/text";

const describeEnding = (goal: Goal) => {
  if (goal.status === "completed") return "You saw it through. What's next?";
  return goal.abandonReason === "noWeekMet"
    ? "This one didn't fit, and that's all right. A smaller target might."
    : "Ready when you are.";
};

/** On the Monday after a goal ran out, Sunday is still within reach of a backdated check-in. */
const canStillCheckIn = (goal: Goal, now: Date) =>
  (goal.status === "completed" || goal.abandonReason === "noWeekMet") &&
  findWeekByDate(goal, getDeviceDate(getEarliestCheckInTime(now))) !== undefined;

export const NoGoalCard = () => {
  const navigation = useNavigation();
  const withMembership = useMemberAction();
  const { me, gifts, lastEndedGoal: goal } = useHome();
  const now = useNow();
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
      <GoalHeader goal={goal} detail={describeGoalResult(goal)} />
      <WeekCells goal={goal} hue={me.hue} hasGift={goal.status === "completed" || hasWaitingGift} />
      <Text variant="description">
        {describeEnding(goal)}
        {giftSentence}
      </Text>
      <ButtonPair>
        <GoAgainButton goal={goal} />
        <Button variant="outline" label="New goal" onPress={openGoalSetup} />
      </ButtonPair>
      {canStillCheckIn(goal, now) && (
        <Button
          variant="ghost"
          label="Add a check-in for yesterday"
          onPress={withMembership(() => navigation.navigate("NewCheckIn", { goalId: goal.id }))}
          className="-my-1"
        />
      )}
    </Card>
  );
};
