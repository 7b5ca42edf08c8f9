import { expect, test } from "./fixtures";

const MAX_MOUNTED_STAMP_COUNT = 60;
const SCROLL_DISTANCE = 20_000;

test("the number of mounted stamps stays bounded across ten years", async ({ page, openApp }) => {
  await openApp({ path: "/collection", seed: { stampCount: 3650 } });
  const stampCells = page.getByRole("button", { name: /No\. \d+ \/ \w+$/ });
  await page.getByText("March 2027").hover();

  for (let step = 0; step < 8; step += 1) {
    const previousLabel = await stampCells.last().getAttribute("aria-label");
    await page.mouse.wheel(0, SCROLL_DISTANCE);
    await expect(stampCells.last()).not.toHaveAttribute("aria-label", previousLabel);

    expect(await stampCells.count()).toBeLessThan(MAX_MOUNTED_STAMP_COUNT);
  }
});

test("with Reduce Motion the viewer opens and closes", async ({ page, openApp }) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await openApp({
    path: "/collection",
    seed: { stampCount: 1, stampFields: [{ caption: "Rain" }] }
  });

  await page.getByRole("button", { name: /^Rain,/ }).tap();
  await expect(page.getByRole("dialog").getByText("Rain", { exact: true })).toBeVisible();
  await page.getByRole("button", { name: "Close" }).tap();

  await expect(page.getByRole("dialog")).toBeHidden();
});
