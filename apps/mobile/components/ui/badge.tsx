import type { Hue } from "@bothways/core/contract/users";
import { View } from "react-native";

import { HUE_BACKGROUNDS, mergeClassNames } from "@/lib/styles";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";

export const Badge = ({ label, icon, hue }: { label: string; icon?: IconName; hue?: Hue }) => (
  <View
    className={mergeClassNames(
      "max-w-full flex-row items-center gap-1 rounded-control px-2 py-1",
      hue ? HUE_BACKGROUNDS[hue] : "bg-muted",
    )}
  >
    {icon && <Icon name={icon} size={12} />}
    <Text className="shrink text-xs font-medium tabular-nums">{label}</Text>
  </View>
);
