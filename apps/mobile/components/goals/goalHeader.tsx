import { formatGoalTitle } from "@bothways/core/text/phrases";
import type { PropsWithChildren } from "react";
import { Pressable, useWindowDimensions, View } from "react-native";

import { usePerson } from "@/data/hooks/home";
import { mergeClassNames } from "@/lib/styles";

import { Avatar } from "../people/avatar";
import { Icon } from "../ui/icon";
import { Text } from "../ui/text";

type GoalHeaderProps = PropsWithChildren<{
  goal: { ownerId: string; title: string; emoji: string | null };
  /** Follows the owner's name under the title. */
  detail: string;
  onEdit?: () => void;
}>;

// Past either of these, the title gets a line to itself.
const MAX_INLINE_FONT_SCALE = 1.3;
const MAX_INLINE_TITLE_LENGTH = 24;

/** The owner and title of a goal card. `children` are its badges and count. */
export const GoalHeader = ({ goal, detail, onEdit, children }: GoalHeaderProps) => {
  const owner = usePerson(goal.ownerId);
  const isLongTitle =
    useWindowDimensions().fontScale > MAX_INLINE_FONT_SCALE ||
    goal.title.length > MAX_INLINE_TITLE_LENGTH;
  const titleClassName = mergeClassNames(
    "min-h-11 shrink grow flex-row items-center gap-2",
    isLongTitle ? "basis-full" : "basis-[9rem]",
  );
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
          className={`${titleClassName} active:opacity-60`}
        >
          {title}
        </Pressable>
      ) : (
        <View className={titleClassName}>{title}</View>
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
