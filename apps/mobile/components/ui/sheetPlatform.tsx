import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { withUniwind } from "uniwind";

export const SheetTextInput = withUniwind(BottomSheetTextInput);

export type SheetDialogProps = PropsWithChildren<{ label: string; onDismiss: () => void }>;

/** The sheet's route is a native modal, which takes screen reader focus and handles Android's back button. */
export const SheetDialog = ({ onDismiss, children }: SheetDialogProps) => (
  <View aria-modal onAccessibilityEscape={onDismiss} className="flex-1">
    {children}
  </View>
);
