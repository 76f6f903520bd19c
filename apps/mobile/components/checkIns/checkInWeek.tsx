import { findWeekByDate } from "@bothways/core/rules/weekProgress";
import { View } from "react-native";

import { useHome } from "@/data/contexts";
import { useApiQuery } from "@/data/hooks/api";
import { useOwnerToday, usePerson } from "@/data/hooks/home";
import type { CheckInEntry } from "@/data/queue/overlay";
import { formatWeekRange } from "@/lib/formatDates";

import { DayCells } from "../goals/dayCells";
import { WeekCount } from "../goals/goalHeader";
import { Card } from "../ui/card";
import { Text } from "../ui/text";

/** The week that a check-in counts towards. */
export const CheckInWeek = ({
  checkIn: { goalId, userId, localDate },
}: {
  checkIn: CheckInEntry;
}) => {
  const { hue } = usePerson(userId);
  const today = useOwnerToday(userId);
  const currentGoal = useHome().goals.find(({ id }) => id === goalId);
  const fetchedGoal = useApiQuery("getGoal", { params: { id: goalId } }).data;
  const goal = currentGoal ?? fetchedGoal;
  const week = goal && findWeekByDate(goal, localDate);
  if (!goal || !week) return null;

  return (
    <Card>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="heading">
            Week {week.weekIndex + 1} of {goal.lengthWeeks}
          </Text>
          <Text variant="caption">{formatWeekRange(week.weekStart)}</Text>
        </View>
        <WeekCount week={week} period="that week" />
      </View>
      <DayCells week={week} today={today} hue={hue} />
    </Card>
  );
};
