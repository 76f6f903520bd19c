import { addCalendarDays } from "@bothways/core/calendar/dates";
import type { RecapSummary } from "@bothways/core/contract/recaps";
import { formatGoalTitle } from "@bothways/core/text/phrases";
import { useNavigation } from "@react-navigation/native";
import { Pressable, View } from "react-native";

import { usePartnerName } from "@/data/hooks/home";
import { useToday } from "@/data/hooks/time";
import { formatWeekRange, formatYearSuffix } from "@/lib/formatDates";

import { Avatar } from "../people/avatar";
import { Card } from "../ui/card";
import { Icon } from "../ui/icon";
import { Text } from "../ui/text";
import { WeekBadges } from "./weekResult";
import { getRecapHeadline } from "./wording";

const PartnerLines = ({ userId, weeks }: RecapSummary["partners"][number]) => (
  <View className="flex-row gap-2">
    <Avatar userId={userId} isSmall />
    <View className="flex-1 justify-center gap-2">
      {weeks.length === 0 && <Text variant="description">No goal this week</Text>}
      {weeks.map((week) => (
        <View key={week.id} className="flex-row flex-wrap items-center justify-end gap-2">
          <Text numberOfLines={1} className="shrink grow basis-[5rem] text-sm">
            {formatGoalTitle({ title: week.goalTitle, emoji: week.goalEmoji })}
          </Text>
          <WeekBadges week={week} userId={userId} />
          <Text variant="label" className="tabular-nums">
            {week.count} of {week.target}
          </Text>
        </View>
      ))}
    </View>
  </View>
);

export const RecapCard = ({ recap }: { recap: RecapSummary }) => {
  const navigation = useNavigation();
  const today = useToday();
  const partnerName = usePartnerName();
  const { weekStart, partners } = recap;
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate("Recap", { weekStart })}
      className="px-4 pb-4 active:opacity-60"
    >
      <Card>
        <View className="flex-row items-center gap-2">
          <View className="flex-1 gap-0.5">
            <Text variant="heading">{getRecapHeadline(recap, partnerName)}</Text>
            <Text variant="caption">
              {formatWeekRange(weekStart)}
              {formatYearSuffix(addCalendarDays(weekStart, 6), today)}
            </Text>
          </View>
          <Icon name="chevron-right" size={18} color="muted-foreground" />
        </View>
        {partners.map((partner) => (
          <PartnerLines key={partner.userId} {...partner} />
        ))}
      </Card>
    </Pressable>
  );
};
