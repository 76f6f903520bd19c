import { useAccount } from "@/data/contexts";

import { describeItems } from "../queue/describeItems";
import { askConfirmation } from "../ui/confirmation";
import { showErrorToast } from "../ui/toast";

/** Returns a function that signs out after a confirmation, which warns about anything unsent. */
export const useSignOut = () => {
  const { queue, signOut } = useAccount();
  return () => {
    const unsentItems = queue.getState();
    askConfirmation({
      title: "Sign out?",
      message:
        unsentItems.length > 0
          ? `Still unsent: ${describeItems(unsentItems)}. Signing out now deletes anything unsent for good.`
          : "Your story stays in your account, and is removed from this phone.",
      cancelLabel: "Stay signed in",
      confirmLabel: "Sign out",
      onConfirm: () => signOut().catch(showErrorToast),
    });
  };
};
