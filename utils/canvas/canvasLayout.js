// Chooses positions for elements. Distances are fractions of the canvas width, and `getRandom`
// returns a number from 0 (inclusive) to 1 (exclusive).

import { clampNumber } from "../numbers";

const MIN_TILT_DEG = 3;
const MAX_TILT_DEG = 16;
// The distance from an element's center to the canvas edge, as a fraction of the element's side.
const EDGE_CLEARANCE_RATIO = 0.68;
// Scattered stamps move off their grid position by up to this fraction of their side.
const JITTER_RATIO = 0.1;
// Every second column is lowered by this fraction of the side, so that no rows form.
const STAGGER_RATIO = 0.5;
// Favors an extra column, because the stagger takes height from each one.
const COLUMN_COUNT_BIAS = 0.2;
const CANDIDATES_PER_AXIS = 49;

function getSignedRandom(getRandom) {
  return 2 * getRandom() - 1;
}

function buildTiltedPose(x, y, aspectRatio, getRandom) {
  const tiltDeg = MIN_TILT_DEG + (MAX_TILT_DEG - MIN_TILT_DEG) * getRandom();
  return { x, y: y * aspectRatio, rotationDeg: getRandom() < 0.5 ? -tiltDeg : tiltDeg };
}

function shuffleArray(values, getRandom) {
  return values
    .map((value) => ({ value, sortKey: getRandom() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ value }) => value);
}

/** Returns `count` coordinates that are evenly spaced along `length`, `clearance` from its ends. */
function distributeEvenly(count, length, clearance) {
  const margin = clampNumber(clearance, length / count / 2, length / 2);
  const step = count > 1 ? (length - 2 * margin) / (count - 1) : 0;
  return Array.from({ length: count }, (_, index) => margin + index * step);
}

/** Returns `count` poses { x, y, rotationDeg }, in random order, that leave every stamp visible. */
export function buildScatteredPoses(count, { aspectRatio, side }, getRandom) {
  const jitter = side * JITTER_RATIO;
  const clearance = side * EDGE_CLEARANCE_RATIO;
  const stagger = count > 1 ? side * STAGGER_RATIO : 0;
  const idealColumnCount = Math.sqrt(count * aspectRatio) + COLUMN_COUNT_BIAS;
  const columnCount = Math.min(count, Math.max(2, Math.round(idealColumnCount)));
  const poses = distributeEvenly(columnCount, 1, clearance).flatMap((x, columnIndex) => {
    const countBeforeColumn = Math.round((count * columnIndex) / columnCount);
    const rowCount = Math.round((count * (columnIndex + 1)) / columnCount) - countBeforeColumn;
    return distributeEvenly(rowCount, 1 / aspectRatio - stagger, clearance).map((y) =>
      buildTiltedPose(
        x + jitter * getSignedRandom(getRandom),
        y + jitter * getSignedRandom(getRandom) + (columnIndex % 2) * stagger,
        aspectRatio,
        getRandom
      )
    );
  });
  return shuffleArray(poses, getRandom);
}

/** Returns `count` poses, each as far as possible from `elements`, the edges and one another. */
export function findOpenPoses(count, elements, { aspectRatio, side }, getRandom) {
  const height = 1 / aspectRatio;
  const clearance = side * EDGE_CLEARANCE_RATIO;
  const candidates = distributeEvenly(CANDIDATES_PER_AXIS, height, clearance).flatMap((y) =>
    distributeEvenly(CANDIDATES_PER_AXIS, 1, clearance).map((x) => ({
      x,
      y,
      distance: 2 * Math.min(x, 1 - x, y, height - y)
    }))
  );

  function markOccupied({ x, y }) {
    for (const candidate of candidates) {
      const distance = Math.hypot(candidate.x - x, candidate.y - y * height);
      candidate.distance = Math.min(candidate.distance, distance);
    }
  }

  elements.forEach(markOccupied);
  return Array.from({ length: count }, () => {
    const { x, y } = candidates.reduce((best, candidate) =>
      candidate.distance > best.distance ? candidate : best
    );
    const pose = buildTiltedPose(x, y, aspectRatio, getRandom);
    markOccupied(pose);
    return pose;
  });
}

/** Returns poses for `count` new stamps on a canvas that holds `elements`. */
export function buildNewStampPoses(count, elements, area, getRandom) {
  return elements.length === 0
    ? buildScatteredPoses(count, area, getRandom)
    : findOpenPoses(count, elements, area, getRandom);
}
