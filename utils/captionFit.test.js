import { calculateCaptionFontSize, CAPTION_LINE_HEIGHT } from "./captionFit";

const BOX = { width: 260, height: 124, maxFontSize: 27 };

test("uses the maximum font size for a short caption", () => {
  expect(calculateCaptionFontSize("Biscuit found the sea", BOX)).toBe(27);
});

test.each([
  ["Japanese", "海", 1],
  ["emoji", "👨‍👩‍👧‍👦", 1.25],
  ["capital", "W", 1.05]
])("fits 80 %s graphemes", (_name, grapheme, widthEm) => {
  const fontSize = calculateCaptionFontSize(grapheme.repeat(80), BOX);

  const lineCount = Math.ceil(80 / Math.floor(BOX.width / (widthEm * fontSize)));
  expect(lineCount * fontSize * CAPTION_LINE_HEIGHT).toBeLessThanOrEqual(BOX.height);
});
