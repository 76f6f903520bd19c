import { getTimeAtOffset, getWeekIndex } from "@bothways/core/calendar/dates";
import type { Goal, Week } from "@bothways/core/contract/goals";

import { useAccount, useHome } from "@/data/contexts";
import { useGoalGift, useIsSharedGoal, useOwnerToday, usePerson } from "@/data/hooks/home";
import { useLiveSession } from "@/data/hooks/liveSessions";
import { useNow } from "@/data/hooks/time";
import { useStore } from "@/lib/stores/useStore";

import { DayCells } from "../goals/dayCells";
import { GoalHeader, WeekCount } from "../goals/goalHeader";
import { WeekCells } from "../goals/weekCells";
import { describeTarget } from "../goals/wording";
import { PendingBadge } from "../queue/queueStatus";
import { Badge } from "../ui/badge";
import { LiveBadge } from "./liveBadge";
import { WaitingStatus } from "./waitingStatus";
import { WeekCelebration } from "./weekCelebration";

/** Shows the badge with the highest priority: live, pending, met, then rest. */
const StatusBadge = ({ goal, week }: { goal: Goal; week: Week | undefined }) => {
  const { hue } = usePerson(goal.ownerId);
  const liveSession = useLiveSession(goal);
  const pendingItem = useStore(useAccount().queue).find(
    (item) => item.type === "checkIn" && item.goalId === goal.id && !item.refusal,
  );

  if (liveSession) return <LiveBadge startedAt={liveSession.startedAt} hue={hue} />;
  if (pendingItem) return <PendingBadge item={pendingItem} />;
  if (week?.status === "met") return <Badge hue={hue} icon="check" label="Week met" />;
  return week?.isRest ? <Badge icon="moon" label="Rest week" /> : null;
};

/** The partner's time of day, when it differs from the user's. */
const usePartnerTime = (ownerId: string) => {
  const { partner } = useHome();
  const now = useNow();
  const hasDifferentOffset =
    partner?.id === ownerId && partner.utcOffsetMinutes !== -now.getTimezoneOffset();
  return hasDifferentOffset ? getTimeAtOffset(now, partner.utcOffsetMinutes) : null;
};

/** A current goal's title, this week's days, and its weeks. */
export const GoalProgress = ({ goal, onEdit }: { goal: Goal; onEdit?: () => void }) => {
  const { hue, isMe } = usePerson(goal.ownerId);
  const today = useOwnerToday(goal.ownerId);
  const partnerTime = usePartnerTime(goal.ownerId);
  const isShared = useIsSharedGoal(goal);
  const hasGift = useGoalGift(goal.id) !== undefined;
  const weekIndex = getWeekIndex(goal.startDate, today);
  const week = goal.weeks[weekIndex];

  const details = [
    week ? `week ${weekIndex + 1} of ${goal.lengthWeeks}` : describeTarget(goal.weeklyTarget),
    isShared && "shared",
    partnerTime && `${partnerTime} there`,
  ];

  return (
    <>
      {isMe && week && <WeekCelebration key={week.id} week={week} />}
      <GoalHeader
        goal={goal}
        detail={details.filter(Boolean).join(" · ")}
        badges={<StatusBadge goal={goal} week={week} />}
        onEdit={onEdit}
      >
        {week && <WeekCount week={week} period="this week" />}
      </GoalHeader>
      {week ? <DayCells week={week} today={today} hue={hue} /> : <WaitingStatus goal={goal} />}
      <WeekCells goal={goal} currentWeekIndex={weekIndex} hue={hue} hasGift={hasGift} />
    </>
  );
};
