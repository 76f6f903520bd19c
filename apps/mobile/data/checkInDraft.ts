import { checkInNoteSchema } from "@bothways/core/contract/checkIns";
import type { Goal } from "@bothways/core/contract/goals";
import { parseInput } from "@bothways/core/contract/parseInput";
import { ApiError } from "@bothways/core/errors";
import { resolveCheckInTimes } from "@bothways/core/rules/clientTime";
import { findWeekByDate } from "@bothways/core/rules/weekProgress";
import { parseISO } from "date-fns/parseISO";
import { z } from "zod";

import { throwSaveFailure, UserFacingError } from "@/lib/errors";
import type { ImageStore, LocalImage } from "@/lib/localImage";
import type { KeyValueStorage } from "@/lib/stores/keyValueStorage";
import { loadPersistedStore } from "@/lib/stores/persistedStore";

import { createCheckInItem } from "./queue/createItem";
import type { Queue } from "./queue/queue";

const checkInDraftSchema = z.object({
  /** Set while the sheet is open, so that a restart opens it again. */
  openGoalId: z.string().nullable().default(null),
  note: z.string().default(""),
  imageFileName: z.string().nullable().default(null),
  /** Null for "Now". */
  backdatedTo: z.object({ date: z.string(), time: z.string() }).nullable().default(null),
  /** Set at Save, so that a restart can tell whether the draft is already in the queue. */
  queueItemId: z.string().nullable().default(null),
});
export type CheckInDraft = z.infer<typeof checkInDraftSchema>;

const EMPTY_DRAFT = checkInDraftSchema.parse({});

type DraftDependencies = {
  storage: KeyValueStorage;
  key: string;
  imageStore: ImageStore;
  queue: Queue;
};

type SaveOptions = { id: string; goal: Goal; now: Date };

const convertDraftToItem = (
  { note, imageFileName, backdatedTo }: CheckInDraft,
  { id, goal, now }: SaveOptions,
) => {
  const at = backdatedTo ? parseISO(`${backdatedTo.date}T${backdatedTo.time}`) : now;
  if (at > now) throw new UserFacingError("That time hasn't come yet. Pick an earlier one.");

  const item = createCheckInItem({
    ...resolveCheckInTimes({ at }, now),
    id,
    goal,
    note: parseInput(checkInNoteSchema, note) ?? null,
    imageFileName,
  });
  if (!findWeekByDate(goal, item.localDate))
    throw new ApiError(item.localDate < goal.startDate ? "beforeGoalStart" : "afterGoalEnd");
  return item;
};

/** Loads the check-in being written. It is stored as it changes, so it survives the app being killed. */
export const loadCheckInDraft = async ({ storage, key, imageStore, queue }: DraftDependencies) => {
  const draft = await loadPersistedStore({ storage, key, schema: checkInDraftSchema });
  if (queue.getState().some(({ id }) => id === draft.getState().queueItemId))
    await draft.update(EMPTY_DRAFT);
  let lastSavedId: string | undefined;

  return {
    ...draft,
    replacePhoto: async (photo: LocalImage | null) => {
      const imageFileName = photo && (await imageStore.saveImage(photo).catch(throwSaveFailure));
      const previousFileName = draft.getState().imageFileName;
      await draft.update({ imageFileName });
      await queue.deleteUnusedImage(previousFileName);
    },
    /** Resolves once the check-in is in the durable queue. Repeating `id`, as a double tap does, adds nothing. */
    saveCheckIn: async (options: SaveOptions) => {
      if (options.id === lastSavedId) return;
      const item = convertDraftToItem(draft.getState(), options);
      await draft.update({ queueItemId: item.id });
      await queue.enqueue(item);
      lastSavedId = item.id;
      await draft.update(EMPTY_DRAFT);
    },
  };
};
