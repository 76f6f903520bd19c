import { getDateAtOffset } from "@bothways/core/calendar/dates";
import type { Goal } from "@bothways/core/contract/goals";
import { getOtherHue } from "@bothways/core/rules/hue";
import { isMembershipActive } from "@bothways/core/rules/membership";
import { getPartnerName } from "@bothways/core/text/phrases";
import { useQuery } from "@tanstack/react-query";

import { getDeviceDate } from "@/lib/formatDates";
import { useStore } from "@/lib/stores/useStore";

import { getHomeOptions } from "../cache/queryOptions";
import { useAccount, useHome, usePeople } from "../contexts";
import { overlayHome } from "../queue/overlay";
import { useNow } from "./time";

export const useHomeQuery = (pollIntervalMs?: number) =>
  useQuery({ ...getHomeOptions(useAccount().fetchHome), refetchInterval: pollIntervalMs });

/** The value of `HomeContext`: undefined until the home data has been fetched or restored. */
export const useOverlaidHome = () => {
  const { data, error, refetch } = useHomeQuery();
  const queuedItems = useStore(useAccount().queue);
  return { home: data && overlayHome(data, queuedItems), error, refetch };
};

/** False from the moment of expiry, which the server sends no event for. */
export const useHasMembership = () =>
  isMembershipActive(usePeople().couple?.membershipExpiresAt ?? null, useNow());

/** The partner's name for use inside a sentence. */
export const usePartnerName = () => usePeople().partner?.displayName ?? "your partner";

/** The user with `userId`, or otherwise their partner, present or future. */
export const usePerson = (userId: string | null | undefined) => {
  const { me, partner } = usePeople();
  if (userId === me.id)
    return { isMe: true, name: me.displayName ?? "", label: "You", hue: me.hue };
  const name = getPartnerName(partner);
  return { isMe: false, name, label: name, hue: getOtherHue(me.hue) };
};

/** Today's date where the goal's owner is. */
export const useOwnerToday = (ownerId: string) => {
  const { partner } = usePeople();
  const now = useNow();
  return ownerId === partner?.id
    ? getDateAtOffset(now, partner.utcOffsetMinutes)
    : getDeviceDate(now);
};

export const useCurrentGoals = (ownerId: string | undefined) => {
  const ownGoals = useHome().goals.filter((goal) => goal.ownerId === ownerId);
  return {
    activeGoal: ownGoals.find((goal) => goal.status === "active"),
    draft: ownGoals.find((goal) => goal.status === "draft"),
  };
};

export const useGoalGift = (goalId: string) =>
  useHome().gifts.find((gift) => gift.goalId === goalId);

export const useUnlockedGift = () => {
  const { me, gifts } = useHome();
  return gifts.find((gift) => gift.receiverId === me.id && gift.status === "unlocked");
};

/** True while `goal` and one of the other partner's current goals were joined from one another. */
export const useIsSharedGoal = (goal: Goal) =>
  useHome().goals.some(
    (other) => other.joinedFromGoalId === goal.id || other.id === goal.joinedFromGoalId,
  );
