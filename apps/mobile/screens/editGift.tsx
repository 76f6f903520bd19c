import { useFinishScreen } from "@/components/form/useFinishScreen";
import { GiftForm } from "@/components/gifts/giftForm";
import { LoadedGift } from "@/components/gifts/loadedGift";
import type { ScreenProps } from "@/navigation/routes";

export const EditGiftScreen = ({ route }: ScreenProps<"EditGift">) => {
  const finishScreen = useFinishScreen();
  return (
    <LoadedGift giftId={route.params.giftId}>
      {(gift) => <GiftForm gift={gift} onSaved={finishScreen} />}
    </LoadedGift>
  );
};
