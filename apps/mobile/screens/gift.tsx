import type { ReadableGift } from "@bothways/core/contract/gifts";
import { useNavigation } from "@react-navigation/native";

import { GiftContent } from "@/components/gifts/giftContent";
import { LoadedGift } from "@/components/gifts/loadedGift";
import { useMemberAction } from "@/components/membership/useMemberAction";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { useHome } from "@/data/contexts";
import { getRemoteImage } from "@/data/hooks/media";
import type { ScreenProps } from "@/navigation/routes";

const STATUS_DESCRIPTIONS: Record<ReadableGift["status"], string> = {
  wrapped: "Only you can see it until it unlocks.",
  unlocked: "It's unlocked and waiting to be opened.",
  opened: "It has been opened.",
  withdrawn: "It was never opened. Only you can see it.",
};

const GivenGift = ({ gift }: { gift: ReadableGift }) => {
  const navigation = useNavigation();
  const withMembership = useMemberAction();
  const { partner } = useHome();
  const giftId = gift.id;

  return (
    <Screen
      title={partner?.id === gift.receiverId ? `Your gift for ${partner.displayName}` : "Your gift"}
      description={STATUS_DESCRIPTIONS[gift.status]}
      footer={
        <>
          {gift.status === "wrapped" && (
            <Button
              label="Change the gift"
              onPress={withMembership(() => navigation.navigate("EditGift", { giftId }))}
            />
          )}
          <Button
            variant="outline"
            label="See the hints"
            onPress={() => navigation.navigate("Hints", { giftId })}
          />
        </>
      }
    >
      <GiftContent giverId={gift.giverId} image={getRemoteImage(gift)} text={gift.text} />
    </Screen>
  );
};

/** A gift as its giver sees it. */
export const GiftScreen = ({ route }: ScreenProps<"Gift">) => (
  <LoadedGift giftId={route.params.giftId}>{(gift) => <GivenGift gift={gift} />}</LoadedGift>
);
