import { IrreversibleAction } from "@/components/settings/irreversibleAction";
import type { Fact } from "@/components/ui/factList";
import { useHome } from "@/data/contexts";
import { useApiWrite } from "@/data/hooks/api";
import { useHasMembership, usePartnerName } from "@/data/hooks/home";

export const LeaveCoupleScreen = () => {
  const { me, partner, couple } = useHome();
  const partnerName = usePartnerName();
  const hasMembership = useHasMembership();
  const leaveCouple = useApiWrite("leaveCouple", ["couple"]);
  if (!couple) return null;

  const consequences: Fact[] = [
    { icon: "book-open", text: "You keep your own check-ins, photos and messages." },
    {
      icon: "eye-off",
      text: partner
        ? `You and ${partnerName} stop seeing everything the other wrote, opened gifts included.`
        : "Your invite code stops working.",
    },
    {
      icon: "flag",
      text: "Any goal of yours ends. Gifts that haven't been opened go back to whoever wrapped them.",
    },
  ];
  if (hasMembership) {
    consequences.push({
      icon: "credit-card",
      text: `The membership stays with ${couple.membershipOwnerId === me.id ? "you" : partnerName}.`,
    });
  }

  return (
    <IrreversibleAction
      title="Leave the couple"
      consequences={consequences}
      confirmLabel="Leave"
      action={() => leaveCouple({ body: { coupleId: couple.id } })}
    />
  );
};
