import { splitGraphemes } from "unicode-segmenter/grapheme";

export const CAPTION_LINE_HEIGHT = 1.28;

// Widths in em. Full-width covers CJK, Hangul, emoji and the syllable clusters of Indic scripts.
const FULL_WIDTH = 1.25;
const CAPITAL_WIDTH = 0.9;
const DEFAULT_WIDTH = 0.62;
const FULL_WIDTH_PATTERN = /[\u0900-\u1cff\u2030-\u{10ffff}]/u;
// The share of each line that remains in use after wrapping at word boundaries.
const LINE_FILL_RATIO = 0.8;
const MIN_FONT_SIZE = 8;

function estimateGraphemeWidth(grapheme) {
  if (FULL_WIDTH_PATTERN.test(grapheme)) {
    return FULL_WIDTH;
  }
  return grapheme === grapheme.toLowerCase() ? DEFAULT_WIDTH : CAPITAL_WIDTH;
}

/** Returns the largest font size up to `maxFontSize` at which `caption` fits `width` × `height`. */
export function calculateCaptionFontSize(caption, { width, height, maxFontSize }) {
  const textWidthEm = [...splitGraphemes(caption)].reduce(
    (total, grapheme) => total + estimateGraphemeWidth(grapheme),
    0
  );
  for (let fontSize = Math.floor(maxFontSize); fontSize > MIN_FONT_SIZE; fontSize -= 1) {
    const lineCount = Math.ceil((textWidthEm * fontSize) / (width * LINE_FILL_RATIO));
    if (lineCount * fontSize * CAPTION_LINE_HEIGHT <= height) {
      return fontSize;
    }
  }
  return MIN_FONT_SIZE;
}
