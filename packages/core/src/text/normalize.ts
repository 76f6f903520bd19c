const LINE_BREAKS = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
const CONTROL_CHARACTERS = /[^\P{Cc}\n\t]/gu;
// With the `u` flag a valid pair is one code point, so only unpaired surrogates match.
const LONE_SURROGATES = /[\uD800-\uDFFF]/gu;
const BLANK_CHARACTER = /[\s\u200B\u200E\u200F\u2060]/;

const trimBlankCharacters = (text: string) => {
  let start = 0;
  let end = text.length;
  while (start < end && BLANK_CHARACTER.test(text.charAt(start))) start += 1;
  while (end > start && BLANK_CHARACTER.test(text.charAt(end - 1))) end -= 1;
  return text.slice(start, end);
};

/** Trims `text`, converts line breaks to LF and removes what PostgreSQL cannot store. */
export const normalizeText = (text: string) =>
  trimBlankCharacters(
    text.replace(LINE_BREAKS, "\n").replace(CONTROL_CHARACTERS, "").replace(LONE_SURROGATES, ""),
  );

export const normalizeSingleLine = (text: string) => normalizeText(text).replace(/\s+/g, " ");

/** Uppercases a typed or pasted code, folds full-width forms and removes spaces and dashes. */
export const normalizeCode = (text: string) =>
  text
    .normalize("NFKC")
    .replace(/[\s\p{Pd}\p{Cf}\u2212]/gu, "")
    .toUpperCase();

export const normalizeEmail = (text: string) =>
  text
    .normalize("NFKC")
    .replace(/\p{Cf}/gu, "")
    .trim()
    .toLowerCase();
