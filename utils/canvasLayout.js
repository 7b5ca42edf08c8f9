// Chooses positions for elements. Distances are fractions of the canvas width, and `getRandom`
// returns a number from 0 (inclusive) to 1 (exclusive).

const MAX_TILT_DEG = 14;
// The distance from an element's center to the canvas edge, as a fraction of the element's side.
const EDGE_CLEARANCE_RATIO = 0.64;
// Scattered stamps move off their grid position by up to this fraction of their side.
const JITTER_RATIO = 0.1;
const CANDIDATES_PER_AXIS = 25;

function getSignedRandom(getRandom) {
  return 2 * getRandom() - 1;
}

function buildTiltedPose(x, y, aspectRatio, getRandom) {
  return { x, y: y * aspectRatio, rotationDeg: MAX_TILT_DEG * getSignedRandom(getRandom) };
}

function shuffleArray(values, getRandom) {
  return values
    .map((value) => ({ value, sortKey: getRandom() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ value }) => value);
}

/** Returns `count` coordinates that are evenly spaced along `length`, `clearance` from its ends. */
function distributeEvenly(count, length, clearance) {
  const margin = Math.max(clearance, length / count / 2);
  const step = count > 1 ? (length - 2 * margin) / (count - 1) : 0;
  return Array.from({ length: count }, (_, index) => margin + index * step);
}

/** Returns `count` poses { x, y, rotationDeg }, in random order, that leave every stamp visible. */
export function buildScatteredPoses(count, { aspectRatio, side }, getRandom) {
  const jitter = side * JITTER_RATIO;
  const clearance = side * EDGE_CLEARANCE_RATIO;
  const rowCount = Math.min(count, Math.round(Math.sqrt(count / aspectRatio)));
  const poses = distributeEvenly(rowCount, 1 / aspectRatio, clearance).flatMap((y, rowIndex) => {
    const countBeforeRow = Math.round((count * rowIndex) / rowCount);
    const columnCount = Math.round((count * (rowIndex + 1)) / rowCount) - countBeforeRow;
    return distributeEvenly(columnCount, 1, clearance).map((x) =>
      buildTiltedPose(
        x + jitter * getSignedRandom(getRandom),
        y + jitter * getSignedRandom(getRandom),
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
