import { countGraphemes } from "unicode-segmenter/grapheme";
import { MAX_TEXT_BYTES } from "../constants/limits";
import { formatNumber } from "./numbers";

// With the "u" flag, \p{Cs} matches only a surrogate that has no pair.
const UNSTORABLE_CHARACTERS = /[\0\p{Cs}]/gu;

// Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel marks, and variation selectors.
// Marks that change the letter in other scripts (Japanese dakuten, Indic vowels) are kept.
const IGNORED_MARKS = /[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]|[\ufe00-\ufe0f]/g;

// Characters that Unicode decomposition does not reduce to the form that people type.
const SEARCH_EQUIVALENTS = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ħ: "h",
  ı: "i",
  ς: "σ",
  "’": "'",
  "‘": "'",
  "“": '"',
  "”": '"'
};
const SEARCH_EQUIVALENT_PATTERN = new RegExp(`[${Object.keys(SEARCH_EQUIVALENTS).join("")}]`, "g");

/** Trims typed text and removes NUL and lone surrogates, which the server cannot store. */
export function sanitizeText(text) {
  return text.replace(UNSTORABLE_CHARACTERS, "").trim();
}

export function getTextLength(text) {
  return countGraphemes(text);
}

export function isTextWithinLimit(text, maxLength) {
  return (
    new TextEncoder().encode(text).length <= MAX_TEXT_BYTES && getTextLength(text) <= maxLength
  );
}

/** Returns the form that search compares: lowercase, without accents, with single spaces. */
export function normalizeSearchText(text) {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(IGNORED_MARKS, "")
    .replace(SEARCH_EQUIVALENT_PATTERN, (character) => SEARCH_EQUIVALENTS[character])
    .normalize("NFC")
    .replace(/\s+/g, " ")
    .trim();
}

/** formatCount(1200, "stamp") returns "1,200 stamps". */
export function formatCount(count, noun) {
  return `${formatNumber(count)} ${noun}${count === 1 ? "" : "s"}`;
}
