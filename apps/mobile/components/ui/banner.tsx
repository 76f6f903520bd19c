import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";

/** A quiet line of status. `children` are its actions, which move below the text when it is long. */
export const Banner = ({
  icon,
  message,
  children,
}: PropsWithChildren<{ icon: IconName; message: string }>) => (
  <View className="flex-row flex-wrap items-center justify-end rounded-control bg-muted">
    <View
      aria-live="polite"
      className="min-h-11 shrink grow basis-[13rem] flex-row items-center gap-3 px-3 py-2"
    >
      <Icon name={icon} />
      <Text className="flex-1 text-sm">{message}</Text>
    </View>
    <View className="max-w-full flex-row flex-wrap justify-end">{children}</View>
  </View>
);
