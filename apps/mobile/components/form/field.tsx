import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { Text } from "../ui/text";

export const Field = ({ label, children }: PropsWithChildren<{ label: string }>) => (
  <View className="gap-2">
    <Text variant="description">{label}</Text>
    {children}
  </View>
);
