import { getWeekStart } from "@bothways/core/calendar/dates";
import type { Goal, Week } from "@bothways/core/contract/goals";
import { useMutation } from "@tanstack/react-query";

import { useApiWrite } from "@/data/hooks/api";
import { usePartnerName } from "@/data/hooks/home";
import { useToday } from "@/data/hooks/time";
import { formatWeekRange } from "@/lib/formatDates";

import { Field } from "../form/field";
import { RowGroup, SwitchRow } from "../ui/rows";
import { Text } from "../ui/text";
import { showErrorToast } from "../ui/toast";

const OFFERED_WEEK_COUNT = 2;

const RestWeekSwitch = ({ week }: { week: Week }) => {
  const { mutate, isPending, variables } = useMutation({
    mutationFn: useApiWrite("updateWeek", ["goals"]),
    onError: showErrorToast,
    scope: { id: week.id },
  });
  return (
    <SwitchRow
      icon="moon"
      label={`Rest ${formatWeekRange(week.weekStart)}`}
      isOn={isPending ? variables.body.isRest : week.isRest}
      onChange={(isRest) =>
        mutate({ params: { id: week.goalId, weekIndex: week.weekIndex }, body: { isRest } })
      }
    />
  );
};

export const RestWeeks = ({ goal }: { goal: Goal }) => {
  const thisMonday = getWeekStart(useToday());
  const partnerName = usePartnerName();
  const weeks = goal.weeks
    .filter((week) => week.weekStart >= thisMonday && !week.closedAt)
    .slice(0, OFFERED_WEEK_COUNT);
  if (weeks.length === 0) return null;

  return (
    <Field label="Unwell or away?">
      <RowGroup>
        {weeks.map((week) => (
          <RestWeekSwitch key={week.id} week={week} />
        ))}
      </RowGroup>
      <Text variant="description">
        A rest week pauses your reminders and lets {partnerName} know. Your target stays the same.
      </Text>
    </Field>
  );
};
