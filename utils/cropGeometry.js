// A crop is { centerX, centerY, zoom }: the center of a square as fractions of the upright photo,
// and its magnification, where 1 is the largest square that fits. A photo size is { width, height }.

import { clampNumber } from "./numbers";

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 4;
export const INITIAL_CROP = { centerX: 0.5, centerY: 0.5, zoom: MIN_ZOOM };

/** Returns the side of the crop as fractions of the photo's width and height. */
export function calculateCropExtent({ width, height }, zoom) {
  "worklet";
  const side = Math.min(width, height) / zoom;
  return { w: side / width, h: side / height };
}

/** Returns the nearest crop that lies inside the photo. */
export function clampCrop(crop, photoSize) {
  "worklet";
  const zoom = clampNumber(crop.zoom, MIN_ZOOM, MAX_ZOOM);
  const { w, h } = calculateCropExtent(photoSize, zoom);
  return {
    centerX: clampNumber(crop.centerX, w / 2, 1 - w / 2),
    centerY: clampNumber(crop.centerY, h / 2, 1 - h / 2),
    zoom
  };
}

/** Moves the photo under the crop by `deltaX` and `deltaY`, in fractions of the crop's side. */
export function panCrop(crop, photoSize, deltaX, deltaY) {
  "worklet";
  const { w, h } = calculateCropExtent(photoSize, crop.zoom);
  const centerX = crop.centerX - deltaX * w;
  const centerY = crop.centerY - deltaY * h;
  return clampCrop({ centerX, centerY, zoom: crop.zoom }, photoSize);
}

/**
 * Multiplies the zoom by `factor`, keeping the photo still under the focal point, which is measured
 * from the crop's center in fractions of its side.
 */
export function zoomCrop(crop, photoSize, factor, focalX, focalY) {
  "worklet";
  const zoom = clampNumber(crop.zoom * factor, MIN_ZOOM, MAX_ZOOM);
  const shift = 1 - zoom / crop.zoom;
  return panCrop({ ...crop, zoom }, photoSize, focalX * shift, focalY * shift);
}

/** Returns the crop in whole pixels. Android rejects a square that leaves the photo by even one. */
export function calculateCropPixels(crop, { width, height }) {
  const side = Math.max(1, Math.round(Math.min(width, height) / crop.zoom));
  return {
    originX: clampNumber(Math.round(crop.centerX * width - side / 2), 0, width - side),
    originY: clampNumber(Math.round(crop.centerY * height - side / 2), 0, height - side),
    width: side,
    height: side
  };
}

/** Returns the stamp's `cropRect`, in fractions of the photo. */
export function calculateCropRect(crop, photoSize) {
  const { originX, originY, width, height } = calculateCropPixels(crop, photoSize);
  return {
    x: originX / photoSize.width,
    y: originY / photoSize.height,
    w: width / photoSize.width,
    h: height / photoSize.height
  };
}
