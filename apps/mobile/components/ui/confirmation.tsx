import { Alert } from "react-native";

export type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
};

/** Asks before a step that cannot be undone. */
export const askConfirmation = ({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
}: Confirmation) =>
  Alert.alert(
    title,
    message,
    [
      { text: cancelLabel, style: "cancel" },
      { text: confirmLabel, style: "destructive", onPress: () => onConfirm() },
    ],
    { cancelable: true },
  );

/** The system draws the alert on a phone. */
export const ConfirmationHost = () => null;
