import type { Goal } from "@bothways/core/contract/goals";
import { useMutation } from "@tanstack/react-query";

import { useApiWrite } from "@/data/hooks/api";

import { SubmitButton } from "../form/submitButton";
import { askConfirmation } from "../ui/confirmation";

export const EndGoalButton = ({ goal, label }: { goal: Goal; label: string }) => {
  const { mutate, isPending, error } = useMutation({
    mutationFn: useApiWrite("endGoal", ["goals", "gifts"]),
  });

  const confirmEnd = () =>
    askConfirmation({
      title: `End “${goal.title}”?`,
      message: "Weeks you met stay met. Any gift stays wrapped and moves on to your next goal.",
      cancelLabel: "Keep going",
      confirmLabel: "End goal",
      onConfirm: () => mutate({ params: { id: goal.id } }),
    });

  return (
    <SubmitButton
      variant="destructive"
      label={label}
      isLoading={isPending}
      error={error}
      onPress={confirmEnd}
    />
  );
};
