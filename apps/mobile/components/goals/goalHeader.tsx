import { formatGoalTitle } from "@bothways/core/text/phrases";
import type { PropsWithChildren } from "react";
import { Pressable, View } from "react-native";

import { usePerson } from "@/data/hooks/home";

import { Avatar } from "../people/avatar";
import { Icon } from "../ui/icon";
import { Text } from "../ui/text";

type GoalHeaderProps = PropsWithChildren<{
  goal: { ownerId: string; title: string; emoji: string | null };
  /** Follows the owner's name under the title. */
  detail: string;
  onEdit?: () => void;
}>;

const TITLE_CLASS_NAME = "min-h-11 shrink grow basis-32 flex-row items-center gap-2";

/** The owner and title of a goal card. `children` are its badges and count. */
export const GoalHeader = ({ goal, detail, onEdit, children }: GoalHeaderProps) => {
  const owner = usePerson(goal.ownerId);
  const title = (
    <>
      <Avatar userId={goal.ownerId} />
      <View className="flex-1">
        <View className="flex-row items-center gap-0.5">
          <Text variant="heading" className="shrink">
            {formatGoalTitle(goal)}
          </Text>
          {onEdit && <Icon name="chevron-right" color="muted-foreground" />}
        </View>
        <Text variant="caption">
          {owner.label} · {detail}
        </Text>
      </View>
    </>
  );

  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-2">
      {onEdit ? (
        <Pressable
          role="button"
          aria-label={`Edit ${goal.title}, ${detail}`}
          onPress={onEdit}
          className={`${TITLE_CLASS_NAME} active:opacity-60`}
        >
          {title}
        </Pressable>
      ) : (
        <View className={TITLE_CLASS_NAME}>{title}</View>
      )}
      <View className="max-w-full flex-row flex-wrap items-center justify-end gap-2">
        {children}
      </View>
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
