import {
  choosePhoto,
  createAccount,
  expect,
  getButton,
  getSamplePhotoPath,
  relaunchApp,
  tapButton,
  test
} from "./fixtures";

const EIFFEL_TOWER = { latitude: 48.8584, longitude: 2.2945 };

async function openEditor(page) {
  await choosePhoto(getButton(page, "Library"), getSamplePhotoPath("dogs"));
  await page.getByLabel("Caption").fill("Rainy walk");
}

async function saveStamp(page) {
  await tapButton(page, "Save stamp");
  await expect(page.getByRole("heading", { name: "Rainy walk" })).toBeVisible();
}

async function openCollection(page) {
  await page.getByRole("tab", { name: "Collection" }).tap();
  return getButton(page, /^Rainy walk, .*No\. 1/);
}

test("a new stamp is on Today and in the Collection after a restart", async ({
  page,
  openApp,
  server
}) => {
  await openApp({ account: await createAccount(server) });
  await openEditor(page);
  await saveStamp(page);

  await relaunchApp(page);

  const photo = getButton(page, /^Rainy walk/).locator("img[src*='/photos/']");
  await expect(photo).toHaveJSProperty("complete", true);
  await expect(photo).not.toHaveJSProperty("naturalWidth", 0);
  await expect(await openCollection(page)).toBeVisible();
});

test("a stamp in the Collection flips to its caption and date", async ({
  page,
  openApp,
  server
}) => {
  await openApp({ account: await createAccount(server) });
  await openEditor(page);
  const dayLabel = await getButton(page, /^Day:/).getAttribute("aria-label");
  await saveStamp(page);

  await (await openCollection(page)).tap();

  const viewer = page.getByRole("dialog");
  await expect(viewer.getByText("Rainy walk")).toBeVisible();
  await expect(viewer.getByText(dayLabel.replace("Day: ", ""))).toBeVisible();
});

test("an expired member browses, and making a stamp opens the Paywall", async ({
  page,
  openApp,
  server
}) => {
  const seed = { stampCount: 1, hasStampToday: true, stampFields: [{ caption: "Rainy walk" }] };
  await openApp({ account: await createAccount(server), seed, billing: { status: "expired" } });
  await expect(await openCollection(page)).toBeVisible();

  await page.getByRole("tab", { name: "Today" }).tap();
  await tapButton(page, "Camera");

  await expect(page).toHaveURL(/\/paywall$/);
});

test("the postmark shows only the date when location is denied", async ({
  page,
  openApp,
  server
}) => {
  await openApp({ account: await createAccount(server, { locationPostmark: true }) });

  await openEditor(page);
  await saveStamp(page);

  await expect(getButton(page, /^Rainy walk/)).toHaveText(/^\d{1,2}[A-Z]{3}\d{4}$/);
});

test("the postmark shows the city when location is allowed", async ({
  context,
  page,
  openApp,
  server
}) => {
  await context.grantPermissions(["geolocation"]);
  await context.setGeolocation(EIFFEL_TOWER);
  await openApp({ account: await createAccount(server) });
  await openEditor(page);

  await tapButton(page, "Add city");
  await tapButton(page, /^Use my location/);
  await expect(getButton(page, "City: Paris")).toBeVisible();
  await saveStamp(page);

  await expect(getButton(page, /^Rainy walk/)).toContainText("PARIS");
});

test("a stamp for a past day fills that day's slot", async ({ page, openApp }) => {
  await openApp();

  await tapButton(page, /Friday 12 March 2027, no stamp/);
  // The menu ignores presses until it has finished opening.
  const menuTitle = page.getByText("Add a stamp for 12 March");
  await expect(page.locator("[style*='opacity: 1;']").filter({ has: menuTitle })).toBeVisible();
  await choosePhoto(getButton(page, "Library").last(), getSamplePhotoPath("fig"));
  await tapButton(page, "Save stamp");

  await expect(getButton(page, "Friday 12 March 2027, 1 stamp")).toBeVisible();
});

test("the caption and Save stay visible in the space above a keyboard", async ({
  page,
  openApp
}) => {
  await openApp();
  await openEditor(page);

  await page.setViewportSize({ width: 320, height: 310 });

  await expect(page.getByLabel("Caption")).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, "Save stamp")).toBeInViewport({ ratio: 1 });
});
