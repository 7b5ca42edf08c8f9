import { splitGraphemes } from "unicode-segmenter/grapheme";

export const CAPTION_LINE_HEIGHT = 1.28;

// Widths in em. Each includes the space that is lost at the end of a line when the text wraps.
const CJK_WIDTH = 1.15;
const CLUSTER_WIDTH = 1.4;
const CAPITAL_WIDTH = 1.12;
const DEFAULT_WIDTH = 0.77;
const CJK_PATTERN = /[\u2e80-\ud7af\uff00-\uffef]/;
// Emoji, and the syllable clusters of South and Southeast Asian scripts.
const CLUSTER_PATTERN = /[\u0900-\u1cff\u2030-\u{10ffff}]/u;
const MIN_FONT_SIZE = 8;

function estimateGraphemeWidth(grapheme) {
  if (CJK_PATTERN.test(grapheme)) {
    return CJK_WIDTH;
  }
  if (CLUSTER_PATTERN.test(grapheme)) {
    return CLUSTER_WIDTH;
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
    const lineCount = Math.ceil((textWidthEm * fontSize) / width);
    if (lineCount * fontSize * CAPTION_LINE_HEIGHT <= height) {
      return fontSize;
    }
  }
  return MIN_FONT_SIZE;
}
