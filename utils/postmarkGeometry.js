// The geometry of a postmark, shared by the screen and by printed and exported HTML. The rings are
// centered on the origin, in a square of POSTMARK_UNITS.
import { formatDayDate } from "./dates";
import { getTextLength } from "./text";

export const POSTMARK_UNITS = 100;

export const POSTMARK_GEOMETRY = {
  rotationDeg: -12,
  paperOpacity: 0.96,
  outerRing: { radius: 48.5, strokeWidth: 2 },
  innerRing: { radius: 29, strokeWidth: 1 },
  dot: { offset: 39, radius: 1.5 },
  upperArcPath: "M-35 0A35 35 0 0 1 35 0",
  lowerArcPath: "M-43 0A43 43 0 0 0 43 0",
  day: { y: 4, fontSize: 28 },
  month: { y: 18, fontSize: 11.5, letterSpacing: 0.6 },
  year: { fontSize: 11, letterSpacing: 2 },
  /** The cancellation waves extend this far to the left of the square. */
  waveWidth: 70,
  waveStrokeWidth: 1.5,
  wavePath: [-2, 6, 14, 22]
    .map((y) => `M-114 ${y}q8 -6 16 0t16 0t16 0t${y > 10 ? 20 : 16} 0`)
    .join("")
};

const CITY_ARC_LENGTH = 98;
const MAX_CITY_FONT_SIZE = 11;
const MAX_CITY_LABEL_LENGTH = 28;
// The advance of an average capital letter plus letter spacing, as a fraction of the font size.
const LETTER_ADVANCE_RATIO = 0.82;
const LETTER_SPACING_RATIO = 0.12;

function buildCityLabel(city) {
  const characters = [...city.toUpperCase()];
  const text =
    characters.length > MAX_CITY_LABEL_LENGTH
      ? `${characters.slice(0, MAX_CITY_LABEL_LENGTH - 1).join("")}…`
      : characters.join("");
  const fittingFontSize = CITY_ARC_LENGTH / (getTextLength(text) * LETTER_ADVANCE_RATIO);
  const fontSize = Math.min(MAX_CITY_FONT_SIZE, fittingFontSize);
  return { text, fontSize, letterSpacing: fontSize * LETTER_SPACING_RATIO };
}

/** Returns the postmark's texts. `city` is null or { text, fontSize, letterSpacing }. */
export function buildPostmarkLabels(dayDate, city) {
  const [day, month, year] = formatDayDate(dayDate, "d MMM yyyy").toUpperCase().split(" ");
  return { day, month, year, city: city ? buildCityLabel(city) : null };
}
