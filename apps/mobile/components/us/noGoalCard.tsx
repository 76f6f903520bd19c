import type { Goal } from "@bothways/core/contract/goals";
import { getEarliestCheckInTime } from "@bothways/core/rules/clientTime";
import { findWeekByDate } from "@bothways/core/rules/weekProgress";
import { useNavigation } from "@react-navigation/native";

import { useAccount, useHome } from "@/data/contexts";
import { useNow } from "@/data/hooks/time";
import { getDeviceDate } from "@/lib/formatDates";

import { suggestYesterday } from "../checkIns/whenField";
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

const describeEnding = (goal: Goal) => {
  if (goal.status === "completed") return "You saw it through. What's next?";
  if (goal.abandonReason !== "noWeekMet") return "Ready when you are.";
  return `This one didn't fit, and that's all right. ${goal.weeklyTarget > 1 ? "A smaller target might." : "Another time, or another goal."}`;
};

/** On the Monday after a goal ran out, Sunday is still within reach of a backdated check-in. */
const canStillCheckIn = (goal: Goal, now: Date) =>
  (goal.status === "completed" || goal.abandonReason === "noWeekMet") &&
  findWeekByDate(goal, getDeviceDate(getEarliestCheckInTime(now))) !== undefined;

const LateCheckInButton = ({ goal }: { goal: Goal }) => {
  const navigation = useNavigation();
  const withMembership = useMemberAction();
  const { checkInDraft } = useAccount();
  const now = useNow();
  if (!canStillCheckIn(goal, now)) return null;

  const openSheet = () => {
    void checkInDraft.update({ backdatedTo: suggestYesterday(now) });
    navigation.navigate("NewCheckIn", { goalId: goal.id });
  };
  return (
    <Button
      variant="ghost"
      label="Add a check-in for yesterday"
      onPress={withMembership(openSheet)}
      className="-my-1"
    />
  );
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
