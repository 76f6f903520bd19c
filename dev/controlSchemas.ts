import { instantInputSchema } from "@bothways/core/contract/fields";
import { noticeSchema } from "@bothways/core/contract/notices";
import { z } from "zod";

export const CONTROLS_PATH = "/_dev";

export const clockSchema = z.object({ now: instantInputSchema });

export const receiptRequestSchema = z.object({ expiresAt: instantInputSchema });

export const purchaseOutcomeSchema = z.object({
  outcome: z.enum(["purchased", "cancelled", "failed"]),
});
export type PurchaseOutcome = z.infer<typeof purchaseOutcomeSchema>["outcome"];

/** The `postMessage` data that tells the app in a browser that a notice was tapped. */
export const noticeTapMessageSchema = z.object({ tappedNotice: noticeSchema });
export type NoticeTapMessage = z.infer<typeof noticeTapMessageSchema>;
