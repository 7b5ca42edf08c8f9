import {
  createAccount,
  expect,
  getButton,
  pressAndHold,
  relaunchApp,
  tapButton,
  test
} from "./fixtures";

// The seed files its first three stamps under Everyday, Pets and Travel.
const SEED = {
  stampCount: 3,
  hasCanvases: false,
  stampFields: [{ caption: "Sunset" }, { caption: "Dogs" }, { caption: "Peak" }]
};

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

  await pressAndHold(getButton(page, /^Dogs,/), page.getByText("1 selected"));
  await page.getByRole("checkbox", { name: /^Peak,/ }).tap();
  await tapButton(page, "Move to album");
  await tapButton(page, "New album");
  await page.getByLabel("Album name").fill("Outdoors");
  await tapButton(page, "Create album");
  await expect(page.getByText("Moved 2 stamps to Outdoors")).toBeVisible();
  await relaunchApp(page, "/albums");
  await tapButton(page, "Outdoors, 2 stamps");

  await expect(getStampCells(page)).toHaveCount(2);
});

test("deleting the filtered album returns the Collection to all stamps", async ({
  page,
  openApp
}) => {
  await openApp({ path: "/collection", seed: SEED });
  await page.getByRole("radio", { name: "Pets, 1 stamp" }).tap();

  await tapButton(page, "Albums");
  await tapButton(page, "Options for Pets");
  await page.getByText("Delete album", { exact: true }).tap();
  await tapButton(page, "Delete album");
  await expect(getButton(page, "Pets, 1 stamp")).toBeHidden();
  await tapButton(page, "Back");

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

  await tapButton(page, /^Dogs,/);
  await tapButton(page, "Delete");
  await tapButton(page, "Delete stamp");
  await expect(page.getByRole("radio", { name: "All, 2 stamps" })).toBeVisible();
  await otherPage.getByRole("button", { name: /^Restore Dogs/ }).tap();

  await expect(getButton(page, /^Dogs,/)).toBeVisible();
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
