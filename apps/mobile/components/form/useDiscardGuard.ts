import { useNavigation, usePreventRemove } from "@react-navigation/native";

import { askConfirmation } from "../ui/confirmation";
import { isFinishAction } from "./useFinishScreen";

export const confirmDiscard = (onConfirm: () => void) =>
  askConfirmation({
    title: "Leave without saving?",
    message: "What you've added here will be lost.",
    cancelLabel: "Keep editing",
    confirmLabel: "Discard",
    onConfirm,
  });

/** Asks before the user leaves a screen that has unsaved input. Leaving with `useFinishScreen` does not ask. */
export const useDiscardGuard = (hasUnsavedInput: boolean) => {
  const navigation = useNavigation();

  usePreventRemove(hasUnsavedInput, ({ data: { action } }) => {
    const leaveScreen = () => navigation.dispatch(action);
    if (isFinishAction(action)) leaveScreen();
    else confirmDiscard(leaveScreen);
  });
};
