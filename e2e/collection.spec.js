import { expect, getButton, tapButton, test } from "./fixtures";

const MAX_MOUNTED_STAMP_COUNT = 60;
const SCROLL_DISTANCE = 20_000;

/** Returns the label of the first stamp in the viewport; recycled cells are not in DOM order. */
function getVisibleStampLabel(stampCells) {
  return stampCells.evaluateAll(
    (cells) =>
      cells.find((cell) => {
        const { top } = cell.getBoundingClientRect();
        return top > 0 && top < window.innerHeight;
      })?.ariaLabel
  );
}

test("the number of mounted stamps stays bounded across ten years", async ({ page, openApp }) => {
  await openApp({ path: "/collection", seed: { stampCount: 3650 } });
  const stampCells = page.getByRole("button", { name: /No\. \d+ \/ \w+$/ });
  await page.getByText("March 2027").hover();

  for (let step = 0; step < 8; step += 1) {
    await expect.poll(() => getVisibleStampLabel(stampCells)).toBeDefined();
    const previousLabel = await getVisibleStampLabel(stampCells);
    await page.mouse.wheel(0, SCROLL_DISTANCE);
    await expect.poll(() => getVisibleStampLabel(stampCells)).not.toBe(previousLabel);

    expect(await stampCells.count()).toBeLessThan(MAX_MOUNTED_STAMP_COUNT);
  }
});

test("a covered Collection mounts no further stamps", async ({ page, openApp }) => {
  await openApp({ path: "/collection", seed: {} });
  await expect(page.getByText("No. 1 / Mar")).toBeVisible();

  await tapButton(page, "Albums");
  await expect(getButton(page, "Options for Pets")).toBeVisible();

  expect(await page.getByText(/^No\. \d+/).count()).toBeLessThan(MAX_MOUNTED_STAMP_COUNT);
});
