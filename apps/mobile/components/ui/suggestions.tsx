import { ScrollView, View } from "react-native";

import { Button } from "./button";

type SuggestionsProps<Suggestion> = {
  suggestions: readonly Suggestion[];
  onSelect: (suggestion: Suggestion) => void;
};

/** Ready-made values for an empty field, in one row that scrolls past the gutter. */
export const Suggestions = <Suggestion extends { label: string }>({
  suggestions,
  onSelect,
}: SuggestionsProps<Suggestion>) => (
  <View className="-mx-4">
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"

      contentContainerClassName="gap-2 px-4"
    >
      {suggestions.map((suggestion) => (
        <Button
          key={suggestion.label}
          variant="ghost"
          label={suggestion.label}
          onPress={() => onSelect(suggestion)}
          className="bg-muted active:opacity-60"
        />
      ))}
    </ScrollView>
  </View>
);
