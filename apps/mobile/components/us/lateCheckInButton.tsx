import type { Goal } from "@bothways/core/contract/goals";
import { getEarliestCheckInTime } from "@bothways/core/rules/clientTime";
import { findWeekByDate } from "@bothways/core/rules/weekProgress";
import { useNavigation } from "@react-navigation/native";

import { useAccount } from "@/data/contexts";
import { useNow } from "@/data/hooks/time";
import { getDeviceDate } from "@/lib/formatDates";

import { suggestYesterday } from "../checkIns/whenField";
import { useMemberAction } from "../membership/useMemberAction";
import { Button } from "../ui/button";

/** True while the backdating window overlaps the last week of a `goal` that ran its full length. */
const canStillCheckIn = (goal: Goal, now: Date) =>
  (goal.status === "completed" || goal.abandonReason === "noWeekMet") &&
  findWeekByDate(goal, getDeviceDate(getEarliestCheckInTime(now))) !== undefined;

export const LateCheckInButton = ({ goal }: { goal: Goal }) => {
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
