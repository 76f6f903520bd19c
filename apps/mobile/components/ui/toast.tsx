import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { getErrorMessage } from "@/lib/errors";
import { createStore } from "@/lib/stores/store";
import { useStore } from "@/lib/stores/useStore";

import { Text } from "./text";

const TOAST_DURATION_MS = 3000;

const currentToast = createStore<{ message: string } | null>(null);

export const showToast = (message: string) => {
  currentToast.setState({ message });
  AccessibilityInfo.announceForAccessibility(message);
};

export const showErrorToast = (error: unknown) => showToast(getErrorMessage(error));

export const ToastHost = () => {
  const toast = useStore(currentToast);
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => currentToast.setState(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <KeyboardStickyView pointerEvents="none" style={StyleSheet.absoluteFill}>
      <View
        role="status"
        pointerEvents="none"
        className="absolute inset-x-0 items-center px-4 pb-18"
        style={{ bottom }}
      >
        {toast && (
          <View className="max-w-full rounded-control bg-primary px-4 py-3">
            <Text variant="label" className="text-primary-foreground">
              {toast.message}
            </Text>
          </View>
        )}
      </View>
    </KeyboardStickyView>
  );
};
