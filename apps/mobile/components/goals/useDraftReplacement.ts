import { useHome } from "@/data/contexts";
import { useCurrentGoals } from "@/data/hooks/home";

import { askConfirmation } from "../ui/confirmation";

/** Returns `createGoal`, preceded by a confirmation when it would replace the user's draft. */
export const useDraftReplacement = (createGoal: () => void) => {
  const { draft } = useCurrentGoals(useHome().me.id);
  if (!draft) return createGoal;
  return () =>
    askConfirmation({
      title: `Replace “${draft.title}”?`,
      message:
        "It hasn't started yet. This goal takes its place, along with any gift wrapped for it.",
      cancelLabel: "Keep it",
      confirmLabel: "Replace",
      onConfirm: createGoal,
    });
};
