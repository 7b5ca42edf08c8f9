import { MAX_SIGNATURE_POINTS } from "../constants/limits";

const FLOURISH_POINT_COUNT = 90;
const FLOURISH_LOOP_COUNT = 3.4;

const roundFraction = (value) => Number(value.toFixed(4));

export function countPoints(strokes) {
  return strokes.reduce((pointCount, stroke) => pointCount + stroke.length, 0);
}

/** Returns `strokes` followed by as much of `stroke` as MAX_SIGNATURE_POINTS allows. */
export function appendStroke(strokes, stroke) {
  const points = stroke.slice(0, MAX_SIGNATURE_POINTS - countPoints(strokes));
  return points.length > 0 ? [...strokes, points] : strokes;
}

/** Converts drawn strokes, whose `t` is in milliseconds, to the stored form with `t` from 0 to 1. */
export function normalizeStrokes(strokes) {
  const times = strokes.flat().map((point) => point.t);
  const startTime = Math.min(...times);
  const durationMs = Math.max(Math.max(...times) - startTime, 1);
  return strokes.map((stroke) =>
    stroke.map(({ x, y, t }) => ({
      x: roundFraction(x),
      y: roundFraction(y),
      t: roundFraction((t - startTime) / durationMs)
    }))
  );
}

function sampleCurve(getPosition, startTime) {
  return Array.from({ length: FLOURISH_POINT_COUNT }, (_, index) => ({
    ...getPosition(index / (FLOURISH_POINT_COUNT - 1)),
    t: startTime + index
  }));
}

/** Returns a ready-made mark, shrinking loops above an underline, for a user who cannot draw. */
export function buildFlourishStrokes() {
  const loops = sampleCurve((progress) => {
    const angle = 2 * Math.PI * FLOURISH_LOOP_COUNT * progress;
    const height = ((1 - Math.cos(angle)) / 2) * (0.27 - 0.2 * progress);
    const loopOffset = (0.07 - 0.03 * progress) * Math.sin(angle);
    return { x: 0.15 + 0.63 * progress + loopOffset + 0.3 * height, y: 0.58 - height };
  }, 0);
  const underline = sampleCurve(
    (progress) => ({ x: 0.24 + 0.54 * progress, y: 0.67 - 0.035 * Math.sin(2.3 * progress) }),
    FLOURISH_POINT_COUNT
  );
  return [loops, underline];
}
