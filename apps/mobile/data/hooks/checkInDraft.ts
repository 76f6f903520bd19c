import { checkInNoteSchema } from "@bothways/core/contract/checkIns";
import type { Goal } from "@bothways/core/contract/goals";
import { parseInput } from "@bothways/core/contract/parseInput";
import { ApiError } from "@bothways/core/errors";
import { resolveCheckInTimes } from "@bothways/core/rules/clientTime";
import { findWeekByDate } from "@bothways/core/rules/weekProgress";
import { parseISO } from "date-fns/parseISO";
import { useEffect } from "react";

import { throwSaveFailure, UserFacingError } from "@/lib/errors";
import { createId } from "@/lib/ids";
import type { LocalImage } from "@/lib/localImage";
import { recoverPickedPhoto } from "@/lib/photos";
import { useStore } from "@/lib/stores/useStore";

import type { Account } from "../account";
import { EMPTY_CHECK_IN_DRAFT } from "../checkInDraft";
import { useAccount, useServices } from "../contexts";
import { createCheckInItem } from "../queue/createItem";

const replaceDraftPhoto = async (
  { checkInDraft, imageStore }: Account,
  photo: LocalImage | null,
) => {
  const previousFileName = checkInDraft.getState().imageFileName;
  const imageFileName = photo && (await imageStore.saveImage(photo).catch(throwSaveFailure));
  await checkInDraft.update({ imageFileName });
  if (previousFileName) await imageStore.deleteImage(previousFileName);
};

const enqueueDraft = async ({ checkInDraft, queue }: Account, goal: Goal, now: Date) => {
  const { id, note, imageFileName, backdatedTo } = checkInDraft.getState();
  const at = backdatedTo ? parseISO(`${backdatedTo.date}T${backdatedTo.time}`) : now;
  if (at > now) throw new UserFacingError("That time hasn't come yet. Pick an earlier one.");

  const item = createCheckInItem({
    ...resolveCheckInTimes({ at }, now),
    id: id ?? createId(),
    goal,
    note: parseInput(checkInNoteSchema, note) ?? null,
    imageFileName,
  });
  if (!findWeekByDate(goal, item.localDate))
    throw new ApiError(item.localDate < goal.startDate ? "beforeGoalStart" : "afterGoalEnd");
  await queue.enqueue(item);
  await checkInDraft.update(EMPTY_CHECK_IN_DRAFT);
};

/** The check-in being written. It is stored as it changes, so it survives the app being killed. */
export const useCheckInDraft = (goal: Goal) => {
  const account = useAccount();
  const { clock } = useServices();
  const { checkInDraft } = account;

  useEffect(() => {
    const { id, openGoalId } = checkInDraft.getState();
    // The sheet was open when the app last ran, perhaps behind the camera.
    if (openGoalId)
      void recoverPickedPhoto().then((photo) => photo && replaceDraftPhoto(account, photo));
    void checkInDraft.update({ id: id ?? createId(), openGoalId: goal.id });
    return () => void checkInDraft.update({ id: null, openGoalId: null, backdatedTo: null });
  }, [account, checkInDraft, goal.id]);

  return {
    draft: useStore(checkInDraft),
    updateDraft: checkInDraft.update,
    setPhoto: (photo: LocalImage | null) => replaceDraftPhoto(account, photo),
    /** Resolves once the check-in is in the durable queue. */
    saveCheckIn: () => enqueueDraft(account, goal, clock.getNow()),
  };
};
