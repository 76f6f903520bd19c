import {
  addCalendarDays,
  addCalendarWeeks,
  getWeekStart,
  type LocalDate,
} from "@bothways/core/calendar/dates";
import { addMonths } from "date-fns/addMonths";
import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import { View } from "react-native";

import { useHome } from "@/data/contexts";
import { useApiQuery } from "@/data/hooks/api";
import { usePerson } from "@/data/hooks/home";
import { useToday } from "@/data/hooks/time";
import { formatDate, getDeviceDate } from "@/lib/formatDates";
import { HUE_BACKGROUNDS, mergeClassNames } from "@/lib/styles";
import { WEEKDAY_NAMES } from "@/lib/weekdays";

import { ErrorMessage } from "../form/errorMessage";
import { IconButton } from "../ui/button";
import { Card } from "../ui/card";
import { Text } from "../ui/text";

const MAX_WEEKS_IN_MONTH = 6;

/** Each partner fills their own half of a day, so position tells them apart as well as colour. */
const DayHalves = ({ userIds }: { userIds: string[] }) => {
  const { me, partner } = useHome();
  const partnerHue = usePerson(partner?.id).hue;
  return (
    <View className="h-4 flex-row overflow-hidden rounded-cell bg-muted">
      <View
        className={mergeClassNames("flex-1", userIds.includes(me.id) && HUE_BACKGROUNDS[me.hue])}
      />
      {partner && (
        <View
          className={mergeClassNames(
            "flex-1",
            userIds.includes(partner.id) && HUE_BACKGROUNDS[partnerHue],
          )}
        />
      )}
    </View>
  );
};

const CalendarDay = ({ date, userIds }: { date: LocalDate; userIds: string[] }) => {
  const { me, partner } = useHome();
  const isToday = date === useToday();
  const names = [
    userIds.includes(me.id) && "you",
    partner && userIds.includes(partner.id) && partner.displayName,
  ].filter(Boolean);
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatDate(date)}: ${names.join(" and ") || "nobody"} checked in`}
      className="h-10 flex-1 justify-between rounded-cell bg-muted pt-0.5"
    >
      <Text
        allowFontScaling={false}
        className={mergeClassNames(
          "text-center text-[13px]",
          userIds.length > 0 ? "font-medium" : "text-muted-foreground",
          isToday && "font-bold text-foreground underline",
        )}
      >
        {formatDate(date, "d")}
      </Text>
      <DayHalves userIds={userIds} />
    </View>
  );
};

const LegendItem = ({ userId }: { userId: string }) => {
  const { label } = usePerson(userId);
  return (
    <View className="shrink flex-row items-center gap-1.5">
      <View className="w-8">
        <DayHalves userIds={[userId]} />
      </View>
      <Text variant="caption" className="shrink">
        {label}
      </Text>
    </View>
  );
};

export const StoryCalendar = ({ firstDate }: { firstDate: LocalDate }) => {
  const { me, partner } = useHome();
  const today = useToday();
  const [monthOffset, setMonthOffset] = useState(0);
  const month = getDeviceDate(addMonths(parseISO(today), monthOffset)).slice(0, 7);
  const monthStart = `${month}-01`;
  const { data, error } = useApiQuery("getStoryMonth", { params: { month } });

  const weekStarts = Array.from({ length: MAX_WEEKS_IN_MONTH }, (_, index) =>
    addCalendarWeeks(getWeekStart(monthStart), index),
  ).filter((weekStart) => weekStart.slice(0, 7) <= month);
  const listUserIds = (date: LocalDate) =>
    data?.days.filter((day) => day.date === date).map((day) => day.userId) ?? [];

  return (
    <Card className="gap-1 pt-2">
      <View aria-live="polite" className="-mr-2 flex-row items-center">
        <Text variant="heading" role="heading" className="flex-1">
          {formatDate(monthStart, "MMMM yyyy")}
        </Text>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          disabled={monthStart <= firstDate}
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <IconButton
          icon="chevron-right"
          label="Next month"
          disabled={monthOffset >= 0}
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </View>
      <View aria-hidden className="flex-row gap-1">
        {WEEKDAY_NAMES.map((name) => (
          <Text key={name} variant="caption" className="flex-1 text-center">
            {name.charAt(0)}
          </Text>
        ))}
      </View>
      {weekStarts.map((weekStart) => (
        <View key={weekStart} className="flex-row gap-1">
          {WEEKDAY_NAMES.map((name, index) => {
            const date = addCalendarDays(weekStart, index);
            return date.startsWith(month) ? (
              <CalendarDay key={name} date={date} userIds={listUserIds(date)} />
            ) : (
              <View key={name} className="flex-1" />
            );
          })}
        </View>
      ))}
      <View className="flex-row gap-4 pt-2">
        <LegendItem userId={me.id} />
        {partner && <LegendItem userId={partner.id} />}
      </View>
      {!data && <ErrorMessage error={error} />}
    </Card>
  );
};
