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
import {
  choosePhoto,
  dragFinger,
  expect,
  getButton,
  getCenter,
  pinchFingers,
  tapButton,
  test
} from "./fixtures";

const QUADRANT_CENTERS = [0.25, 0.75].flatMap((y) => [0.25, 0.75].map((x) => [x, y]));

/** Opens the editor on `buffer` and resolves to the crop area. */
async function openEditor(page, buffer, format = "jpeg") {
  const file = { name: `photo.${format}`, mimeType: `image/${format}`, buffer };
  await choosePhoto(getButton(page, "Library"), file);
  const cropArea = page.getByRole("img", { name: "Photo crop" });
  await expect(cropArea.locator("img")).toHaveJSProperty("complete", true);
  return cropArea;
}

/** Saves the stamp and resolves to the bytes of its stored photo. */
async function saveStamp(page) {
  await tapButton(page, "Save stamp");
  const photo = getButton(page, /^Stamp, /).locator("img[src*='/photos/']");
  const bytes = await photo.evaluate(async ({ src }) => [
    ...new Uint8Array(await (await fetch(src)).arrayBuffer())
  ]);
  return Buffer.from(bytes);
}

test.beforeEach(({ openApp }) => openApp());

for (const orientation of [1, 2, 3, 4, 5, 6, 7, 8]) {
  test(`orientation ${orientation} is stored upright, as previewed`, async ({ page }) => {
    const jpeg = await encodeOrientedJpeg(drawQuadrants(900, 600), orientation);
    const cropArea = await openEditor(page, jpeg);
    const center = await getCenter(cropArea);
    // Dragging to the photo's right edge leaves the quadrants meeting at 25% of the width.
    await dragFinger(page, [center, { x: center.x - 150, y: center.y }]);
    const points = [0.3, 0.6].flatMap((y) => [0.2, 0.3].map((x) => [x, y]));
    const previewColors = await readColors(await cropArea.screenshot(), points);

    const storedColors = await readColors(await saveStamp(page), points);

    expect(previewColors).toEqual([RED, GREEN, BLUE, YELLOW]);
    expect(storedColors).toEqual(previewColors);
  });
}

test("pinching zooms in, and the smaller crop is not upscaled", async ({ page }) => {
  const cropArea = await openEditor(page, await drawQuadrants(800, 800).jpeg().toBuffer());

  await pinchFingers(page, await getCenter(cropArea), { scale: 7, distance: 30 });

  const metadata = await sharp(await saveStamp(page)).metadata();
  expect(metadata.width).toBeLessThanOrEqual(400);
});

test("a 60 px WebP becomes a 60 px JPEG", async ({ page }) => {
  await openEditor(page, await drawQuadrants(60, 60).webp().toBuffer(), "webp");

  const metadata = await sharp(await saveStamp(page)).metadata();

  expect(metadata).toMatchObject({ format: "jpeg", width: 60, height: 60 });
});

test("a panorama is cropped before it is resized", async ({ page }) => {
  await openEditor(page, await drawQuadrants(16_000, 2000).jpeg().toBuffer());

  const metadata = await sharp(await saveStamp(page)).metadata();

  expect(metadata).toMatchObject({ width: 1600, height: 1600 });
});

test("a transparent PNG gets a paper background", async ({ page }) => {
  await openEditor(page, await drawQuadrants(501, 501, [RED, GREEN, BLUE]).png().toBuffer(), "png");

  const colors = await readColors(await saveStamp(page), QUADRANT_CENTERS);

  expect(colors).toEqual([RED, GREEN, BLUE, PAPER]);
});

test("GPS tags are not stored", async ({ page }) => {
  await openEditor(page, await encodeJpegWithGps(drawQuadrants(900, 600)));

  const metadata = await sharp(await saveStamp(page)).metadata();

  expect(metadata.exif).toBeUndefined();
});
