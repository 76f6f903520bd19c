import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useNavigation, useNavigationState, useRoute } from "@react-navigation/native";
import { type PropsWithChildren, type ReactNode, useContext, useState } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAndroidBack } from "@/lib/useAndroidBack";

import { IconButton } from "./button";
import { Text } from "./text";

// Leaves a focused field's error and counter visible above the footer.
const FOCUSED_FIELD_MARGIN = 48;

const useBottomInset = () => {
  const { bottom } = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) === undefined ? bottom : 0;
};

/** The safe area, narrowed to a readable column on a wide window. */
export const ScreenFrame = ({ children }: PropsWithChildren) => {
  const topInset = useSafeAreaInsets().top;
  const bottomInset = useBottomInset();
  return (
    <View
      className="flex-1 items-center bg-background"
      style={{ paddingTop: topInset, paddingBottom: bottomInset }}
    >
      <View className="w-full max-w-column flex-1">{children}</View>
    </View>
  );
};

const BackButton = ({ onBack }: { onBack?: () => void }) => {
  const navigation = useNavigation();
  const { key } = useRoute();
  const isPushed = useNavigationState(
    (state) => state.type === "stack" && state.routes[0]?.key !== key,
  );
  useAndroidBack(onBack);
  if (!isPushed && !onBack) return <View className="h-4" />;
  return (
    <IconButton
      icon="chevron-left"
      label="Back"
      onPress={onBack ?? (() => navigation.goBack())}
      className="m-1 self-start"
    />
  );
};

type ScreenProps = PropsWithChildren<{
  title?: string;
  description?: string;
  /** Shown beside the title. */
  action?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Replaces going back in the stack. */
  onBack?: () => void;
}>;

const ScreenHeader = ({ title, description, action }: ScreenProps) => (
  <View className="flex-row items-start gap-2">
    <View className="flex-1 gap-0.5">
      <Text variant="title">{title}</Text>
      {description ? <Text variant="description">{description}</Text> : null}
    </View>
    {action}
  </View>
);

export const Screen = ({ footer, onBack, children, ...header }: ScreenProps) => {
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <ScreenFrame>
      <BackButton onBack={onBack} />
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View className="grow gap-4 px-4 pb-4">
          {header.title !== undefined && <ScreenHeader {...header} />}
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            className="gap-2 bg-background px-4 pt-2 pb-4"
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </ScreenFrame>
  );
};

/** A screen that does not scroll, for content that scrolls itself or takes drag gestures. */
export const FixedScreen = ({ footer, onBack, children, ...header }: ScreenProps) => (
  <ScreenFrame>
    <BackButton onBack={onBack} />
    <View className="px-4 pb-4">
      <ScreenHeader {...header} />
    </View>
    <View className="flex-1">{children}</View>
    {footer ? <View className="gap-2 px-4 pt-2 pb-4">{footer}</View> : null}
  </ScreenFrame>
);
