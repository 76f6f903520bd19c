import { Pressable, View } from "react-native";

import { mergeClassNames } from "@/lib/styles";

import { Icon } from "./icon";
import { Text } from "./text";

type OptionCardProps = {
  title: string;
  description: string;
  isSelected: boolean;
  onSelect: () => void;
};

export const OptionCard = ({ title, description, isSelected, onSelect }: OptionCardProps) => (
  <Pressable
    role="radio"
    aria-checked={isSelected}
    onPress={onSelect}
    className={mergeClassNames(
      "flex-row items-center gap-3 rounded-control border-2 px-4 py-2.5 active:bg-muted",
      isSelected ? "border-primary" : "border-border",
    )}
  >
    <View className="flex-1">
      <Text className="font-semibold">{title}</Text>
      <Text variant="description">{description}</Text>
    </View>
    {isSelected && <Icon name="check" size={18} />}
  </Pressable>
);
