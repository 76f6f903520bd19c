import { useNavigation } from "@react-navigation/native";

import { useHome } from "@/data/contexts";
import { usePartnerName, usePerson, useUnlockedGift } from "@/data/hooks/home";
import { HUE_BORDERS } from "@/lib/styles";

import { useMemberAction } from "../membership/useMemberAction";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { Text } from "../ui/text";

export const UnlockedGiftCard = () => {
  const navigation = useNavigation();
  const withMembership = useMemberAction();
  const gift = useUnlockedGift();
  const giver = usePerson(gift?.giverId);
  if (!gift) return null;
  return (
    <Card className={`border-2 ${HUE_BORDERS[giver.hue]}`}>
      <Text variant="heading">{giver.name}'s gift is ready</Text>
      <Button
        icon="gift"
        label="Open your gift"
        onPress={withMembership(() => navigation.navigate("GiftReveal", { giftId: gift.id }))}
      />
    </Card>
  );
};

/** Leads to the gift that waits for the partner's next goal, or to wrapping one ahead of time. */
export const NextGiftButton = () => {
  const navigation = useNavigation();
  const withMembership = useMemberAction();
  const { me, partner, goals, gifts, hasHistory } = useHome();
  const partnerName = usePartnerName();
  const partnerGoals = goals.filter((goal) => goal.ownerId !== me.id);
  const waitingGift = gifts.find((gift) => gift.giverId === me.id && gift.goalId === null);

  if (waitingGift) {
    return (
      <Button
        variant="ghost"
        icon="gift"
        label={
          partnerGoals.length > 0 ? "Your next gift is wrapped" : "Your gift is wrapped and waiting"
        }
        onPress={() => navigation.navigate("Gift", { giftId: waitingGift.id })}
      />
    );
  }
  // Hidden after a split, which is when `hasHistory` is true and `partner` is null.
  if (!partner && hasHistory) return null;
  // A goal that has no gift already asks for one on its own card.
  if (partnerGoals.some((goal) => !gifts.some((gift) => gift.goalId === goal.id))) return null;
  const label = partnerGoals.length > 0 ? "Wrap the next gift" : `Wrap a gift for ${partnerName}`;
  return (
    <Button
      variant="ghost"
      icon="gift"
      label={label}
      onPress={withMembership(() => navigation.navigate("WrapGift"))}
    />
  );
};
