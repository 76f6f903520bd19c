import { View } from "react-native";

import { Icon } from "../ui/icon";

export const Logo = () => (
  <View aria-hidden className="flex-row gap-1.5 self-center">
    <View className="size-17 items-center justify-center rounded-cell bg-first">
      <Icon name="check" size={30} />
    </View>
    <View className="mt-3.5 size-17 items-center justify-center rounded-cell bg-second">
      <Icon name="heart" size={26} />
    </View>
  </View>
);
