import { getWeekdayIndex } from "@bothways/core/calendar/dates";
import { type Goal, goalFieldsSchema } from "@bothways/core/contract/goals";
import { DEFAULT_GOAL_LENGTH_WEEKS } from "@bothways/core/limits";
import { formatGoalTitle, getPartnerName } from "@bothways/core/text/phrases";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { LaterButton } from "@/components/form/laterButton";
import { SubmitButton } from "@/components/form/submitButton";
import { useDiscardGuard } from "@/components/form/useDiscardGuard";
import { useFinishScreen } from "@/components/form/useFinishScreen";
import { getTextFieldProps, useSchemaForm } from "@/components/form/useSchemaForm";
import { LengthField } from "@/components/goals/lengthField";
import { NewGoalStart } from "@/components/goals/newGoalStart";
import { TargetField } from "@/components/goals/targetField";
import { TitleField } from "@/components/goals/titleField";
import { useDraftReplacement } from "@/components/goals/useDraftReplacement";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { useHome } from "@/data/contexts";
import { useApiWrite } from "@/data/hooks/api";
import { useFirstRunStep } from "@/data/hooks/firstRun";
import { useCurrentGoals, useIsSharedGoal, usePartnerName } from "@/data/hooks/home";
import { useToday } from "@/data/hooks/time";
import { createId } from "@/lib/ids";
import { RETURN_TO_ROOT, type ScreenProps } from "@/navigation/routes";

const DEFAULT_VALUES = {
  title: "",
  emoji: "",
  weeklyTarget: 3,
  lengthWeeks: DEFAULT_GOAL_LENGTH_WEEKS,
};

const JoinInsteadButton = ({ goal }: { goal: Goal }) => {
  const navigation = useNavigation();
  const partnerName = usePartnerName();
  if (useIsSharedGoal(goal)) return null;
  return (
    <Button
      variant="ghost"
      label={`Or join ${partnerName}: ${formatGoalTitle(goal)}`}
      onPress={() => navigation.navigate("JoinGoal", { goalId: goal.id })}
    />
  );
};

export const NewGoalScreen = ({ route }: ScreenProps<"FirstGoal" | "NewGoal">) => {
  const isFirstGoal = route.name === "FirstGoal";
  const finishFirstRun = useFirstRunStep(isFirstGoal);
  const { me, partner, gifts } = useHome();
  const partnerName = usePartnerName();
  const partnerGoals = useCurrentGoals(partner?.id);
  const partnerGoal = partnerGoals.activeGoal ?? partnerGoals.draft;
  const needsGift = !gifts.some((gift) => gift.giverId === me.id && gift.status === "wrapped");

  const isMonday = getWeekdayIndex(useToday()) === 0;
  const [id] = useState(createId);
  const createGoal = useApiWrite("createGoal", ["goals", "gifts"]);
  const finishScreen = useFinishScreen();
  const { form, submitForm, isEdited, isSubmitting, submitError } = useSchemaForm({
    schema: goalFieldsSchema,
    // A goal ends on a Monday, and going again that day should not leave a week empty.
    defaultValues: {
      ...DEFAULT_VALUES,
      ...route.params,
      start: route.params && isMonday ? "today" : "nextMonday",
    },
    onSubmit: async (fields) => {
      await createGoal({ body: { id, ...fields } });
      // After the first goal, the root screen changes by itself.
      if (!isFirstGoal) finishScreen(needsGift ? StackActions.replace("WrapGift") : RETURN_TO_ROOT);
    },
  });
  const confirmAndSubmit = useDraftReplacement(submitForm);
  useDiscardGuard(isEdited);

  return (
    <Screen
      title={"What do you want to do more\u00A0of?"}
      description={`${getPartnerName(partner)} picks their own.`}
      action={isFirstGoal && <LaterButton hasUnsavedInput={isEdited} onPostpone={finishFirstRun} />}
      footer={
        <SubmitButton
          label={needsGift ? `Next: wrap a gift for ${partnerName}` : "Set my goal"}
          isLoading={isSubmitting}
          error={submitError}
          onPress={confirmAndSubmit}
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
        {(field) => <TargetField value={field.state.value} onChange={field.handleChange} />}
      </form.Field>
      <form.Field name="lengthWeeks">
        {(field) => <LengthField value={field.state.value} onChange={field.handleChange} />}
      </form.Field>
      <form.Field name="start">
        {(field) => <NewGoalStart value={field.state.value} onChange={field.handleChange} />}
      </form.Field>
      {partnerGoal && <JoinInsteadButton goal={partnerGoal} />}
    </Screen>
  );
};
