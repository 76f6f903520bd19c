import { splitGraphemes } from "@bothways/core/text/graphemes";
import { View } from "react-native";

import { usePerson } from "@/data/hooks/home";
import { HUE_BACKGROUNDS, mergeClassNames } from "@/lib/styles";

import { Text } from "../ui/text";

export const Avatar = ({ userId, isSmall = false }: { userId: string; isSmall?: boolean }) => {
  const { name, label, hue } = usePerson(userId);
  const [initial = ""] = splitGraphemes(name);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className={mergeClassNames(
        "items-center justify-center rounded-full",
        isSmall ? "size-6" : "size-9",
        HUE_BACKGROUNDS[hue],
      )}
    >
      <Text
        aria-hidden
        allowFontScaling={false}
        className={isSmall ? "text-[11px] font-semibold" : "text-[16px] font-semibold"}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
};
