import {
  buildSeedId,
  dragFinger,
  expect,
  getButton,
  getCenter,
  pinchFingers,
  tapButton,
  test
} from "./fixtures";
import { addFirstStamp, expectPose, getCanvasElement, getCanvasPoint } from "./fixtures/canvas";

const SCRAPBOOK_PATH = `/scrapbooks/${buildSeedId("scrapbook", 0)}`;

test.beforeEach(({ openApp }) => openApp({ path: SCRAPBOOK_PATH, seed: { stampCount: 30 } }));

test("adds a stamp, a caption and the signature, and moves each", async ({ page }) => {
  await tapButton(page, "Add page");
  await expect(page.getByText("A fresh page")).toBeVisible();
  await addFirstStamp(page, "Stamp");
  await tapButton(page, "Caption");
  await page.getByRole("textbox", { name: "Caption" }).fill("Low tide");
  await tapButton(page, "Add caption");
  await expect(getCanvasElement(page, "Caption: Low tide")).toBeVisible();
  await tapButton(page, "My mark");
  await expect(getCanvasElement(page, "Your mark")).toBeVisible();
  const positions = [
    { x: 0.88, y: 0.5 },
    { x: 0.5, y: 0.06 },
    { x: 0.5, y: 0.94 }
  ];

  for (const [index, position] of positions.entries()) {
    const element = getCanvasElement(page).nth(index);
    await dragFinger(page, [await getCenter(element), await getCanvasPoint(page, position)]);
    await expectPose(element, { ...position, scale: 1 });
    // Deselect, because a handle may cover the next element, whose position is random.
    await page.getByTestId("canvas").tap({ position: { x: 8, y: 8 } });
    await expect(getButton(page, "Remove")).toHaveCount(0);
  }

  await tapButton(page, "Page 1 of 4");
  await tapButton(page, "Page 4 of 4");
  await expect(getCanvasElement(page)).toHaveCount(3);
  for (const [index, position] of positions.entries()) {
    await expectPose(getCanvasElement(page).nth(index), position);
  }
});

test("rotates and scales with two fingers at once", async ({ page }) => {
  const signature = getCanvasElement(page, "Your mark");
  await expectPose(signature, { rotationDeg: -4, scale: 1 });

  await pinchFingers(page, await getCenter(signature), { rotationDeg: 94, scale: 1.5 });

  await expectPose(signature, { x: 0.72, y: 0.87, rotationDeg: 90, scale: 1.5 });
});

test("wraps a caption identically at widths of 320 and 430", async ({ page }) => {
  await tapButton(page, "Page 2 of 3");
  const caption = getCanvasElement(page, "Caption: No signal");
  const canvas = page.getByTestId("canvas");
  async function measureLines() {
    await expectPose(caption, { x: 0.5, scale: 1 });
    const { width } = await canvas.boundingBox();
    const lineWidths = await caption.getByText("No signal").evaluate((node) => {
      const range = document.createRange();
      range.selectNodeContents(node);
      return [...range.getClientRects()].map((rect) => rect.width);
    });
    return lineWidths.map((lineWidth) => lineWidth / width);
  }
  await page.setViewportSize({ width: 320, height: 568 });
  await expect.poll(async () => (await canvas.boundingBox()).width).toBeLessThan(300);
  const narrowLines = await measureLines();

  await page.setViewportSize({ width: 430, height: 932 });
  await expect.poll(async () => (await canvas.boundingBox()).width).toBeGreaterThan(360);

  expect(narrowLines.length).toBeGreaterThan(1);
  expect(await measureLines()).toEqual(narrowLines.map((ratio) => expect.closeTo(ratio)));
});

test("turns the page with a swipe across bare paper", async ({ page }) => {
  await expect(getCanvasElement(page)).toHaveCount(4);

  await dragFinger(page, [
    await getCanvasPoint(page, { x: 0.95, y: 0.68 }),
    await getCanvasPoint(page, { x: 0.45, y: 0.68 })
  ]);

  await expect(getButton(page, "Page 2 of 3, open")).toBeVisible();
});

test("reorders pages by dragging a thumbnail", async ({ page }) => {
  const thumbnail = getButton(page, "Page 1 of 3, open");
  const { width } = await thumbnail.boundingBox();
  const start = await getCenter(thumbnail);

  // Chromium gives a touch that began in a scrollable list to scrolling, so this uses the mouse.
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await expect.poll(async () => (await thumbnail.boundingBox()).width).toBeGreaterThan(width);
  await page.mouse.move(start.x + 2.4 * width, start.y, { steps: 25 });
  await page.mouse.up();

  await expect(getButton(page, "Page 3 of 3, open")).toBeVisible();
  await expect(getButton(page, "Undo")).toBeEnabled();
});
