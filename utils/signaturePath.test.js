import { buildSignaturePath, fitSignature, SIGNATURE_ASPECT_RATIO } from "./signaturePath";

const buildStroke = (...positions) => positions.map(([x, y]) => ({ x, y, t: 0 }));
const parseViewBox = (strokes) => fitSignature(strokes).viewBox.split(" ").map(Number);

test("gives a dot a nonzero length, so that its round cap is drawn", () => {
  expect(buildSignaturePath([buildStroke([0.5, 0.25])])).toBe("M500.0 250.0h0.1L500.0 250.0");
});

test("smooths a corner with a curve and ends at the last point", () => {
  const path = buildSignaturePath([buildStroke([0, 0], [0.2, 0], [0.2, 0.2])]);

  expect(path).toMatch(/Q200.0 0.0 200.0 100.0L200.0 200.0$/);
});

test("fits a tall signature inside the box", () => {
  const [, top, width, height] = parseViewBox([buildStroke([0.5, 0], [0.5, 1])]);

  expect(top).toBeLessThan(0);
  expect(top + height).toBeGreaterThan(1000);
  expect(width / height).toBeCloseTo(SIGNATURE_ASPECT_RATIO);
});

test("centers a signature that was drawn in a corner", () => {
  const [left, top, width, height] = parseViewBox([buildStroke([0, 0], [0.2, 0.1])]);

  expect(left + width / 2).toBeCloseTo(100, 0);
  expect(top + height / 2).toBeCloseTo(50, 0);
});
