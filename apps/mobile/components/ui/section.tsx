import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { Text } from "./text";

export const Section = ({ title, children }: PropsWithChildren<{ title: string }>) => (
  <View className="gap-3 pt-2">
    <Text variant="heading" role="heading">
      {title}
    </Text>
    {children}
  </View>
);
