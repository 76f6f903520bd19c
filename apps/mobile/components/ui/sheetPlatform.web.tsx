import { useIsFocused } from "@react-navigation/native";
import { Modal } from "react-native";

import type { SheetDialogProps } from "./sheetPlatform";

// BottomSheetTextInput calls APIs that react-native-web lacks, and a browser handles its own keyboard.
export { TextInput as SheetTextInput } from "react-native";

/** react-native-web's Modal traps focus, returns it on close, and dismisses on Escape. */
export const SheetDialog = ({ label, onDismiss, children }: SheetDialogProps) => {
  const isFocused = useIsFocused();
  return (
    <Modal transparent visible={isFocused} aria-label={label} onRequestClose={onDismiss}>
      {children}
    </Modal>
  );
};
