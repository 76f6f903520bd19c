import type { Week } from "@bothways/core/contract/goals";
import type { Hue } from "@bothways/core/contract/users";
import { getOtherHue } from "@bothways/core/rules/hue";
import { View } from "react-native";

import { HUE_BACKGROUNDS, HUE_BORDERS, mergeClassNames } from "@/lib/styles";

import { Icon } from "../ui/icon";
import { describeMetWeeks } from "./wording";

type WeekCellProps = { week: Week; isCurrent: boolean; hue: Hue };

const WeekCell = ({ week, isCurrent, hue }: WeekCellProps) => {
  const isMet = week.status === "met";
  return (
    <View
      className={mergeClassNames(
        "flex-1 items-center justify-center rounded-cell border-2",
        isMet || isCurrent ? HUE_BORDERS[hue] : "border-border",
      )}
    >
      <View
        className={mergeClassNames("absolute inset-x-0 bottom-0", HUE_BACKGROUNDS[hue])}
        style={{ height: `${isMet ? 100 : (week.count / week.target) * 100}%` }}
      />
      {isMet && <Icon name="check" size={14} />}
      {!isMet && week.isRest && <Icon name="moon" size={12} />}
    </View>
  );
};

type WeekCellsProps = {
  goal: { lengthWeeks: number; weeks: Week[] };
  /** Weeks after this one are drawn faint. */
  currentWeekIndex?: number;
  hue: Hue;
  hasGift: boolean;
};

/** One cell a week, each filling from the bottom, and then the gift in its giver's hue. */
export const WeekCells = ({ goal, currentWeekIndex = Infinity, hue, hasGift }: WeekCellsProps) => (
  <View
    accessible
    role="img"
    aria-label={`${describeMetWeeks(goal)}${hasGift ? ", with a gift at the end" : ""}`}
    className="h-7 flex-row gap-1"
  >
    {Array.from({ length: goal.lengthWeeks }, (_, index) => {
      const week = goal.weeks[index];
      return week && index <= currentWeekIndex ? (
        <WeekCell key={index} week={week} isCurrent={index === currentWeekIndex} hue={hue} />
      ) : (
        <View key={index} className="flex-1 rounded-cell border-2 border-muted bg-muted" />
      );
    })}
    <View
      className={mergeClassNames(
        "w-11 items-center justify-center rounded-cell",
        hasGift ? HUE_BACKGROUNDS[getOtherHue(hue)] : "border-2 border-dashed border-border",
      )}
    >
      <Icon name="gift" color={hasGift ? "foreground" : "muted-foreground"} />
    </View>
  </View>
);
