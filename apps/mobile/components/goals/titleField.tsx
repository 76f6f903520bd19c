import { useState } from "react";
import { Pressable, View } from "react-native";

import { mergeClassNames } from "@/lib/styles";

import { TextField } from "../form/textField";
import type { getTextFieldProps } from "../form/useSchemaForm";
import { Icon } from "../ui/icon";
import { Suggestions } from "../ui/suggestions";
import { Text } from "../ui/text";

const GOAL_SUGGESTIONS = [
  { emoji: "📚", title: "Read" },
  { emoji: "🏃", title: "Run" },
  { emoji: "🧘", title: "Yoga" },
  { emoji: "🍳", title: "Cook" },
  { emoji: "🏋️", title: "Go to the gym" },
  { emoji: "🚶", title: "Take a walk" },
  { emoji: "🎸", title: "Practise music" },
  { emoji: "✍️", title: "Write" },
].map((suggestion) => ({ ...suggestion, label: `${suggestion.emoji} ${suggestion.title}` }));

const COMMON_EMOJI = [
  ...GOAL_SUGGESTIONS.map(({ emoji }) => emoji),
  "🚴",
  "🏊",
  "🎨",
  "🌱",
  "😴",
  "💬",
];

type TextValue = ReturnType<typeof getTextFieldProps>;

const EmojiPicker = ({ emoji, onPicked }: { emoji: TextValue; onPicked: () => void }) => (
  <View className="gap-2">
    <View className="flex-row flex-wrap gap-1">
      {COMMON_EMOJI.map((option) => (
        <Pressable
          key={option}
          role="button"
          onPress={() => {
            emoji.onChangeText(option);
            onPicked();
          }}
          className={mergeClassNames(
            "size-11 items-center justify-center rounded-control active:bg-muted",
            option === emoji.value && "bg-muted",
          )}
        >
          <Text allowFontScaling={false} className="text-[22px]">
            {option}
          </Text>
        </Pressable>
      ))}
    </View>
    <TextField label="Or type any emoji" {...emoji} />
  </View>
);

export const TitleField = ({ title, emoji }: { title: TextValue; emoji: TextValue }) => {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [hasSuggestions] = useState(title.value === "");
  const isExpanded = isPickerOpen || emoji.error !== undefined;

  const emojiButton = (
    <Pressable
      role="button"
      aria-label="Choose an emoji"
      aria-expanded={isExpanded}
      onPress={() => setIsPickerOpen(!isPickerOpen)}
      className="w-13 items-center justify-center overflow-hidden rounded-control border border-border active:bg-muted"
    >
      {emoji.value ? (
        <Text allowFontScaling={false} numberOfLines={1} className="text-[18px]">
          {emoji.value}
        </Text>
      ) : (
        <Icon name="smile" size={18} color="muted-foreground" />
      )}
    </Pressable>
  );

  return (
    <View className="gap-2">
      <TextField
        label="Goal"
        placeholder="Something you'd enjoy"
        leading={emojiButton}
        {...title}
      />
      {isExpanded && <EmojiPicker emoji={emoji} onPicked={() => setIsPickerOpen(false)} />}
      {!isExpanded && hasSuggestions && (
        <Suggestions
          suggestions={GOAL_SUGGESTIONS}
          onSelect={(suggestion) => {
            title.onChangeText(suggestion.title);
            emoji.onChangeText(suggestion.emoji);
          }}
        />
      )}
    </View>
  );
};
