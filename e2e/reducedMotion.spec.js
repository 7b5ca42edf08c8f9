import { choosePhoto, expect, getButton, getSamplePhotoPath, tapButton, test } from "./fixtures";
import { recordMotion } from "./fixtures/motion";

const SEED = { stampCount: 20, hasStampToday: false, stampFields: [{ caption: "Rain" }] };

async function openAndCloseViewer(page) {
  await tapButton(page, /^Rain,/);
  await tapButton(page, /^Back of Rain/);
  await tapButton(page, "Close");
  await expect(page.getByRole("dialog")).toBeHidden();
}

async function openAndCloseSheet(page) {
  await tapButton(page, "2027, choose a year");
  await tapButton(page, "Close");
  await expect(page.getByRole("dialog")).toBeHidden();
}

async function renameThroughMenu(page) {
  await tapButton(page, "Options for Everyday");
  await tapButton(page, "Rename album");
  await expect(page.getByRole("textbox")).toHaveValue("Everyday");
}

async function saveStamp(page) {
  await choosePhoto(getButton(page, "Library"), getSamplePhotoPath("dogs"));
  await page.getByLabel("Caption").fill("Rainy walk");
  await tapButton(page, "Save stamp");
  await expect(page.getByRole("heading", { name: "Rainy walk" })).toBeVisible();
  // A trial tap waits until the stamp is stationary.
  await getButton(page, /^Rainy walk/).tap({ trial: true });
}

async function showToast(page) {
  await tapButton(page, /^Restore/);
  await expect(page.getByRole("alert")).toBeVisible();
}

async function showCollage(page) {
  await tapButton(page, "Camera");
  await expect(page).toHaveURL(/\/paywall$/);
  await page.locator("img").last().tap({ trial: true });
}

const CASES = [
  ["flipping a stamp", openAndCloseViewer, { path: "/collection" }],
  ["opening a sheet", openAndCloseSheet, { path: "/calendar" }],
  ["opening a menu", renameThroughMenu, { path: "/albums" }],
  ["saving a stamp", saveStamp, {}],
  [
    "showing a toast",
    showToast,
    { path: "/recently-deleted", seed: { stampCount: 1, deletedStampCount: 1 } }
  ],
  ["opening the Paywall", showCollage, { billing: { status: "expired" } }]
];

for (const [name, performAction, options] of CASES) {
  test(`${name} moves nothing under Reduce Motion`, async ({ page, openApp }) => {
    await page.emulateMedia({ reducedMotion: "reduce" });
    await openApp({ seed: SEED, ...options });
    const countMovedElements = await recordMotion(page);

    await performAction(page);

    expect(await countMovedElements()).toBe(0);
  });
}

test("flipping a stamp moves it by default", async ({ page, openApp }) => {
  await openApp({ seed: SEED, path: "/collection" });
  const countMovedElements = await recordMotion(page);

  await openAndCloseViewer(page);

  expect(await countMovedElements()).toBeGreaterThan(0);
});
