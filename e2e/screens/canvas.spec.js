import {
  buildSeedId,
  captureLibraryMenu,
  captureScreen,
  expect,
  LARGE_TEXT_DISPLAYS,
  tapButton,
  test
} from "../fixtures";

const WALL_PATH = `/walls/${buildSeedId("wall", 0)}`;
const SCRAPBOOK_PATH = `/scrapbooks/${buildSeedId("scrapbook", 0)}`;
const LONGEST_NAME = "Everything we saw between Porto and Faro";

const getElements = (page) => page.getByTestId("canvas").getByRole("img");

for (const [type, path] of [
  ["wall", "/walls"],
  ["scrapbook", "/scrapbooks"]
]) {
  test(`a first ${type}`, async ({ page, openApp }) => {
    await openApp({ path });
    await expect(page.getByText(`No ${type}s yet`)).toBeVisible();
    await captureScreen(page, `${type}s-empty`);

    await tapButton(page, `Start a ${type}`);
    await page.getByRole("textbox").fill(LONGEST_NAME);
    await captureScreen(page, `${type}-create`);

    await tapButton(page, `Create ${type}`);
    await expect(page.getByTestId("canvas")).toBeVisible();
    await captureScreen(page, `${type}-empty`);

    await tapButton(page, type === "wall" ? "Add stamp" : "Stamp");
    await expect(page.getByText("No stamps yet")).toBeVisible();
    await captureScreen(page, `${type}-picker-empty`);
  });

  test(`the ${type} list`, async ({ page, openApp }) => {
    await openApp({ path, seed: {} });
    await tapButton(page, `New ${type}`);
    await page.getByRole("textbox").fill(LONGEST_NAME);
    await tapButton(page, `Create ${type}`);
    await tapButton(page, "Back");
    await captureScreen(page, `${type}s-full`);

    await tapButton(page, `Options for ${LONGEST_NAME}`);
    await captureLibraryMenu(page, `${type}s-menu`);

    await tapButton(page, `Delete ${type}`);
    await expect(page.getByText(`Delete “${LONGEST_NAME}”?`)).toBeVisible();
    await captureScreen(page, `${type}s-delete`);
  });

  test(`the ${type} list during the first sync`, async ({ page, openApp }) => {
    await openApp({ path, isFirstSync: true });
    await captureScreen(page, `${type}s-first-sync`);
  });

  test(`a deleted ${type}`, async ({ page, openApp }) => {
    await openApp({ path: `${path}/${buildSeedId(type, 9)}` });
    await expect(page.getByText(`This ${type} is gone`)).toBeVisible();
    await captureScreen(page, `${type}-missing`);
  });
}

test("a wall", async ({ page, openApp }) => {
  await openApp({ path: WALL_PATH, seed: {} });
  await getElements(page).nth(2).tap();
  await captureScreen(page, "wall-selected");

  await tapButton(page, "Add stamp");
  for (let index = 0; index < 9; index += 1) {
    await page.getByRole("checkbox").nth(index).tap();
  }
  await captureScreen(page, "wall-picker");

  await tapButton(page, "Add 9 stamps");
  await expect(getElements(page)).toHaveCount(16);
  await captureScreen(page, "wall-crowded");

  await tapButton(page, "Scatter");
  await captureScreen(page, "wall-scattered");
});

test("a read-only wall", async ({ page, openApp }) => {
  await openApp({ path: WALL_PATH, seed: {}, billing: { status: "expired" } });
  await expect(getElements(page)).toHaveCount(7);
  await captureScreen(page, "wall-read-only");
});

test("putting a stamp on a wall", async ({ page, openApp }) => {
  await openApp({ path: `/stamps/${buildSeedId("stamp", 0)}/put-on-wall`, seed: {} });
  await expect(page.getByText("Favorites")).toBeVisible();
  await captureScreen(page, "put-on-wall");
});

test("a scrapbook", async ({ page, openApp }) => {
  await openApp({ path: SCRAPBOOK_PATH, seed: {} });
  await expect(getElements(page)).toHaveCount(4);
  await captureScreen(page, "scrapbook-page");

  await tapButton(page, "Page 2 of 3");
  await page.getByRole("img", { name: /^Caption: No signal/ }).tap();
  await captureScreen(page, "scrapbook-caption-selected");

  await tapButton(page, "Edit caption");
  await page
    .getByRole("textbox")
    .fill("مشينا حتى الغروب. 夕暮れまで歩いた。 We walked until dusk 🌄 ".repeat(3));
  await captureScreen(page, "scrapbook-caption-sheet");

  await tapButton(page, "Save");
  await expect(page.getByRole("img", { name: /^Caption: مشينا/ })).toBeVisible();
  await captureScreen(page, "scrapbook-long-caption");

  await tapButton(page, "Scrapbook options");
  await captureLibraryMenu(page, "scrapbook-menu");

  await tapButton(page, "Delete page");
  await expect(page.getByText("Delete page 2?")).toBeVisible();
  await captureScreen(page, "scrapbook-delete-page");
});

test("a menu with large text", async ({ page, openApp }) => {
  await openApp({ path: SCRAPBOOK_PATH, seed: {} });
  await page.evaluate(() => globalThis.setFontScale(2));
  await tapButton(page, "Scrapbook options");
  await expect(page.getByRole("dialog", { name: "A week in the mountains" })).toBeVisible();
  await captureScreen(page, "scrapbook-menu-sheet", LARGE_TEXT_DISPLAYS);
});

test("a scrapbook without pages", async ({ page, openApp }) => {
  await openApp({ path: `/scrapbooks/${buildSeedId("scrapbook", 1)}`, seed: {} });
  await tapButton(page, "Scrapbook options");
  await tapButton(page, "Delete page");
  await page
    .getByRole("dialog", { name: "Delete page 1?" })
    .getByRole("button", { name: "Delete page" })
    .tap();
  await expect(page.getByText("No pages yet")).toBeVisible();
  await captureScreen(page, "scrapbook-no-pages");
});
