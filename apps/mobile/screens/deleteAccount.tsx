import { IrreversibleAction } from "@/components/settings/irreversibleAction";
import type { Fact } from "@/components/ui/factList";
import { useHome } from "@/data/contexts";
import { useDeleteAccount } from "@/data/hooks/profile";

export const DeleteAccountScreen = () => {
  const { partner } = useHome();
  const deleteAccount = useDeleteAccount();

  const consequences: Fact[] = [
    {
      icon: "trash-2",
      text: "Your goals, check-ins, photos, messages and gifts are erased for good.",
    },
    {
      icon: "credit-card",
      text: "Store billing is cancelled separately. If you pay, cancel in your store account too.",
    },
  ];
  if (partner)
    consequences.push({
      icon: "user",
      text: `You leave the couple. ${partner.displayName} keeps only their own records.`,
    });

  return (
    <IrreversibleAction
      title="Delete your account"
      consequences={consequences}
      confirmLabel="Delete"
      action={deleteAccount}
    />
  );
};
