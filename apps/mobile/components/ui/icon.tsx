import Feather from "@expo/vector-icons/Feather";
import { View } from "react-native";

import { type ColorToken, useColor } from "@/lib/styles";

export type IconName = keyof typeof Feather.glyphMap;

type IconProps = { name: IconName; size?: number; color?: ColorToken };

/** Decorative: the control around it carries the label. The fixed box holds the layout while the font loads. */
export const Icon = ({ name, size = 16, color = "foreground" }: IconProps) => {
  const resolvedColor = useColor(color);
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Feather name={name} size={size} color={resolvedColor} />
    </View>
  );
};
