import * as fc from "fast-check";
import { calculateWallStampRatio, WALL_CANVAS } from "./canvasGeometry";
import { buildScatteredPoses, findOpenPoses } from "./canvasLayout";

const { aspectRatio } = WALL_CANVAS;
const randomValues = fc.infiniteStream(
  fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true })
);

function getArea(count) {
  return { aspectRatio, side: calculateWallStampRatio(count) };
}

function calculateMinDistance(poses) {
  const distances = poses.flatMap((first, index) =>
    poses
      .slice(index + 1)
      .map((second) => Math.hypot(first.x - second.x, (first.y - second.y) / aspectRatio))
  );
  return Math.min(...distances);
}

function assertForEveryCount(checkPoses) {
  const property = fc.property(fc.integer({ min: 1, max: 200 }), randomValues, (count, values) => {
    const area = getArea(count);
    checkPoses(
      buildScatteredPoses(count, area, () => values.next().value),
      area.side,
      count
    );
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
}

describe("buildScatteredPoses", () => {
  test("returns one pose per stamp", () => {
    assertForEveryCount((poses, side, count) => expect(poses).toHaveLength(count));
  });

  test("leaves the center of every stamp uncovered", () => {
    // No point of a square is further from its center than half of its diagonal.
    assertForEveryCount((poses, side) =>
      expect(calculateMinDistance(poses)).toBeGreaterThan(side * Math.SQRT1_2)
    );
  });

  test("keeps every stamp on the wall", () => {
    assertForEveryCount((poses, side) => {
      const edgeDistances = poses.flatMap(({ x, y }) => [
        x,
        1 - x,
        y / aspectRatio,
        (1 - y) / aspectRatio
      ]);
      expect(Math.min(...edgeDistances)).toBeGreaterThan(side / 2);
    });
  });

  test("returns no poses for an empty wall", () => {
    expect(buildScatteredPoses(0, getArea(0), Math.random)).toEqual([]);
  });
});

describe("findOpenPoses", () => {
  test("chooses the empty half of the canvas", () => {
    const [pose] = findOpenPoses(1, [{ x: 0.5, y: 0.25 }], getArea(2), () => 0.5);

    expect(pose.y).toBeGreaterThan(0.6);
  });

  test.each([5, 30, 99])("leaves the center of each of %i new stamps uncovered", (count) => {
    const element = { x: 0.5, y: 0.5 };
    const area = getArea(count + 1);

    const poses = findOpenPoses(count, [element], area, () => 0.5);

    expect(calculateMinDistance([element, ...poses])).toBeGreaterThan(area.side * Math.SQRT1_2);
  });
});
