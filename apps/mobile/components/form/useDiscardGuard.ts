import {
  type NavigationAction,
  StackActions,
  useNavigation,
  usePreventRemove,
} from "@react-navigation/native";

import { askConfirmation } from "../ui/confirmation";

/** Asks before the user leaves a screen that has unsaved input. Leaving with `useFinishScreen` does not ask. */
export const useDiscardGuard = (hasUnsavedInput: boolean) => {
  const navigation = useNavigation();

  usePreventRemove(hasUnsavedInput, ({ data: { action } }) => {
    const leaveScreen = () => navigation.dispatch(action);
    if (action.payload && "isSaved" in action.payload) return leaveScreen();
    askConfirmation({
      title: "Leave without saving?",
      message: "What you've added here will be lost.",
      cancelLabel: "Keep editing",
      confirmLabel: "Discard",
      onConfirm: leaveScreen,
    });
  });
};

/** Returns a function that leaves a saved form by `action`. It does nothing if the user has already left. */
export const useFinishScreen = () => {
  const navigation = useNavigation();
  return (action: NavigationAction = StackActions.pop()) => {
    if (navigation.isFocused())
      navigation.dispatch({ ...action, payload: { ...action.payload, isSaved: true } });
  };
};
