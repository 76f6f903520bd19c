import { Children, type PropsWithChildren } from "react";
import { View } from "react-native";

/** Two buttons side by side, or stacked when their labels need the room. */
export const ButtonPair = ({ children }: PropsWithChildren) => (
  <View className="flex-row flex-wrap gap-2">
    {Children.map(
      children,
      (button) => button && <View className="max-w-full min-w-[46%] grow">{button}</View>,
    )}
  </View>
);
