import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from "expo-haptics";

export const playTapHaptic = () => void impactAsync(ImpactFeedbackStyle.Light);

export const playCelebrationHaptic = () => void notificationAsync(NotificationFeedbackType.Success);
