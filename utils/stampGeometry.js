// The geometry of a stamp, shared by the screen and by printed and exported HTML.

/** The side of a stamp in the coordinate system of PERFORATION_PATH. */
export const STAMP_UNITS = 120;
/** Fractions of the stamp's side. */
export const PHOTO_INSET_RATIO = 0.075;
export const POSTMARK_SIZE_RATIO = 0.36;
export const POSTMARK_CENTER_RATIO = 0.87;

// Offset copies of the outline follow the holes, and cost far less on Android than a blur filter.
export const SHADOW_LAYERS = [
  { transform: "translate(0.5 2)", fillOpacity: 0.06 },
  { transform: "translate(0.2 0.9)", fillOpacity: 0.13 }
];

const PERFORATIONS_PER_SIDE = 12;
const HOLE_RADIUS_RATIO = 0.27;

/** Returns the SVG path of a square with a hole centered on every twelfth of each edge. */
export function buildPerforationPath(side) {
  const pitch = side / PERFORATIONS_PER_SIDE;
  const radius = pitch * HOLE_RADIUS_RATIO;
  const formatPoint = (x, y) => `${Number(x.toFixed(3))} ${Number(y.toFixed(3))}`;
  // Each function maps a distance along one edge to a point, clockwise from the top left corner.
  const edges = [
    (distance) => formatPoint(distance, 0),
    (distance) => formatPoint(side, distance),
    (distance) => formatPoint(side - distance, side),
    (distance) => formatPoint(0, side - distance)
  ];

  let path = `M${edges[0](radius)}`;
  edges.forEach((getPoint, edgeIndex) => {
    const getNextEdgePoint = edges[(edgeIndex + 1) % edges.length];
    for (let holeIndex = 1; holeIndex <= PERFORATIONS_PER_SIDE; holeIndex += 1) {
      const center = holeIndex * pitch;
      const isCorner = holeIndex === PERFORATIONS_PER_SIDE;
      const arcEnd = isCorner ? getNextEdgePoint(radius) : getPoint(center + radius);
      path += `L${getPoint(center - radius)}A${formatPoint(radius, radius)} 0 0 0 ${arcEnd}`;
    }
  });
  return `${path}Z`;
}

export const PERFORATION_PATH = buildPerforationPath(STAMP_UNITS);
