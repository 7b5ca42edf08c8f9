import {
  formatCount,
  getTextLength,
  isTextWithinLimit,
  normalizeSearchText,
  sanitizeText
} from "./text";

test.each([
  ["a family emoji", "👨‍👩‍👧‍👦"],
  ["a flag", "🇺🇦"],
  ["a decomposed Korean syllable", "\u1112\u1161\u11ab"],
  ["a letter with a combining accent", "e\u0301"]
])("getTextLength counts %s as one", (_description, text) => {
  expect(getTextLength(text)).toBe(1);
});

describe("isTextWithinLimit", () => {
  test("accepts text at the limit", () => {
    expect(isTextWithinLimit("👨‍👩‍👧‍👦".repeat(80), 80)).toBe(true);
  });

  test("refuses one grapheme more", () => {
    expect(isTextWithinLimit("a".repeat(81), 80)).toBe(false);
  });

  test("refuses a single grapheme that exceeds the byte limit", () => {
    expect(isTextWithinLimit(`e${"\u0301".repeat(5000)}`, 80)).toBe(false);
  });
});

test.each([
  ["trims whitespace", "  Rainy walk\n", "Rainy walk"],
  ["removes NUL", "a\0b", "ab"],
  ["removes a lone surrogate", "rain \ud83c", "rain"],
  ["keeps emoji and markup", "<b>🌧️</b>", "<b>🌧️</b>"]
])("sanitizeText %s", (_behavior, text, expected) => {
  expect(sanitizeText(text)).toBe(expected);
});

test.each([
  ["Café  CRÈME", "cafe creme"],
  ["Łódź", "lodz"],
  ["Straße", "strasse"],
  ["Sam’s", "sam's"],
  ["ПРИВІТ", "привіт"],
  ["がっこう", "がっこう"]
])("normalizeSearchText turns %s into %s", (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

test.each([
  [0, "0 stamps"],
  [1, "1 stamp"],
  [1200, "1,200 stamps"]
])("formatCount formats %i as %s", (count, expected) => {
  expect(formatCount(count, "stamp")).toBe(expected);
});
