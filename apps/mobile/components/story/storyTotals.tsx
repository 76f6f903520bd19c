import type { Story } from "@bothways/core/contract/story";
import { View } from "react-native";

import { Avatar } from "../people/avatar";
import { Card } from "../ui/card";
import { Text } from "../ui/text";

const Total = ({ value, label }: { value: number; label: string }) => (
  <View accessible className="min-w-1/3 grow pr-1">
    <Text className="text-2xl font-bold tabular-nums">{value}</Text>
    <Text variant="caption">{label}</Text>
  </View>
);

export const StoryTotals = ({ story: { partners, bothMetWeekCount } }: { story: Story }) => (
  <Card className="gap-4">
    {partners.length > 1 && (
      <View
        accessible
        className="flex-row flex-wrap items-baseline gap-x-2 border-b border-border pb-3"
      >
        <Text className="text-4xl font-bold tabular-nums">{bothMetWeekCount}</Text>
        <Text className="text-muted-foreground">
          {bothMetWeekCount === 1 ? "week" : "weeks"} you both met
        </Text>
      </View>
    )}
    {partners.map(({ userId, checkInCount, metWeekCount, longestStreakWeeks }) => (
      <View key={userId} className="flex-row items-center gap-4">
        <Avatar userId={userId} />
        <View className="flex-1 flex-row flex-wrap">
          <Total value={metWeekCount} label="Weeks met" />
          <Total value={longestStreakWeeks} label="Best run" />
          <Total value={checkInCount} label="Check-ins" />
        </View>
      </View>
    ))}
  </Card>
);
