import * as fc from "fast-check";
import { MIN_TARGET_SIZE } from "../../constants/theme";
import { PAGE_CANVAS, WALL_CANVAS } from "./canvasGeometry";
import {
  addTouch,
  getGesturePose,
  getSwipeDirection,
  IDLE_GESTURE,
  moveTouches,
  removeTouch
} from "./canvasGesture";
import { calculateHandlePoint, getCenterPoint, HANDLE_CORNERS } from "./canvasHitTesting";

const SIZE = { width: 0.25, height: 0.25 };
// A square of 100 points, centered on (200, 280).
const POSE = { x: 0.5, y: 0.5, rotationDeg: 0, scale: 1 };
const SCENE = {
  canvas: PAGE_CANVAS,
  width: 400,
  height: 560,
  isEditable: true,
  selectedId: null,
  targets: [{ id: "front", size: SIZE }]
};

/** Each step is [phase, touchId, x, y]. Returns the final gesture and the pose that it gives. */
function runGesture(steps, sceneChanges = {}, poses = { front: POSE }) {
  const scene = { ...SCENE, ...sceneChanges };
  const reducers = {
    down: (gesture, touch) => addTouch(gesture, touch, scene, poses),
    move: (gesture, touch) => moveTouches(gesture, [touch], scene),
    up: removeTouch
  };
  const gesture = steps.reduce(
    (previous, [phase, id, x, y]) => reducers[phase](previous, { id, x, y }),
    IDLE_GESTURE
  );
  return { gesture, pose: getGesturePose(gesture, scene) };
}

function matchPose(changes) {
  const entries = Object.entries({ ...POSE, ...changes });
  return Object.fromEntries(entries.map(([field, value]) => [field, expect.closeTo(value)]));
}

describe("one finger", () => {
  test("drags the element by the distance that it moves", () => {
    const { pose } = runGesture([
      ["down", 0, 180, 280],
      ["move", 0, 220, 336]
    ]);

    expect(pose).toEqual(matchPose({ x: 0.6, y: 0.6 }));
  });

  test("moves nothing when it stays within the tap slop", () => {
    expect(
      runGesture([
        ["down", 0, 200, 280],
        ["move", 0, 203, 282]
      ]).pose
    ).toBeNull();
  });

  test("cannot drag the element off the canvas", () => {
    const { pose } = runGesture([
      ["down", 0, 200, 280],
      ["move", 0, -300, 2000]
    ]);

    expect(pose).toEqual(matchPose({ x: 0.05, y: 0.95 }));
  });

  test("holds the element at the same point after returning from beyond the edge", () => {
    const { pose } = runGesture([
      ["down", 0, 200, 280],
      ["move", 0, 900, 280],
      ["move", 0, 240, 280]
    ]);

    expect(pose).toEqual(matchPose({ x: 0.6 }));
  });

  test("moves nothing on a read-only canvas", () => {
    const steps = [
      ["down", 0, 200, 280],
      ["move", 0, 300, 280]
    ];

    expect(runGesture(steps, { isEditable: false }).pose).toBeNull();
  });

  test("rotates and scales with the handle of the selected element", () => {
    const steps = [
      ["down", 0, 257, 223],
      ["move", 0, 314, 394]
    ];

    const { pose } = runGesture(steps, { selectedId: "front" });

    expect(pose).toEqual(matchPose({ rotationDeg: 90, scale: 2 }));
  });

  test("swipes on the bare canvas", () => {
    const { gesture } = runGesture([
      ["down", 0, 350, 50],
      ["move", 0, 200, 60],
      ["up", 0]
    ]);

    expect(getSwipeDirection(gesture)).toBe(1);
  });
});

describe("two fingers", () => {
  const quarterTurnSteps = [
    ["down", 0, 200, 280],
    ["down", 1, 300, 280],
    ["move", 1, 200, 480]
  ];

  test("rotate and scale when the second lands outside the element", () => {
    expect(runGesture(quarterTurnSteps).pose).toEqual(matchPose({ rotationDeg: 90, scale: 2 }));
  });

  test("neither scale a wall item nor rotate it past 45 degrees", () => {
    const { pose } = runGesture(quarterTurnSteps, { canvas: WALL_CANVAS });

    expect(pose).toEqual(matchPose({ rotationDeg: 45 }));
  });

  test("continue to rotate after the second lifts and lands again", () => {
    const steps = [
      ...quarterTurnSteps,
      ["up", 1],
      ["down", 1, 300, 280],
      ["move", 1, 270.71, 350.71]
    ];

    expect(runGesture(steps).pose).toEqual(matchPose({ rotationDeg: 135, scale: 2 }));
  });

  test("leave the element still when only the finger outside it remains", () => {
    const steps = [...quarterTurnSteps, ["up", 0], ["move", 1, 100, 500]];

    expect(runGesture(steps).pose).toEqual(matchPose({ rotationDeg: 90, scale: 2 }));
  });

  test("scale the selected element from the bare canvas", () => {
    const steps = [
      ["down", 0, 100, 50],
      ["down", 1, 300, 50],
      ["move", 1, 200, 50]
    ];

    expect(runGesture(steps, { selectedId: "front" }).pose).toEqual(matchPose({ scale: 0.5 }));
  });
});

describe("hit testing", () => {
  function findTouchedId(x, y, frontPose) {
    const targets = [{ id: "back", size: SIZE }, ...SCENE.targets];
    const poses = { back: POSE, front: { ...POSE, ...frontPose } };
    return runGesture([["down", 0, x, y]], { targets }, poses).gesture.target?.id;
  }

  test("picks the frontmost element", () => {
    expect(findTouchedId(200, 280)).toBe("front");
  });

  test("picks the element that shows behind a rotated corner", () => {
    expect(findTouchedId(245, 325, { rotationDeg: 45 })).toBe("back");
  });

  test("gives a small element a target of 44 points", () => {
    expect(findTouchedId(61, 280, { x: 0.1, scale: 0.3 })).toBe("front");
  });

  test.each(Object.keys(HANDLE_CORNERS))("keeps the %s handle off the element's center", (name) => {
    const fraction = fc.constantFrom(0.05, 0.07, 0.1, 0.5, 0.9, 0.93, 0.95);
    const poses = fc.record({
      x: fraction,
      y: fraction,
      rotationDeg: fc.integer({ min: -180, max: 180 }),
      scale: fc.constantFrom(0.3, 1, 3)
    });

    const property = fc.property(poses, (pose) => {
      const handle = calculateHandlePoint(HANDLE_CORNERS[name], pose, SIZE, SCENE);
      const center = getCenterPoint(pose, SCENE);
      const distance = Math.max(Math.abs(handle.x - center.x), Math.abs(handle.y - center.y));
      expect(distance).toBeGreaterThan(MIN_TARGET_SIZE / 2);
    });

    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  test("keeps the handle of an oversized element on the canvas", () => {
    const pose = { ...POSE, x: 0.9, y: 0.1, scale: 3 };

    expect(calculateHandlePoint(HANDLE_CORNERS.rotate, pose, SIZE, SCENE)).toEqual({
      x: 380,
      y: 20
    });
  });
});
