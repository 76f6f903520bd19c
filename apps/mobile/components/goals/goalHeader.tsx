import { formatGoalTitle } from "@bothways/core/text/phrases";
import type { PropsWithChildren, ReactNode } from "react";
import { Pressable, View } from "react-native";

import { usePerson } from "@/data/hooks/home";

import { Avatar } from "../people/avatar";
import { Icon } from "../ui/icon";
import { Text } from "../ui/text";

type GoalHeaderProps = PropsWithChildren<{
  goal: { ownerId: string; title: string; emoji: string | null };
  /** Follows the owner's name under the title. */
  detail: string;
  /** Share the title's line, so that their coming and going does not rewrap `detail`. */
  badges?: ReactNode;
  onEdit?: () => void;
}>;

const GoalTitle = ({ goal, onEdit }: Pick<GoalHeaderProps, "goal" | "onEdit">) => {
  const title = (
    <Text variant="heading" className="shrink">
      {formatGoalTitle(goal)}
    </Text>
  );
  if (!onEdit) return title;
  return (
    <Pressable
      role="button"
      aria-label={`Edit ${goal.title}`}
      onPress={onEdit}
      className="-my-2.5 min-h-11 shrink grow flex-row items-center gap-0.5 py-2.5 active:opacity-60"
    >
      {title}
      <Icon name="chevron-right" color="muted-foreground" />
    </Pressable>
  );
};

/** The owner and title of a goal card. `children` go at the end of the row. */
export const GoalHeader = ({ goal, detail, badges, onEdit, children }: GoalHeaderProps) => {
  const { label } = usePerson(goal.ownerId);
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-2">
      <Avatar userId={goal.ownerId} />
      <View className="shrink grow basis-1/2">
        <View className="min-h-6 flex-row flex-wrap items-center justify-between gap-1">
          <GoalTitle goal={goal} onEdit={onEdit} />
          <View className="max-w-full flex-row flex-wrap gap-1">{badges}</View>
        </View>
        <Text variant="caption">
          {label} · {detail}
        </Text>
      </View>
      {children}
    </View>
  );
};

export const WeekCount = ({
  week,
  period,
}: {
  week: { count: number; target: number };
  period: string;
}) => (
  <View accessible role="img" aria-label={`${week.count} of ${week.target} ${period}`}>
    <Text maxFontSizeMultiplier={1.3} className="text-[30px] font-bold tabular-nums">
      {week.count}
      <Text maxFontSizeMultiplier={1.3} className="text-[20px] font-light text-muted-foreground">
        /{week.target}
      </Text>
    </Text>
  </View>
);
