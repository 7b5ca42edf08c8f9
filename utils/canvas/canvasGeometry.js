// The geometry of walls and scrapbook pages, shared by the screen and by printed HTML. An element
// is centered on (x, y), given as fractions of the canvas width and height, and is rotated and
// scaled around that point. Every size is a fraction of the canvas width at scale 1.
import {
  MAX_ELEMENT_SCALE,
  MAX_PAGE_ROTATION_DEG,
  MAX_WALL_ROTATION_DEG,
  MIN_ELEMENT_SCALE
} from "../../constants/limits";
import { clampNumber } from "../numbers";
import { SIGNATURE_ASPECT_RATIO } from "../signaturePath";

/** `aspectRatio` is width divided by height. */
export const WALL_CANVAS = {
  aspectRatio: 3 / 5,
  maxRotationDeg: MAX_WALL_ROTATION_DEG,
  minScale: 1,
  maxScale: 1
};
export const PAGE_CANVAS = {
  aspectRatio: 5 / 7,
  maxRotationDeg: MAX_PAGE_ROTATION_DEG,
  minScale: MIN_ELEMENT_SCALE,
  maxScale: MAX_ELEMENT_SCALE
};

export const PAGE_STAMP_RATIO = 0.45;
export const PAGE_SIGNATURE_RATIO = 0.38;
/** Page text is centered, in the serif font and the postmark color, and wraps at `maxWidth`. */
export const PAGE_TEXT_RATIOS = { fontSize: 0.054, lineHeight: 0.072, maxWidth: 0.5 };

const CHARACTERS_PER_LINE = 15;
// Chinese, Japanese and Korean characters are about twice as wide as Latin letters.
const WIDE_CHARACTERS = /[\u2e80-\ud7a3]/g;
const MAX_WALL_STAMP_RATIO = 0.34;
// The largest fraction of a wall's area that its stamps cover together.
const MAX_WALL_COVERAGE = 0.68;
// An element's center keeps this distance from each edge, so that it can always be picked up.
const EDGE_MARGIN = 0.05;

/** Returns the side of each stamp on a wall. Stamps shrink as the wall fills, so that all fit. */
export function calculateWallStampRatio(itemCount) {
  const areaPerStamp = MAX_WALL_COVERAGE / WALL_CANVAS.aspectRatio / itemCount;
  return Math.min(MAX_WALL_STAMP_RATIO, Math.sqrt(areaPerStamp));
}

/** Returns { width, height } of an element. For text it is one full line, until it is measured. */
export function getElementSize(kind, stampRatio) {
  return {
    stamp: { width: stampRatio, height: stampRatio },
    text: { width: PAGE_TEXT_RATIOS.maxWidth, height: PAGE_TEXT_RATIOS.lineHeight },
    signature: {
      width: PAGE_SIGNATURE_RATIO,
      height: PAGE_SIGNATURE_RATIO / SIGNATURE_ASPECT_RATIO
    }
  }[kind];
}

/** Returns roughly how tall `text` is on a page, for positioning it before it is laid out. */
export function estimateTextHeight(text) {
  const lineCount = text
    .replace(WIDE_CHARACTERS, "  ")
    .split("\n")
    .reduce((count, line) => count + Math.max(1, Math.ceil(line.length / CHARACTERS_PER_LINE)), 0);
  return lineCount * PAGE_TEXT_RATIOS.lineHeight;
}

/** Returns the nearest `y` at which `text` at `scale` lies within the height of a page. */
export function constrainTextY({ text, y, scale }) {
  const margin = Math.min(0.5, (estimateTextHeight(text) * scale * PAGE_CANVAS.aspectRatio) / 2);
  return clampNumber(y, margin, 1 - margin);
}

/** Returns the equivalent angle from -180 (inclusive) to 180 (exclusive). */
export function normalizeAngle(angleDeg) {
  "worklet";
  return angleDeg - 360 * Math.floor((angleDeg + 180) / 360);
}

/** Returns the nearest pose { x, y, rotationDeg, scale } that `canvas` allows. */
export function constrainPose({ x, y, rotationDeg, scale }, canvas) {
  "worklet";
  const { maxRotationDeg } = canvas;
  return {
    x: clampNumber(x, EDGE_MARGIN, 1 - EDGE_MARGIN),
    y: clampNumber(y, EDGE_MARGIN, 1 - EDGE_MARGIN),
    rotationDeg:
      maxRotationDeg < 180
        ? clampNumber(rotationDeg, -maxRotationDeg, maxRotationDeg)
        : normalizeAngle(rotationDeg),
    scale: clampNumber(scale, canvas.minScale, canvas.maxScale)
  };
}

/** Returns the style transform that moves a box centered on the canvas origin to `pose`. */
export function buildPoseTransform(pose, canvasWidth, canvasHeight) {
  "worklet";
  return [
    { translateX: pose.x * canvasWidth },
    { translateY: pose.y * canvasHeight },
    { rotate: `${pose.rotationDeg}deg` },
    { scale: pose.scale }
  ];
}
