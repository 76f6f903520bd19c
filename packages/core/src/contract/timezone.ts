import { z } from "zod";

const INVALID_MESSAGE = "Use a time zone like Europe/London.";

// Every word is capitalised or in capitals: Asia/Kolkata, US/Eastern.
const CONVENTIONAL_CASE = /^[A-Z]([a-z]+|[A-Z]*)([/_-][A-Z]([a-z]+|[A-Z]*))*$/;

// Constructing an Intl.DateTimeFormat is slow, and every check-in carries a zone. Lowercase keys
// bound this cache by the number of IANA names.
const canonicalNamesByLowercaseName = new Map<string, string>();

const findCanonicalName = (name: string) => {
  const key = name.toLowerCase();
  try {
    const canonicalName =
      canonicalNamesByLowercaseName.get(key) ??
      new Intl.DateTimeFormat("en", { timeZone: name }).resolvedOptions().timeZone;
    canonicalNamesByLowercaseName.set(key, canonicalName);
    return canonicalName;
  } catch {
    return undefined;
  }
};

export const timezoneSchema = z
  .string(INVALID_MESSAGE)
  .trim()
  .regex(/^[A-Za-z][\w+/-]{1,63}$/, INVALID_MESSAGE)
  .transform((name, context) => {
    const canonicalName = findCanonicalName(name);
    if (canonicalName === undefined) {
      context.addIssue(INVALID_MESSAGE);
      return z.NEVER;
    }
    // ICU maps some current names to legacy ones (Asia/Kolkata to Asia/Calcutta), so an alias is kept
    // as sent. Other casings are not: @date-fns/tz caches a formatter for each distinct string.
    const isAlias = canonicalName.toLowerCase() !== name.toLowerCase();
    return isAlias && CONVENTIONAL_CASE.test(name) ? name : canonicalName;
  });
