import * as fc from "fast-check";
import { calculateCropPixels, clampCrop, INITIAL_CROP, panCrop, zoomCrop } from "./cropGeometry";

const PHOTO_SIZE = { width: 4000, height: 3000 };

test("starts with the largest centered square", () => {
  expect(calculateCropPixels(INITIAL_CROP, PHOTO_SIZE)).toEqual({
    originX: 500,
    originY: 0,
    width: 3000,
    height: 3000
  });
});

test("dragging right reveals the photo's left side", () => {
  const crop = panCrop(INITIAL_CROP, PHOTO_SIZE, 0.1, 0);

  expect(calculateCropPixels(crop, PHOTO_SIZE).originX).toBe(200);
});

test("pinching keeps the focal point still", () => {
  const crop = zoomCrop(INITIAL_CROP, PHOTO_SIZE, 2, -0.5, -0.5);

  expect(calculateCropPixels(crop, PHOTO_SIZE)).toMatchObject({ originX: 500, originY: 0 });
});

test("any crop is a square of whole pixels inside the photo", () => {
  const side = fc.integer({ min: 1, max: 16_000 });
  const value = fc.double({ min: -10, max: 10, noNaN: true });
  const sizes = fc.record({ width: side, height: side });
  const crops = fc.record({ centerX: value, centerY: value, zoom: value });

  fc.assert(
    fc.property(sizes, crops, (size, crop) => {
      const pixels = calculateCropPixels(clampCrop(crop, size), size);

      expect(Object.values(pixels).every((pixel) => Number.isInteger(pixel) && pixel >= 0)).toBe(
        true
      );
      expect(pixels.width).toBeGreaterThan(0);
      expect(pixels.originX + pixels.width).toBeLessThanOrEqual(size.width);
      expect(pixels.originY + pixels.height).toBeLessThanOrEqual(size.height);
    }),
    { seed: 1 }
  );
});
