import { addCalendarDays, type LocalDate } from "@bothways/core/calendar/dates";
import type { Week } from "@bothways/core/contract/goals";
import type { Hue } from "@bothways/core/contract/users";
import { View } from "react-native";

import { HUE_BACKGROUNDS, HUE_BORDERS, mergeClassNames } from "@/lib/styles";
import { WEEKDAY_NAMES } from "@/lib/weekdays";

import { Icon } from "../ui/icon";
import { Text } from "../ui/text";

type DayCellProps = { name: string; count: number; isToday: boolean; isFuture: boolean; hue: Hue };

const DayCell = ({ name, count, isToday, isFuture, hue }: DayCellProps) => (
  <View
    className={mergeClassNames(
      "h-12 flex-1 items-center justify-center rounded-cell border-2 border-border pt-2",
      isFuture && "border-muted bg-muted",
      count > 0 && [HUE_BACKGROUNDS[hue], HUE_BORDERS[hue]],
    )}
  >
    <Text
      allowFontScaling={false}
      className={mergeClassNames(
        "absolute top-0 left-1 text-[12px]",
        count === 0 && !isToday && "text-muted-foreground",
        isToday && "font-bold underline",
      )}
    >
      {name.charAt(0)}
    </Text>
    {count === 1 && <Icon name="check" />}
    {count > 1 && (
      <Text allowFontScaling={false} className="text-[16px] font-semibold">
        {count}
      </Text>
    )}
  </View>
);

const describeDays = (dayCounts: Week["dayCounts"]) => {
  const doneDays = WEEKDAY_NAMES.flatMap((name, index) => {
    const count = dayCounts[index] ?? 0;
    if (count === 0) return [];
    return count === 1 ? name : `${name} ${count} times`;
  });
  return doneDays.length > 0 ? `Done on ${doneDays.join(", ")}` : "No days done";
};

export const DayCells = ({ week, today, hue }: { week: Week; today: LocalDate; hue: Hue }) => (
  <View accessible role="img" aria-label={describeDays(week.dayCounts)} className="flex-row gap-1">
    {WEEKDAY_NAMES.map((name, index) => {
      const date = addCalendarDays(week.weekStart, index);
      return (
        <DayCell
          key={name}
          name={name}
          count={week.dayCounts[index] ?? 0}
          isToday={date === today}
          isFuture={date > today}
          hue={hue}
        />
      );
    })}
  </View>
);
