import { useMutation } from "@tanstack/react-query";

import { usePurchases } from "@/data/hooks/membership";
import type { Membership } from "@/lib/membership";

import { SubmitButton } from "../form/submitButton";
import { showToast } from "../ui/toast";

export const RestoreButton = ({ membership }: { membership: Membership }) => {
  const { mutate, isPending, error } = useMutation({
    mutationFn: usePurchases(membership).restorePurchase,
    onSuccess: () => showToast("Membership restored"),
  });
  return (
    <SubmitButton
      variant="outline"
      label="Restore a purchase"
      isLoading={isPending}
      error={error}
      onPress={() => mutate()}
    />
  );
};
