import * as fc from "fast-check";
import { RECORD_SCHEMAS } from "../../db/recordSchemas";
import {
  calculateWallStampRatio,
  constrainPose,
  constrainTextY,
  PAGE_CANVAS,
  WALL_CANVAS
} from "./canvasGeometry";

const ID = "00000000-0000-4000-8000-000000000001";
const FIELDS = { wallId: ID, pageId: ID, stampId: ID, kind: "stamp", text: null, z: 0 };
const POSE = { x: 0.5, y: 0.5, rotationDeg: 0, scale: 1 };

test.each([
  ["wallItem", WALL_CANVAS],
  ["pageElement", PAGE_CANVAS]
])("constrains any pose to a valid %s", (type, canvas) => {
  const number = fc.double({ min: -1e6, max: 1e6, noNaN: true });
  const poses = fc.record({ x: number, y: number, rotationDeg: number, scale: number });

  const property = fc.property(poses, (pose) => {
    const result = RECORD_SCHEMAS[type].safeParse({ ...FIELDS, ...constrainPose(pose, canvas) });
    expect(result.error).toBeUndefined();
  });

  fc.assert(property, { seed: 1 });
});

test("stops the rotation of a wall item at 45 degrees", () => {
  expect(constrainPose({ ...POSE, rotationDeg: -200 }, WALL_CANVAS).rotationDeg).toBe(-45);
});

test("wraps the rotation of a page element", () => {
  expect(constrainPose({ ...POSE, rotationDeg: 190 }, PAGE_CANVAS).rotationDeg).toBe(-170);
});

test("shrinks wall stamps only once the wall is full", () => {
  expect(calculateWallStampRatio(9)).toBe(calculateWallStampRatio(1));
  expect(calculateWallStampRatio(20)).toBeLessThan(calculateWallStampRatio(9));
});

describe("constrainTextY", () => {
  test("keeps the position of a caption that fits", () => {
    expect(constrainTextY({ text: "Low tide", y: 0.8, scale: 1 })).toBe(0.8);
  });

  test("moves a long caption away from the bottom edge", () => {
    expect(constrainTextY({ text: "a".repeat(200), y: 0.8, scale: 1 })).toBeCloseTo(0.64);
  });

  test("counts a Japanese character as two letters", () => {
    expect(constrainTextY({ text: "海".repeat(100), y: 0.8, scale: 1 })).toBeCloseTo(0.64);
  });

  test("centers a caption that is taller than the page", () => {
    expect(constrainTextY({ text: "a".repeat(200), y: 0.8, scale: 3 })).toBe(0.5);
  });
});
