// A signature is an array of strokes, each an array of { x, y, t }: the position as fractions of
// the square drawing pad, and the time as a fraction of the whole drawing's duration.

/** Paths use a coordinate system in which the drawing pad is this many units wide. */
export const SIGNATURE_PAD_UNITS = 1000;
export const SIGNATURE_PAD_STROKE_UNITS = 12;
/** Width divided by height of the box that a saved signature is fitted into. */
export const SIGNATURE_ASPECT_RATIO = 1.6;

// Limits the magnification of a very small signature, such as a single dot.
const MIN_BOX_WIDTH_UNITS = 300;
const STROKE_TO_BOX_WIDTH_RATIO = 0.02;

function formatPoint(x, y) {
  "worklet";
  return `${(x * SIGNATURE_PAD_UNITS).toFixed(1)} ${(y * SIGNATURE_PAD_UNITS).toFixed(1)}`;
}

/** Returns the path command that begins a stroke. Its short line makes a round cap draw a dot. */
export function buildStrokeStart(point) {
  "worklet";
  return `M${formatPoint(point.x, point.y)}h0.1`;
}

/** Returns a quadratic curve around `previousPoint` that ends halfway to `point`. */
export function buildStrokeSegment(previousPoint, point) {
  "worklet";
  const midpoint = formatPoint((previousPoint.x + point.x) / 2, (previousPoint.y + point.y) / 2);
  return `Q${formatPoint(previousPoint.x, previousPoint.y)} ${midpoint}`;
}

function buildStrokePath(points) {
  const segments = points.slice(1).map((point, index) => buildStrokeSegment(points[index], point));
  const lastPoint = points[points.length - 1];
  const lastLine = `L${formatPoint(lastPoint.x, lastPoint.y)}`;
  return buildStrokeStart(points[0]) + segments.join("") + lastLine;
}

/** Returns the SVG path data of `strokes` in pad units. Draw it with round caps and joins. */
export function buildSignaturePath(strokes) {
  return strokes.map(buildStrokePath).join("");
}

function measureAxis(points, axis) {
  const values = points.map((point) => point[axis] * SIGNATURE_PAD_UNITS);
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { center: (min + max) / 2, length: max - min };
}

/**
 * Returns the SVG attributes { path, viewBox, strokeWidth } that center `strokes` in a box of
 * SIGNATURE_ASPECT_RATIO, without the empty area of the pad around them.
 */
export function fitSignature(strokes) {
  const points = strokes.flat();
  const horizontal = measureAxis(points, "x");
  const vertical = measureAxis(points, "y");
  const contentWidth = Math.max(
    horizontal.length,
    vertical.length * SIGNATURE_ASPECT_RATIO,
    MIN_BOX_WIDTH_UNITS
  );
  const strokeWidth = contentWidth * STROKE_TO_BOX_WIDTH_RATIO;
  const width = contentWidth + 2 * strokeWidth * SIGNATURE_ASPECT_RATIO;
  const height = width / SIGNATURE_ASPECT_RATIO;
  const box = [horizontal.center - width / 2, vertical.center - height / 2, width, height];
  return {
    path: buildSignaturePath(strokes),
    viewBox: box.map((value) => value.toFixed(1)).join(" "),
    strokeWidth
  };
}
