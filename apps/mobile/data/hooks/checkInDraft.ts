import type { Goal } from "@bothways/core/contract/goals";
import { useEffect, useState } from "react";

import { ignoreError } from "@/lib/errors";
import { createId } from "@/lib/ids";
import { recoverPickedPhoto } from "@/lib/photos";
import { useStore } from "@/lib/stores/useStore";

import { useAccount, useServices } from "../contexts";

/** The draft of the check-in sheet. Each opening of the sheet makes at most one check-in. */
export const useCheckInDraft = (goal: Goal) => {
  const { checkInDraft } = useAccount();
  const { clock } = useServices();
  const [id] = useState(createId);

  useEffect(() => {
    // The sheet was open when the app last ran, perhaps behind the camera.
    if (checkInDraft.getState().openGoalId) {
      recoverPickedPhoto()
        .then((photo) => photo && checkInDraft.replacePhoto(photo))
        .catch(ignoreError);
    }
    void checkInDraft.update({ openGoalId: goal.id });
    return () => void checkInDraft.update({ openGoalId: null, backdatedTo: null });
  }, [checkInDraft, goal.id]);

  return {
    draft: useStore(checkInDraft),
    updateDraft: checkInDraft.update,
    setPhoto: checkInDraft.replacePhoto,
    saveCheckIn: () => checkInDraft.saveCheckIn({ id, goal, now: clock.getNow() }),
  };
};
