import type { Goal } from "@bothways/core/contract/goals";
import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";

import { useAccount, useServices } from "@/data/contexts";
import { useApiWrite } from "@/data/hooks/api";
import { useLiveSession } from "@/data/hooks/liveSessions";
import { useToday } from "@/data/hooks/time";
import { playTapHaptic } from "@/lib/haptics";
import { createId } from "@/lib/ids";

import { SubmitButton } from "../form/submitButton";
import { describeRemainingDays } from "../goals/wording";
import { useMemberAction } from "../membership/useMemberAction";
import { Button } from "../ui/button";
import { ButtonPair } from "../ui/buttonPair";
import { showErrorToast } from "../ui/toast";

const StartTodayButton = ({ goal }: { goal: Goal }) => {
  const withMembership = useMemberAction();
  const { mutate, isPending, error } = useMutation({
    mutationFn: useApiWrite("updateGoal", ["goals"]),
  });
  const today = useToday();
  const startToday = () => mutate({ params: { id: goal.id }, body: { start: "today" } });
  return (
    <SubmitButton
      variant="outline"
      label={`Start today, with ${describeRemainingDays(today)}`}
      isLoading={isPending}
      error={error}
      onPress={withMembership(startToday)}
    />
  );
};

export const CheckInActions = ({ goal }: { goal: Goal }) => {
  const navigation = useNavigation();
  const withMembership = useMemberAction();
  const { liveTimer } = useAccount();
  const { clock } = useServices();
  const liveSession = useLiveSession(goal);
  if (useToday() < goal.startDate) return <StartTodayButton goal={goal} />;

  const startTimer = () => {
    playTapHaptic();
    liveTimer
      .start({ id: createId(), goalId: goal.id, startedAt: clock.getNow().toISOString() })
      .catch(showErrorToast);
  };

  return (
    <ButtonPair>
      <Button
        icon="check"
        label={liveSession ? "Finish" : "Check in"}
        onPress={withMembership(() => navigation.navigate("NewCheckIn", { goalId: goal.id }))}
      />
      {liveSession ? (
        <Button
          variant="outline"
          icon="x"
          label="Cancel"
          onPress={() => liveTimer.end(liveSession.id)}
        />
      ) : (
        <Button
          variant="outline"
          icon="play"
          label="Doing it now"
          onPress={withMembership(startTimer)}
        />
      )}
    </ButtonPair>
  );
};
