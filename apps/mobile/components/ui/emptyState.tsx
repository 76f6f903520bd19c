import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { Text } from "./text";

/** One light sentence, and `children` for its one button. */
export const EmptyState = ({ message, children }: PropsWithChildren<{ message: string }>) => (
  <View className="grow items-center justify-center gap-4 px-4 py-8">
    <Text className="text-center text-lg font-light text-muted-foreground">{message}</Text>
    {children}
  </View>
);
