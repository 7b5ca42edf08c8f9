import { createAccount, expect, pressAndHold, relaunchApp, test } from "./fixtures";

// The seed files its first three stamps under Everyday, Pets and Travel.
const SEED = {
  stampCount: 3,
  hasCanvases: false,
  stampFields: [{ caption: "Sunset" }, { caption: "Dogs" }, { caption: "Peak" }]
};

const getButton = (page, name) => page.getByRole("button", { name, exact: true });
const getStampCells = (page) => page.getByRole("button", { name: /No\. \d+ \/ Mar$/ });

test("filtering by an album shows only its stamps", async ({ page, openApp }) => {
  await openApp({ path: "/collection", seed: SEED });
  await expect(getStampCells(page)).toHaveCount(3);

  await page.getByRole("radio", { name: "Pets, 1 stamp" }).tap();

  await expect(getStampCells(page)).toHaveCount(1);
  await expect(getStampCells(page)).toHaveAccessibleName(/^Dogs,/);
});

test("stamps moved to a new album are in it after a restart", async ({ page, openApp }) => {
  await openApp({ path: "/collection", seed: SEED });
  await expect(getStampCells(page)).toHaveCount(3);

  await pressAndHold(page.getByRole("button", { name: /^Dogs,/ }), page.getByText("1 selected"));
  await page.getByRole("checkbox", { name: /^Peak,/ }).tap();
  await getButton(page, "Move to album").tap();
  await getButton(page, "New album").tap();
  await page.getByLabel("Album name").fill("Outdoors");
  await getButton(page, "Create album").tap();
  await expect(page.getByText("Moved 2 stamps to Outdoors")).toBeVisible();
  await relaunchApp(page, "/albums");
  await getButton(page, "Outdoors, 2 stamps").tap();

  await expect(getStampCells(page)).toHaveCount(2);
});

test("deleting the filtered album returns the Collection to all stamps", async ({
  page,
  openApp
}) => {
  await openApp({ path: "/collection", seed: SEED });
  await page.getByRole("radio", { name: "Pets, 1 stamp" }).tap();

  await getButton(page, "Albums").tap();
  await getButton(page, "Options for Pets").tap();
  await page.getByText("Delete album", { exact: true }).tap();
  await getButton(page, "Delete album").tap();
  await expect(getButton(page, "Pets, 1 stamp")).toBeHidden();
  await getButton(page, "Back").tap();

  await expect(page.getByRole("radio", { name: "All, 3 stamps" })).toBeChecked();
  await expect(getStampCells(page)).toHaveCount(3);
});

test("a stamp deleted on one device is restored on another", async ({
  page,
  server,
  openApp,
  openDevice
}) => {
  const account = await createAccount(server);
  await openApp({ account, path: "/collection", seed: SEED });
  const otherPage = await openDevice({ account, path: "/recently-deleted" });

  await page.getByRole("button", { name: /^Dogs,/ }).tap();
  await getButton(page, "Delete").tap();
  await getButton(page, "Delete stamp").tap();
  await expect(page.getByRole("radio", { name: "All, 2 stamps" })).toBeVisible();
  await otherPage.getByRole("button", { name: /^Restore Dogs/ }).tap();

  await expect(page.getByRole("button", { name: /^Dogs,/ })).toBeVisible();
});

test("search loads further results as the list scrolls", async ({ page, openApp }) => {
  const stampFields = Array.from({ length: 100 }, (_, index) => ({ caption: `Café ${index}` }));
  await openApp({ path: "/search", seed: { stampCount: 100, stampFields } });
  await page.getByRole("searchbox").fill("cafe");
  await page.getByText("Café 0", { exact: true }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText("Café 99")).toBeVisible({ timeout: 500 });
  }).toPass();
});
