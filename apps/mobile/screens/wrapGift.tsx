import { useFinishScreen } from "@/components/form/useFinishScreen";
import { GiftForm } from "@/components/gifts/giftForm";
import { showToast } from "@/components/ui/toast";
import { useFirstRunStep } from "@/data/hooks/firstRun";
import { RETURN_TO_ROOT, type ScreenProps } from "@/navigation/routes";

export const WrapGiftScreen = ({ route }: ScreenProps<"FirstGift" | "WrapGift">) => {
  const isFirstGift = route.name === "FirstGift";
  const finishFirstRun = useFirstRunStep(isFirstGift);
  const finishScreen = useFinishScreen();
  const closeScreen = isFirstGift ? finishFirstRun : () => finishScreen(RETURN_TO_ROOT);

  const handleSaved = () => {
    showToast("Your gift is wrapped");
    closeScreen();
  };

  return <GiftForm onSaved={handleSaved} onPostpone={closeScreen} />;
};
