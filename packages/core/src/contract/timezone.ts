import { z } from "zod";

const INVALID_MESSAGE = "Use a time zone like Europe/London.";

// Constructing an Intl.DateTimeFormat is slow, and every check-in carries a zone. Lowercase keys
// bound this cache, and those of @date-fns/tz, by the number of IANA names.
const timezonesByLowercaseName = new Map<string, string>();

const resolveTimezone = (name: string) => {
  try {
    const resolved = new Intl.DateTimeFormat("en", { timeZone: name }).resolvedOptions().timeZone;
    // ICU maps some current names to legacy aliases, such as Asia/Kolkata to Asia/Calcutta.
    return resolved.toLowerCase() === name.toLowerCase() ? resolved : name;
  } catch {
    return undefined;
  }
};

export const timezoneSchema = z
  .string(INVALID_MESSAGE)
  .trim()
  .regex(/^[A-Za-z][\w+/-]{1,63}$/, INVALID_MESSAGE)
  .transform((name, context) => {
    const key = name.toLowerCase();
    const timezone = timezonesByLowercaseName.get(key) ?? resolveTimezone(name);
    if (timezone === undefined) {
      context.addIssue(INVALID_MESSAGE);
      return z.NEVER;
    }
    timezonesByLowercaseName.set(key, timezone);
    return timezone;
  });
