import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

import { getErrorMessage } from "@/lib/errors";

import { Text } from "../ui/text";

/** Shows and announces `error`: a sentence, or a thrown value. */
export const ErrorMessage = ({ error }: { error: unknown }) => {
  const message = error ? getErrorMessage(error) : null;

  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Text role="alert" className="shrink text-sm text-destructive">
      {message}
    </Text>
  );
};
