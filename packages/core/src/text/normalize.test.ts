import fc from "fast-check";
import { expect, test } from "vitest";

import { normalizeCode, normalizeEmail, normalizeSingleLine, normalizeText } from "./normalize";

const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 };

const SPECIAL_CHARACTERS = [
  " ",
  "\r",
  "\n",
  "\t",
  "\0",
  "\u0085",
  "\u00A0",
  "\u200B",
  "\u2028",
  "\uFEFF",
  "\uD83D",
  "\uDE00",
];

const textArbitrary = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...SPECIAL_CHARACTERS),
    fc.string({ unit: "binary", minLength: 1, maxLength: 1 }),
  ),
});

test.each([
  ["trims spaces and invisible characters", "\u200B \uFEFFhello\u00A0\n", "hello"],
  ["converts every line break to LF", "a\r\nb\rc\u2028d", "a\nb\nc\nd"],
  ["removes control characters", "a\0b\u001Bc", "abc"],
  ["removes an unpaired surrogate", "a\uD83Db", "ab"],
  ["keeps an emoji sequence", "👩‍❤️‍👨", "👩‍❤️‍👨"],
  ["keeps the zero-width non-joiner of Persian", "می\u200Cخوانم", "می\u200Cخوانم"],
])("normalizeText %s", (_description, text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});

test("normalizeSingleLine collapses line breaks and runs of spaces", () => {
  expect(normalizeSingleLine(" Read\n\n a\t book ")).toBe("Read a book");
});

test.each(["k7m2hx", " K7M 2HX\n", "K7M-2HX", "K7M\u20132HX", "K7M\u200B2HX", "Ｋ７Ｍ２ＨＸ"])(
  "normalizeCode reads %j as K7M2HX",
  (code) => {
    expect(normalizeCode(code)).toBe("K7M2HX");
  },
);

test("normalizeEmail trims, lowercases and removes invisible characters", () => {
  expect(normalizeEmail(" \u200EAlex@Example.COM ")).toBe("alex@example.com");
});

test.each([
  ["normalizeText", normalizeText],
  ["normalizeSingleLine", normalizeSingleLine],
])("%s is idempotent", (_name, normalize) => {
  const property = fc.property(textArbitrary.map(normalize), (text) => {
    expect(normalize(text)).toBe(text);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test("normalized text is well-formed Unicode without NUL, as PostgreSQL requires", () => {
  const property = fc.property(textArbitrary.map(normalizeText), (text) => {
    expect(text.isWellFormed()).toBe(true);
    expect(text).not.toContain("\0");
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
