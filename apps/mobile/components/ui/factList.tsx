import { View } from "react-native";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";

export type Fact = { icon: IconName; text: string };

export const FactList = ({ facts }: { facts: Fact[] }) => (
  <View className="gap-3">
    {facts.map(({ icon, text }) => (
      <View key={text} className="flex-row gap-3">
        <View className="size-8 items-center justify-center rounded-cell bg-muted">
          <Icon name={icon} />
        </View>
        <Text className="flex-1 pt-1">{text}</Text>
      </View>
    ))}
  </View>
);
