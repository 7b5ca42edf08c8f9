import sharp from "sharp";
import {
  BLUE,
  drawQuadrants,
  encodeJpegWithGps,
  encodeOrientedJpeg,
  GREEN,
  PAPER,
  readColors,
  RED,
  YELLOW
} from "../test/helpers/images";
import { createMemoryPhotoStorage } from "../test/services/memoryStorage";
import { createSharpImageManipulator } from "../test/services/sharpImageManipulator";
import { INITIAL_CROP } from "../utils/cropGeometry";
import { removeJpegMetadata } from "./jpegMetadata";
import { createPhotoPreview, renderStampPhoto } from "./photoProcessing";
import { compositeOnPaper, hasTransparentPixels } from "./transparency";

const PHOTO_URI = "file:///cache/picked";

async function processPhoto(bytes, { mimeType = "image/jpeg", crop = INITIAL_CROP } = {}) {
  const photoStorage = createMemoryPhotoStorage();
  const services = { photoStorage, imageManipulator: createSharpImageManipulator(photoStorage) };
  const { temporaryFiles } = photoStorage;
  temporaryFiles.set(PHOTO_URI, bytes);
  const photo = { uri: PHOTO_URI, mimeType };
  const preview = await createPhotoPreview(services, photo);
  const files = await renderStampPhoto(services, photo, preview, crop);
  return { ...files, preview, previewBytes: temporaryFiles.get(preview.uri), temporaryFiles };
}

const readMetadata = (bytes) => sharp(bytes).metadata();

test.each([1, 2, 3, 4, 5, 6, 7, 8])("crops orientation %i upright", async (orientation) => {
  const jpeg = await encodeOrientedJpeg(drawQuadrants(600, 400), orientation);
  // The quadrants meet at 80% of this crop's width and 30% of its height.
  const crop = { centerX: 0.4, centerY: 0.6, zoom: 2 };

  const { photoBytes } = await processPhoto(jpeg, { crop });

  const points = [0.25, 0.35].flatMap((y) => [0.75, 0.85].map((x) => [x, y]));
  expect(await readColors(photoBytes, points)).toEqual([RED, GREEN, BLUE, YELLOW]);
});

test("stores a 12-megapixel photo at 1600 px with a 400 px thumbnail", async () => {
  const files = await processPhoto(await drawQuadrants(4000, 3000).jpeg().toBuffer());

  expect(await readMetadata(files.photoBytes)).toMatchObject({ width: 1600, height: 1600 });
  expect(await readMetadata(files.thumbnailBytes)).toMatchObject({ width: 400, height: 400 });
});

test.each(["png", "webp", "avif"])("stores a 60 px %s as a 60 px JPEG", async (format) => {
  const bytes = await drawQuadrants(60, 60).toFormat(format).toBuffer();

  const files = await processPhoto(bytes, { mimeType: `image/${format}` });

  const expected = { format: "jpeg", width: 60, height: 60 };
  expect(await readMetadata(files.photoBytes)).toMatchObject(expected);
  expect(await readMetadata(files.thumbnailBytes)).toMatchObject(expected);
});

describe("a 16000 × 2000 panorama", () => {
  let files;
  beforeAll(async () => {
    files = await processPhoto(await drawQuadrants(16_000, 2000).jpeg().toBuffer());
  });

  test("is cropped before it is resized", async () => {
    expect(await readMetadata(files.photoBytes)).toMatchObject({ width: 1600, height: 1600 });
  });

  test("is previewed as a downscaled copy", async () => {
    expect(await readMetadata(files.previewBytes)).toMatchObject({ width: 4096, height: 512 });
  });
});

test.each(["photoBytes", "thumbnailBytes"])("puts a transparent PNG's %s on paper", async (key) => {
  // An odd width needs row padding in the intermediate BMP.
  const png = await drawQuadrants(501, 501, [RED, GREEN, BLUE]).png().toBuffer();

  const files = await processPhoto(png, { mimeType: "image/png" });

  const points = [0.25, 0.75].flatMap((y) => [0.25, 0.75].map((x) => [x, y]));
  expect(await readColors(files[key], points)).toEqual([RED, GREEN, BLUE, PAPER]);
});

test.each(["photoBytes", "thumbnailBytes"])("leaves no EXIF or GPS in %s", async (key) => {
  const files = await processPhoto(await encodeJpegWithGps(drawQuadrants(600, 400)));

  expect((await readMetadata(files[key])).exif).toBeUndefined();
});

test("leaves only the original and the preview in the cache", async () => {
  const png = await drawQuadrants(600, 400, [RED]).png().toBuffer();

  const { preview, temporaryFiles } = await processPhoto(png, { mimeType: "image/png" });

  expect([...temporaryFiles.keys()]).toEqual([PHOTO_URI, preview.uri]);
});

test("rejects a file that is not an image", async () => {
  await expect(processPhoto(Buffer.from("not an image"))).rejects.toThrow(/unsupported image/);
});

test("removeJpegMetadata rejects a truncated JPEG", async () => {
  const jpeg = await drawQuadrants(60, 60).jpeg().toBuffer();

  expect(() => removeJpegMetadata(jpeg.subarray(0, 100))).toThrow(/complete JPEG header/);
});

describe("transparency", () => {
  test("an alpha channel that is fully opaque is not transparency", async () => {
    expect(hasTransparentPixels(await drawQuadrants(60, 60).png().toBuffer())).toBe(false);
  });

  test.each(["srgb", "rgb16", "b-w"])("blends half-transparent black in %s", async (colorspace) => {
    const background = { r: 0, g: 0, b: 0, alpha: 0.5 };
    const image = sharp({ create: { width: 4, height: 1, channels: 4, background } });

    const bmp = compositeOnPaper(await image.toColourspace(colorspace).png().toBuffer());

    expect([...bmp.subarray(-3)]).toEqual([124, 126, 127]);
  });
});
