import sharp from "sharp";

export const RED = [208, 48, 48];
export const GREEN = [48, 160, 64];
export const BLUE = [48, 80, 208];
export const YELLOW = [240, 208, 48];
export const PAPER = [255, 253, 249];

const NAMED_COLORS = [RED, GREEN, BLUE, YELLOW, PAPER];
const COLOR_TOLERANCE = 12;

// By EXIF orientation: how an upright photo is stored. sharp mirrors before it rotates.
const STORED_TRANSFORMS = {
  1: { isMirrored: false, angle: 0 },
  2: { isMirrored: true, angle: 0 },
  3: { isMirrored: false, angle: 180 },
  4: { isMirrored: true, angle: 180 },
  5: { isMirrored: true, angle: 270 },
  6: { isMirrored: false, angle: 270 },
  7: { isMirrored: true, angle: 90 },
  8: { isMirrored: false, angle: 90 }
};

/** Returns a sharp image with red and green quadrants above blue and yellow ones. */
export function drawQuadrants(width, height, colors = [RED, GREEN, BLUE, YELLOW]) {
  const rects = colors.map(
    (color, index) =>
      `<rect x="${index % 2}" y="${index >> 1}" width="1" height="1" fill="rgb(${color})"/>`
  );
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
      viewBox="0 0 2 2" preserveAspectRatio="none">${rects.join("")}</svg>`)
  );
}

/** Returns a JPEG that shows `image` upright only if its EXIF `orientation` is applied. */
export function encodeOrientedJpeg(image, orientation) {
  const { isMirrored, angle } = STORED_TRANSFORMS[orientation];
  return image.flop(isMirrored).rotate(angle).withMetadata({ orientation }).jpeg().toBuffer();
}

export function encodeJpegWithGps(image) {
  const gps = { GPSLatitudeRef: "N", GPSLatitude: "48/1 51/1 30/1" };
  return image.withExif({ IFD3: gps }).jpeg().toBuffer();
}

/** Returns the color at each [x, y] fraction of the image: a constant above, or the raw values. */
export async function readColors(bytes, points) {
  const { data, info } = await sharp(bytes).raw().toBuffer({ resolveWithObject: true });
  return points.map(([x, y]) => {
    const offset =
      (Math.floor(y * info.height) * info.width + Math.floor(x * info.width)) * info.channels;
    const color = [...data.subarray(offset, offset + 3)];
    const isClose = (namedColor) =>
      namedColor.every((value, index) => Math.abs(value - color[index]) <= COLOR_TOLERANCE);
    return NAMED_COLORS.find(isClose) ?? color;
  });
}
