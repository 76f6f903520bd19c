import { checkInNoteSchema } from "@bothways/core/contract/checkIns";
import type { Goal, Week } from "@bothways/core/contract/goals";
import { TEXT_LIMITS } from "@bothways/core/limits";
import { findWeekByDate } from "@bothways/core/rules/weekProgress";
import { formatGoalTitle } from "@bothways/core/text/phrases";
import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";

import { WhenField } from "@/components/checkIns/whenField";
import { SubmitButton } from "@/components/form/submitButton";
import { TextField } from "@/components/form/textField";
import { useFinishScreen } from "@/components/form/useFinishScreen";
import { PhotoField, useIsPickingPhoto } from "@/components/media/photoField";
import { Sheet } from "@/components/ui/sheet";
import { useAccount, useHome } from "@/data/contexts";
import { useCheckInDraft } from "@/data/hooks/checkInDraft";
import { useLiveSession } from "@/data/hooks/liveSessions";
import { useToday } from "@/data/hooks/time";
import { playTapHaptic } from "@/lib/haptics";
import type { ScreenProps } from "@/navigation/routes";

const describeEffect = (week: Week | undefined) => {
  if (!week) return "Pick a time within this goal's weeks.";
  if (week.status === "met") return "Your week is met. This one's extra.";
  return week.count + 1 >= week.target
    ? "This one meets your week."
    : `This makes it ${week.count + 1} of ${week.target}.`;
};

const CheckInSheet = ({ goal }: { goal: Goal }) => {
  const { liveTimer } = useAccount();
  const { partner } = useHome();
  const today = useToday();
  const liveSession = useLiveSession(goal);
  const isPickingPhoto = useIsPickingPhoto();
  const finishScreen = useFinishScreen();
  const { draft, updateDraft, setPhoto, saveCheckIn } = useCheckInDraft(goal);
  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: saveCheckIn,
    onSuccess: () => {
      if (liveSession) liveTimer.end(liveSession.id);
      playTapHaptic();
      finishScreen();
    },
  });

  return (
    <Sheet
      title={formatGoalTitle(goal)}
      description={describeEffect(findWeekByDate(goal, draft.backdatedTo?.date ?? today))}
    >
      <PhotoField
        photo={draft.imageFileName === null ? null : { fileName: draft.imageFileName }}
        onChange={setPhoto}
      />
      <TextField
        multiline
        label="Note"
        placeholder="How did it go?"
        limit={TEXT_LIMITS.checkInNote}
        value={draft.note}
        onChangeText={(note) => updateDraft({ note })}
      />
      <WhenField
        value={draft.backdatedTo}
        onChange={(backdatedTo) => updateDraft({ backdatedTo })}
      />
      <SubmitButton
        label={partner ? `Check in and tell ${partner.displayName}` : "Save check-in"}
        disabled={isPickingPhoto || !checkInNoteSchema.safeParse(draft.note).success}
        isLoading={isPending || isSuccess}
        error={error}
        onPress={() => mutate()}
      />
    </Sheet>
  );
};

export const NewCheckInScreen = ({ navigation, route }: ScreenProps<"NewCheckIn">) => {
  const { goals, lastEndedGoal } = useHome();
  const goal = [...goals, lastEndedGoal].find((candidate) => candidate?.id === route.params.goalId);

  // The draft's note and photo are kept for the next check-in.
  useEffect(() => {
    if (!goal) navigation.goBack();
  }, [goal, navigation]);

  return goal ? <CheckInSheet goal={goal} /> : null;
};
