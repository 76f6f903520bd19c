import { InviteCard } from "@/components/couple/inviteCard";
import { SetupLinks } from "@/components/couple/setupLinks";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { useAccount, useHome } from "@/data/contexts";
import type { ScreenProps } from "@/navigation/routes";

export const InviteScreen = ({ navigation }: ScreenProps<"Invite">) => {
  const { onboarding } = useAccount();
  const { couple } = useHome();
  if (!couple) return null;

  return (
    <Screen
      title="Invite your partner"
      description="Send them the code. You can carry on while you wait."
      footer={
        <>
          <Button
            label="Continue"
            onPress={() => onboarding.update({ invitedCoupleId: couple.id })}
          />
          <SetupLinks />
        </>
      }
    >
      <InviteCard couple={couple} />
      <Button
        variant="ghost"
        label="Enter their code instead"
        onPress={() => navigation.navigate("EnterCode")}
      />
    </Screen>
  );
};
