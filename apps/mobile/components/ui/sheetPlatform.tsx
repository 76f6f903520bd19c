import type { PropsWithChildren } from "react";
import { View } from "react-native";

// It forwards `className` to React Native's TextInput. `withUniwind` would override its `focus:` classes.
export { BottomSheetTextInput as SheetTextInput } from "@gorhom/bottom-sheet";

export type SheetDialogProps = PropsWithChildren<{ label: string; onDismiss: () => void }>;

/** The sheet's route is a native modal, which takes screen reader focus and handles Android's back button. */
export const SheetDialog = ({ onDismiss, children }: SheetDialogProps) => (
  <View accessibilityViewIsModal onAccessibilityEscape={onDismiss} className="flex-1">
    {children}
  </View>
);
