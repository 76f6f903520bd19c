import { useFinishScreen } from "@/components/form/useFinishScreen";
import { GiftForm } from "@/components/gifts/giftForm";
import { Button } from "@/components/ui/button";
import { showToast } from "@/components/ui/toast";
import { useAccount } from "@/data/contexts";
import { RETURN_TO_ROOT, type ScreenProps } from "@/navigation/routes";

export const WrapGiftScreen = ({ navigation, route }: ScreenProps<"FirstGift" | "WrapGift">) => {
  const isFirstGift = route.name === "FirstGift";
  const { onboarding } = useAccount();
  const finishScreen = useFinishScreen();
  const finishOnboarding = () => onboarding.update({ firstGoal: "finished" });

  const handleSaved = () => {
    showToast("Your gift is wrapped");
    if (isFirstGift) void finishOnboarding();
    else finishScreen(RETURN_TO_ROOT);
  };
  const postpone = isFirstGift ? finishOnboarding : () => navigation.dispatch(RETURN_TO_ROOT);

  return (
    <GiftForm
      onSaved={handleSaved}
      action={<Button variant="ghost" label="Later" onPress={postpone} className="-mt-1 -mr-2" />}
    />
  );
};
