const LOOP_HEIGHTS = [0.5, 0.17, 0.42, 0.44, 0.16, 0.19];
const POINTS_PER_LOOP = 24;
const UNDERLINE_POINT_COUNT = 16;
const BASELINE_Y = 0.68;
const SLANT = 0.1;

function generateLoopPoint(index) {
  const progress = index / POINTS_PER_LOOP;
  const angle = 2 * Math.PI * progress;
  const height = (LOOP_HEIGHTS[Math.floor(progress)] * (1 - Math.cos(angle))) / 2;
  return {
    x: 0.14 + 0.115 * progress + 0.05 * Math.sin(angle) + SLANT * height,
    y: BASELINE_Y - height - 0.012 * progress,
    t: (0.8 * progress) / LOOP_HEIGHTS.length
  };
}

function generateUnderlinePoint(index) {
  const progress = index / (UNDERLINE_POINT_COUNT - 1);
  return {
    x: 0.2 + 0.68 * progress,
    y: 0.84 - 0.1 * Math.sin(2 * progress),
    t: 0.85 + 0.1 * progress
  };
}

/** Returns two strokes: a cursive word made of loops, and its underline. */
export function generateSignatureStrokes() {
  const loopPointCount = LOOP_HEIGHTS.length * POINTS_PER_LOOP;
  return [
    Array.from({ length: loopPointCount }, (_, index) => generateLoopPoint(index)),
    Array.from({ length: UNDERLINE_POINT_COUNT }, (_, index) => generateUnderlinePoint(index))
  ];
}
