import type { z } from "zod";

import { ApiError, ERRORS } from "../errors";

/** Parses `value`, or throws `invalidInput` with the first message of each invalid field. */
export const parseInput = <Schema extends z.ZodType>(schema: Schema, value: unknown) => {
  // Zod's default messages are not fit to show, and apply wherever a schema declares none.
  const result = schema.safeParse(value, { error: () => ERRORS.invalidInput.message });
  if (result.success) return result.data;

  const fields: Record<string, string> = {};
  for (const { path, message } of result.error.issues) {
    if (path.length > 0) fields[path.join(".")] ??= message;
  }
  throw new ApiError("invalidInput", { message: result.error.issues[0]?.message, fields });
};
