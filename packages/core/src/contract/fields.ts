import { z } from "zod";

import { countGraphemes } from "../text/graphemes";
import { normalizeSingleLine, normalizeText } from "../text/normalize";

// The longest standard emoji has 15 UTF-16 code units. The cap bounds stacked combining marks.
const MAX_CODE_UNITS_PER_GRAPHEME = 16;

export const isWithinTextLimit = (text: string, limit: number) =>
  text.length <= limit ||
  (text.length <= limit * MAX_CODE_UNITS_PER_GRAPHEME && countGraphemes(text) <= limit);

export const formatTextLimit = (limit: number) =>
  `Keep it to ${limit.toLocaleString("en")} characters or fewer.`;

export const createRequiredLineSchema = (limit: number, emptyMessage: string) =>
  z
    .string(emptyMessage)
    .overwrite(normalizeSingleLine)
    .min(1, emptyMessage)
    .refine((text) => isWithinTextLimit(text, limit), formatTextLimit(limit));

/** Multi-line text. Blank text parses to null; an omitted field stays undefined. */
export const createOptionalTextSchema = (limit: number) =>
  z
    .string("This must be text.")
    .overwrite(normalizeText)
    .refine((text) => isWithinTextLimit(text, limit), formatTextLimit(limit))
    .transform((text) => (text === "" ? null : text))
    .nullish();

/** A token, receipt or other machine-made value: printable ASCII. */
export const createOpaqueStringSchema = (maxLength: number) =>
  z
    .string("This value is missing.")
    .trim()
    .max(maxLength, "This value is too long.")
    .regex(/^[ -~]+$/, "This value isn't valid.");

export const idSchema = z.guid("This must be a UUID.").toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });

const SUPPORTED_YEAR = /^(19[7-9]|2\d\d)\d-/;
const UNSUPPORTED_YEAR_MESSAGE = "The year must be between 1970 and 2999.";

export const dateSchema = z.iso
  .date({ error: "Use a date like 2027-01-11.", abort: true })
  .refine((date) => SUPPORTED_YEAR.test(date), UNSUPPORTED_YEAR_MESSAGE);

const INVALID_INSTANT_MESSAGE = "Use a time like 2027-01-11T18:30:00Z.";

const createInstantSchema = (precision?: number) =>
  z.iso
    .datetime({ offset: true, precision, error: INVALID_INSTANT_MESSAGE, abort: true })
    .refine((instant) => SUPPORTED_YEAR.test(instant), UNSUPPORTED_YEAR_MESSAGE);

export const instantSchema = createInstantSchema();

// Well inside the supported years, so that the instant's date is supported in every time zone.
const EARLIEST_INPUT_YEAR = 2000;

/** Parses to a Date. As ISO 8601 allows, a client may omit the seconds. */
export const instantInputSchema = z
  .union([instantSchema, createInstantSchema(z.TimePrecision.Minute)], INVALID_INSTANT_MESSAGE)
  .transform((instant) => new Date(instant))
  .refine(
    (instant) => instant.getUTCFullYear() >= EARLIEST_INPUT_YEAR,
    "That time is too long ago. Your phone's clock may be wrong.",
  );

export const timeOfDaySchema = z.iso.time({
  precision: z.TimePrecision.Minute,
  error: "Use a time like 18:30.",
});

export const pageQuerySchema = z.object({ cursor: createOpaqueStringSchema(200).optional() });

export const createPageSchema = <Item extends z.ZodType>(itemSchema: Item) =>
  z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });

export const errorResponseSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  }),
});
