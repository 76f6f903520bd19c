// Navigation that starts outside the app: an invite link, or a tapped notice.
import type { NoticeTarget } from "@bothways/core/contract/notices";
import { ERRORS } from "@bothways/core/errors";
import { type NavigationProp, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { showToast } from "@/components/ui/toast";
import { useAccount, useHome, useServices } from "@/data/contexts";
import { useHasMembership } from "@/data/hooks/home";
import { useStore } from "@/lib/stores/useStore";

import type { StackParams } from "./routes";

/** Opens the code of an invite link once the user has signed in and given their name. */
export const useInviteLink = () => {
  const navigation = useNavigation();
  const { signInProgress } = useServices();
  const { inviteCode } = useStore(signInProgress);
  const { me, partner } = useHome();

  useEffect(() => {
    if (inviteCode === null || me.displayName === null) return;
    void signInProgress.update({ inviteCode: null });
    if (partner) showToast(ERRORS.alreadyPaired.message);
    else navigation.navigate("EnterCode", { code: inviteCode });
  }, [inviteCode, me.displayName, navigation, partner, signInProgress]);
};

const openNoticeTarget = (
  navigation: Pick<NavigationProp<StackParams>, "navigate">,
  target: NoticeTarget,
) => {
  switch (target.screen) {
    case "us":
      return navigation.navigate("Home", { screen: "UsTab" }, { pop: true });
    case "messages":
      return navigation.navigate("Messages");
    case "wrapGift":
      return navigation.navigate("WrapGift");
    case "checkIn":
      return navigation.navigate("CheckIn", { checkInId: target.checkInId });
    case "hints":
      return navigation.navigate("Hints", { giftId: target.giftId });
    case "giftReveal":
      return navigation.navigate("GiftReveal", { giftId: target.giftId });
    case "recap":
      return navigation.navigate("Recap", { weekStart: target.weekStart });
  }
};

/** Refetches on every notice. A tapped one opens its screen, unless the user is still setting up. */
export const useNotices = (isSetupComplete: boolean) => {
  const navigation = useNavigation();
  const { push } = useServices();
  const { cache } = useAccount();
  const { me, gifts } = useHome();
  const canWrapGift =
    useHasMembership() && !gifts.some((gift) => gift.giverId === me.id && gift.goalId === null);

  useEffect(
    () =>
      push?.onReceive(({ notice, wasTapped }) => {
        void cache.refresh();
        if (!wasTapped || !isSetupComplete) return;
        const isOutdated = notice.target.screen === "wrapGift" && !canWrapGift;
        openNoticeTarget(navigation, isOutdated ? { screen: "us" } : notice.target);
      }),
    [cache, canWrapGift, isSetupComplete, navigation, push],
  );
};
