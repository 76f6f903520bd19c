import { type Goal, goalFieldsSchema } from "@bothways/core/contract/goals";
import { formatCount } from "@bothways/core/text/phrases";
import { useState } from "react";

import { SubmitButton } from "@/components/form/submitButton";
import { useFinishScreen } from "@/components/form/useFinishScreen";
import { useSchemaForm } from "@/components/form/useSchemaForm";
import { CurrentGoal } from "@/components/goals/currentGoal";
import { GoalHeader } from "@/components/goals/goalHeader";
import { NewGoalStart } from "@/components/goals/newGoalStart";
import { TargetField } from "@/components/goals/targetField";
import { useDraftReplacement } from "@/components/goals/useDraftReplacement";
import { describeTarget } from "@/components/goals/wording";
import { Card } from "@/components/ui/card";
import { Screen } from "@/components/ui/screen";
import { useApiWrite } from "@/data/hooks/api";
import { usePartnerName } from "@/data/hooks/home";
import { createId } from "@/lib/ids";
import { RETURN_TO_ROOT, type ScreenProps } from "@/navigation/routes";

const formSchema = goalFieldsSchema.pick({ weeklyTarget: true, start: true });

const JoinGoalForm = ({ goal }: { goal: Goal }) => {
  const [id] = useState(createId);
  const joinGoal = useApiWrite("joinGoal", ["goals", "gifts"]);
  const finishScreen = useFinishScreen();
  const { form, submitForm, isSubmitting, submitError } = useSchemaForm({
    schema: formSchema,
    defaultValues: { weeklyTarget: goal.weeklyTarget, start: "nextMonday" },
    onSubmit: async (fields) => {
      await joinGoal({ params: { id: goal.id }, body: { id, ...fields } });
      finishScreen(RETURN_TO_ROOT);
    },
  });
  const confirmAndSubmit = useDraftReplacement(submitForm);
  const partnerName = usePartnerName();

  return (
    <Screen
      title={`Join ${partnerName}`}
      description="The same goal at your own pace, with your own progress."
      footer={
        <SubmitButton
          label="Join goal"
          isLoading={isSubmitting}
          error={submitError}
          onPress={confirmAndSubmit}
        />
      }
    >
      <Card>
        <GoalHeader
          goal={goal}
          detail={`${describeTarget(goal.weeklyTarget)} for ${formatCount(goal.lengthWeeks, "week")}`}
        />
      </Card>
      <form.Field name="weeklyTarget">
        {(field) => <TargetField value={field.state.value} onChange={field.handleChange} />}
      </form.Field>
      <form.Field name="start">
        {(field) => <NewGoalStart value={field.state.value} onChange={field.handleChange} />}
      </form.Field>
    </Screen>
  );
};

export const JoinGoalScreen = ({ route }: ScreenProps<"JoinGoal">) => (
  <CurrentGoal goalId={route.params.goalId}>{(goal) => <JoinGoalForm goal={goal} />}</CurrentGoal>
);
