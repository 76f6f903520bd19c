import { getWeekStart } from "@bothways/core/calendar/dates";
import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";

import { InviteCard } from "@/components/couple/inviteCard";
import { UnpairedBanner } from "@/components/couple/unpairedBanner";
import { describeRemainingDays } from "@/components/goals/wording";
import { LapseBanner } from "@/components/membership/lapseBanner";
import { ConnectionBanner } from "@/components/queue/connectionBanner";
import { RefusedItemCard } from "@/components/queue/refusedItemCard";
import { PushDeniedBanner } from "@/components/settings/pushDeniedBanner";
import { Screen } from "@/components/ui/screen";
import { NextGiftButton, UnlockedGiftCard } from "@/components/us/giftPrompts";
import { LateCheckInButton } from "@/components/us/lateCheckInButton";
import { NoGoalCard } from "@/components/us/noGoalCard";
import { OwnGoalCard } from "@/components/us/ownGoalCard";
import { PartnerCards } from "@/components/us/partnerCards";
import { MessagesButton, UnreadMessage } from "@/components/us/unreadMessage";
import { useAccount, useHome } from "@/data/contexts";
import { useCurrentGoals, useHasMembership, useUnlockedGift } from "@/data/hooks/home";
import { useToday } from "@/data/hooks/time";
import { formatWeekRange } from "@/lib/formatDates";

/** Presents an unlocked gift once each time the app runs, until it has been opened. A lapse postpones it. */
const useGiftRevealPrompt = () => {
  const navigation = useNavigation();
  const giftId = useUnlockedGift()?.id;
  const isFocused = useIsFocused();
  const hasMembership = useHasMembership();
  const presentedGiftIdRef = useRef<string>(undefined);

  useEffect(() => {
    if (!giftId || !isFocused || !hasMembership || presentedGiftIdRef.current === giftId) return;
    presentedGiftIdRef.current = giftId;
    navigation.navigate("GiftReveal", { giftId });
  }, [giftId, hasMembership, isFocused, navigation]);
};

/** Reopens the check-in sheet if the app was killed while it was open. */
const useInterruptedCheckIn = () => {
  const navigation = useNavigation();
  const { checkInDraft } = useAccount();

  useEffect(() => {
    const goalId = checkInDraft.getState().openGoalId;
    if (goalId) navigation.navigate("NewCheckIn", { goalId });
  }, [checkInDraft, navigation]);
};

export const UsScreen = () => {
  const { me, partner, couple, lastEndedGoal, latestUnreadMessage } = useHome();
  const { activeGoal, draft } = useCurrentGoals(me.id);
  const goal = activeGoal ?? draft;
  const today = useToday();
  useGiftRevealPrompt();
  useInterruptedCheckIn();

  return (
    <Screen
      title="Us"
      description={`${formatWeekRange(getWeekStart(today))} · ${describeRemainingDays(today)}`}
      action={<MessagesButton />}
    >
      <ConnectionBanner />
      <LapseBanner />
      <UnpairedBanner />
      <PushDeniedBanner />
      {latestUnreadMessage && <UnreadMessage message={latestUnreadMessage} />}
      <RefusedItemCard />
      <UnlockedGiftCard />
      {goal ? <OwnGoalCard goal={goal} /> : <NoGoalCard />}
      {goal && lastEndedGoal && <LateCheckInButton goal={lastEndedGoal} />}
      {partner && <PartnerCards partner={partner} />}
      {activeGoal && draft && <OwnGoalCard goal={draft} />}
      {couple && !partner && <InviteCard couple={couple} />}
      <NextGiftButton />
    </Screen>
  );
};
