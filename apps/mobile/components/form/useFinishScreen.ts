import { type NavigationAction, StackActions, useNavigation } from "@react-navigation/native";

/** True for an action that `useFinishScreen` dispatched. */
export const isFinishAction = ({ payload }: NavigationAction) =>
  payload !== undefined && "isSaved" in payload;

/** Returns a function that leaves a saved form by `action`. It does nothing if the user has already left. */
export const useFinishScreen = () => {
  const navigation = useNavigation();
  return (action: NavigationAction = StackActions.pop()) => {
    if (navigation.isFocused())
      navigation.dispatch({ ...action, payload: { ...action.payload, isSaved: true } });
  };
};
