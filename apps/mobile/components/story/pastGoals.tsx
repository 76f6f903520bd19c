import type { Goal } from "@bothways/core/contract/goals";

import { useApiList } from "@/data/hooks/api";
import { usePerson } from "@/data/hooks/home";
import { formatDate } from "@/lib/formatDates";

import { GoAgainButton } from "../goals/goAgainButton";
import { GoalHeader } from "../goals/goalHeader";
import { WeekCells } from "../goals/weekCells";
import { describeMetWeeks } from "../goals/wording";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { Section } from "../ui/section";

const PastGoal = ({ goal }: { goal: Goal }) => {
  const { isMe, hue } = usePerson(goal.ownerId);
  return (
    <Card>
      <GoalHeader
        goal={goal}
        detail={`${formatDate(goal.startDate, "MMM yyyy")} · ${describeMetWeeks(goal)}`}
      >
        {isMe && <GoAgainButton goal={goal} variant="outline" />}
      </GoalHeader>
      <WeekCells goal={goal} hue={hue} hasGift={goal.status === "completed"} />
    </Card>
  );
};

export const PastGoals = () => {
  const { items = [], hasNextPage, loadMore } = useApiList("listGoals", { query: {} });
  const pastGoals = items.filter((goal) => goal.endedAt);
  if (pastGoals.length === 0) return null;
  return (
    <Section title="Past goals">
      {pastGoals.map((goal) => (
        <PastGoal key={goal.id} goal={goal} />
      ))}
      {hasNextPage && <Button variant="ghost" label="Show earlier goals" onPress={loadMore} />}
    </Section>
  );
};
