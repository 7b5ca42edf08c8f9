import { MAX_SIGNATURE_POINTS } from "../constants/limits";
import { RECORD_SCHEMAS } from "../db/recordSchemas";
import {
  appendStroke,
  buildFlourishStrokes,
  countPoints,
  normalizeStrokes
} from "./signatureStrokes";

const buildStroke = (pointCount) =>
  Array.from({ length: pointCount }, (_, index) => ({ x: 0.5, y: 0.5, t: index }));

test("truncates the stroke that crosses the point limit", () => {
  const strokes = appendStroke([buildStroke(MAX_SIGNATURE_POINTS - 2)], buildStroke(5));

  expect(countPoints(strokes)).toBe(MAX_SIGNATURE_POINTS);
});

test("adds no empty stroke at the point limit", () => {
  expect(appendStroke([buildStroke(MAX_SIGNATURE_POINTS)], buildStroke(5))).toHaveLength(1);
});

test("scales time from 0 to 1 across all strokes", () => {
  const strokes = [1000, 1500, 3000].map((t) => [{ x: 0.123456, y: 1, t }]);

  expect(normalizeStrokes(strokes).flat()).toEqual(
    [0, 0.25, 1].map((t) => ({ x: 0.1235, y: 1, t }))
  );
});

test.each([
  ["a single dot", [buildStroke(1)]],
  ["the ready-made mark", buildFlourishStrokes()],
  ["a signature at the point limit", [buildStroke(MAX_SIGNATURE_POINTS)]]
])("produces a valid record from %s", (_, strokes) => {
  const result = RECORD_SCHEMAS.signature.safeParse({ strokes: normalizeStrokes(strokes) });

  expect(result.error).toBeUndefined();
});
