import type { RecapWeek } from "@bothways/core/contract/recaps";

import { useOwnerToday, usePerson } from "@/data/hooks/home";

import { DayCells } from "../goals/dayCells";
import { GoalHeader, WeekCount } from "../goals/goalHeader";
import { Badge } from "../ui/badge";

export const WeekBadges = ({ week, userId }: { week: RecapWeek; userId: string }) => {
  const { hue } = usePerson(userId);
  return (
    <>
      {week.isRest && <Badge icon="moon" label="Rest" />}
      {week.status === "met" ? (
        <Badge hue={hue} icon="check" label="Met" />
      ) : (
        <Badge label={week.status === "open" ? "Still going" : "Missed"} />
      )}
    </>
  );
};

export const WeekResult = ({ week, userId }: { week: RecapWeek; userId: string }) => {
  const today = useOwnerToday(userId);
  const { hue } = usePerson(userId);
  return (
    <>
      <GoalHeader
        goal={{ ownerId: userId, title: week.goalTitle, emoji: week.goalEmoji }}
        detail={`week ${week.weekIndex + 1} of ${week.goalLengthWeeks}`}
        badges={<WeekBadges week={week} userId={userId} />}
      >
        <WeekCount week={week} period="that week" />
      </GoalHeader>
      <DayCells week={week} today={today} hue={hue} />
    </>
  );
};
