import { z } from "zod";

export const checkInDraftSchema = z.object({
  /** The id of the future check-in. If the app dies just after saving, saving the draft again adds nothing. */
  id: z.string().nullable().default(null),
  /** Set while the sheet is open, so that a restart opens it again. */
  openGoalId: z.string().nullable().default(null),
  note: z.string().default(""),
  imageFileName: z.string().nullable().default(null),
  /** Null for "Now". */
  backdatedTo: z.object({ date: z.string(), time: z.string() }).nullable().default(null),
});
export type CheckInDraft = z.infer<typeof checkInDraftSchema>;

export const EMPTY_CHECK_IN_DRAFT = checkInDraftSchema.parse({});
