import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
  useBottomSheetTimingConfigs,
} from "@gorhom/bottom-sheet";
import { useNavigation } from "@react-navigation/native";
import { createContext, type PropsWithChildren } from "react";
import { Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MOTION_DURATION_MS } from "@/lib/styles";

import { IconButton } from "./button";
import { SheetDialog } from "./sheetPlatform";
import { Text } from "./text";

const MIN_BACKDROP_HEIGHT = 16;
const DRAG_THRESHOLD = 8;

export const IsInSheetContext = createContext(false);

const SheetBackground = ({ style }: BottomSheetBackgroundProps) => (
  <View style={style} className="rounded-t-sheet bg-card" />
);

type SheetProps = PropsWithChildren<{
  title: string;
  description?: string;
  /** Turns off dragging to close, which could not be taken back after asking to keep the input. */
  hasUnsavedInput?: boolean;
}>;

/** The content of a sheet route. Closing it goes back. */
export const Sheet = ({ title, description, hasUnsavedInput = false, children }: SheetProps) => {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const animationConfigs = useBottomSheetTimingConfigs({ duration: MOTION_DURATION_MS });
  const dismissSheet = () => navigation.goBack();

  return (
    <SheetDialog label={title} onDismiss={dismissSheet}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={dismissSheet}
        className="absolute inset-0 bg-black/50 web:outline-none"
      />
      <View pointerEvents="box-none" className="w-full max-w-column flex-1 self-center">
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={animationConfigs}
          backgroundComponent={SheetBackground}
          handleComponent={null}
          // Over-dragging needs padding below the content, into which a browser scrolls on focus.
          overDragResistanceFactor={0}
          // Leaves sideways drags to the content.
          activeOffsetY={[-DRAG_THRESHOLD, DRAG_THRESHOLD]}
          enablePanDownToClose={!hasUnsavedInput}
          keyboardBlurBehavior="restore"
          topInset={insets.top + MIN_BACKDROP_HEIGHT}
          onClose={dismissSheet}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View className="gap-4 p-4" style={{ marginBottom: insets.bottom }}>
              <View className="flex-row items-start gap-2 pt-1">
                <View className="min-h-11 flex-1 justify-center gap-0.5">
                  <Text variant="heading" role="heading">
                    {title}
                  </Text>
                  {description ? <Text variant="description">{description}</Text> : null}
                </View>
                <IconButton icon="x" label="Close" onPress={dismissSheet} className="-mr-2" />
              </View>
              <IsInSheetContext value>{children}</IsInSheetContext>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </SheetDialog>
  );
};
