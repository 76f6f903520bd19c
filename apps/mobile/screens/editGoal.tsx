import { getNextMonday, type LocalDate } from "@bothways/core/calendar/dates";
import { type Goal, goalFieldsSchema } from "@bothways/core/contract/goals";
import { canChangeStart, listUnstartedWeeks } from "@bothways/core/rules/weekProgress";
import { useNavigation } from "@react-navigation/native";

import { SubmitButton } from "@/components/form/submitButton";
import { useDiscardGuard } from "@/components/form/useDiscardGuard";
import { useFinishScreen } from "@/components/form/useFinishScreen";
import { getTextFieldProps, useSchemaForm } from "@/components/form/useSchemaForm";
import { CurrentGoal } from "@/components/goals/currentGoal";
import { EndGoalButton } from "@/components/goals/endGoalButton";
import { RestWeeks } from "@/components/goals/restWeeks";
import { StartField } from "@/components/goals/startField";
import { TargetField } from "@/components/goals/targetField";
import { TitleField } from "@/components/goals/titleField";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { useApiWrite } from "@/data/hooks/api";
import { useCurrentGoals } from "@/data/hooks/home";
import { useToday } from "@/data/hooks/time";
import { formatDate } from "@/lib/formatDates";
import type { ScreenProps } from "@/navigation/routes";

const formSchema = goalFieldsSchema.omit({ lengthWeeks: true });

const getStartChoice = (goal: Goal, today: LocalDate) => {
  const startsThisWeek = goal.status === "draft" ? goal.startsImmediately : goal.startDate <= today;
  if (startsThisWeek) return "today";
  return goal.startDate > getNextMonday(today) ? goal.startDate : "nextMonday";
};

const explainTargetChange = (goal: Goal, today: LocalDate) => {
  if (goal.status === "draft") return undefined;
  const [nextWeek] = listUnstartedWeeks(goal.weeks, today);
  return nextWeek
    ? `A new target applies from Monday ${formatDate(nextWeek.weekStart)}.`
    : "This is the last week, and it keeps its target.";
};

const EditGoalForm = ({ goal }: { goal: Goal }) => {
  const navigation = useNavigation();
  const today = useToday();
  const { activeGoal, draft } = useCurrentGoals(goal.ownerId);
  const isQueued = activeGoal !== undefined && goal.status === "draft";
  const currentStart = getStartChoice(goal, today);
  const updateGoal = useApiWrite("updateGoal", ["goals"]);
  const finishScreen = useFinishScreen();
  const { form, submitForm, isEdited, isSubmitting, submitError } = useSchemaForm({
    schema: formSchema,
    defaultValues: {
      title: goal.title,
      emoji: goal.emoji ?? "",
      weeklyTarget: goal.weeklyTarget,
      start: currentStart,
    },
    onSubmit: async ({ start, ...fields }) => {
      await updateGoal({
        params: { id: goal.id },
        body: start === currentStart ? fields : { ...fields, start },
      });
      finishScreen();
    },
  });
  useDiscardGuard(isEdited);

  return (
    <Screen
      title="Edit goal"
      footer={
        <SubmitButton
          label="Save"
          isLoading={isSubmitting}
          error={submitError}
          onPress={submitForm}
        />
      }
    >
      <form.Field name="title">
        {(title) => (
          <form.Field name="emoji">
            {(emoji) => (
              <TitleField title={getTextFieldProps(title)} emoji={getTextFieldProps(emoji)} />
            )}
          </form.Field>
        )}
      </form.Field>
      <form.Field name="weeklyTarget">
        {(field) => (
          <TargetField
            value={field.state.value}
            onChange={field.handleChange}
            explanation={explainTargetChange(goal, today)}
          />
        )}
      </form.Field>
      {canChangeStart(goal.weeks) && !isQueued && (
        <form.Field name="start">
          {(field) => <StartField value={field.state.value} onChange={field.handleChange} />}
        </form.Field>
      )}
      <RestWeeks goal={goal} />
      {!draft && (
        <Button
          variant="outline"
          label="Plan my next goal"
          disabled={isEdited}
          onPress={() => navigation.navigate("NewGoal")}
          className="-mb-2"
        />
      )}
      <EndGoalButton goal={goal} label="End goal" />
    </Screen>
  );
};

export const EditGoalScreen = ({ route }: ScreenProps<"EditGoal">) => (
  <CurrentGoal goalId={route.params.goalId}>{(goal) => <EditGoalForm goal={goal} />}</CurrentGoal>
);
