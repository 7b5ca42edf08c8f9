import {
  buildSeedId,
  choosePhoto,
  expect,
  getButton,
  getSamplePhotoPath,
  pressTwice,
  tapButton,
  test
} from "./fixtures";

const SEED = { stampCount: 12, hasStampToday: false };

const getSelectedTab = (page) => page.getByRole("tab", { selected: true });

for (const [path, buttonName, tabName] of [
  ["/", "Settings", "Today"],
  ["/collection", "Search", "Collection"],
  ["/walls", /^Favorites, 7/, "Walls"],
  ["/scrapbooks", /^Little things/, "Scrapbooks"]
]) {
  test(`one Back returns to ${tabName} after a double tap`, async ({ page, openApp }) => {
    await openApp({ path, seed: SEED });

    await pressTwice(getButton(page, buttonName));
    await tapButton(page, /^Back$/);

    await expect(getSelectedTab(page)).toHaveText(tabName);
  });
}

test("a double tap without a membership opens one Paywall", async ({ page, openApp }) => {
  await openApp({ billing: { status: "expired" } });

  await pressTwice(getButton(page, "Camera"));
  await tapButton(page, "Close");

  await expect(getSelectedTab(page)).toHaveText("Collection");
});

test("a double tap on Save makes one stamp", async ({ page, openApp }) => {
  await openApp();
  await choosePhoto(getButton(page, "Library"), getSamplePhotoPath("fig"));
  await expect(getButton(page, "Save stamp")).toBeEnabled();

  await pressTwice(getButton(page, "Save stamp"));

  await expect(getButton(page, /^Today, .* 1 stamp$/)).toBeVisible();
});

test("a double tap on Create makes one wall", async ({ page, openApp }) => {
  await openApp({ path: "/walls" });
  await pressTwice(getButton(page, "Start a wall"));
  await page.getByRole("textbox").fill("Spring");

  await pressTwice(getButton(page, "Create wall"));
  await tapButton(page, /^Back$/);

  await expect(getButton(page, /^Spring, /)).toHaveCount(1);
});

test("a double tap on a wall puts the stamp there once", async ({ page, openApp }) => {
  await openApp({ path: `/stamps/${buildSeedId("stamp", 0)}/put-on-wall`, seed: SEED });

  await pressTwice(getButton(page, /^Out of doors, 4/));

  await expect(page.getByTestId("canvas").getByRole("img")).toHaveCount(5);
});
