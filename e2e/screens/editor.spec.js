import {
  buildSeedId,
  captureLibraryMenu,
  captureScreen,
  choosePhoto,
  expect,
  getButton,
  getSamplePhotoPath,
  tapButton,
  test
} from "../fixtures";

const LONG_CAPTION = "مشينا على الشاطئ حتى غابت الشمس، ثم عدنا إلى البيت لنشرب الشاي مع الجيران 🌅";

async function openEditor(page, photoName = "dogs") {
  await choosePhoto(getButton(page, "Library"), getSamplePhotoPath(photoName));
  await expect(getButton(page, "Save stamp")).toBeEnabled();
}

test("Today without a stamp", async ({ page, openApp }) => {
  await openApp({ seed: { hasStampToday: false } });
  await expect(page.getByText("Make today’s stamp")).toBeVisible();
  await captureScreen(page, "today-empty");

  await tapButton(page, "Add a photo for today");
  await expect(page.getByText("Add a stamp for 14 March")).toBeVisible();
  await captureLibraryMenu(page, "today-source-menu");
});

test("Today with a stamp", async ({ page, openApp }) => {
  await openApp({ seed: { stampCount: 900, hasStampToday: true } });
  await expect(page.getByText("On this day")).toBeVisible();
  await captureScreen(page, "today-filled");

  await getButton(page, /years? ago/)
    .last()
    .evaluate((element) => element.scrollIntoView());
  await captureScreen(page, "today-on-this-day");

  await page.evaluate(() => globalThis.setFontScale(2));
  await page
    .getByText("On this day")
    .evaluate((element) => element.scrollIntoView({ block: "center" }));
  await captureScreen(page, "today-recent-days", ["largeText", "phone"]);

  await tapButton(page, "Library");
  await expect(page.getByText("Add another stamp?")).toBeVisible();
  await captureScreen(page, "today-second-stamp");

  await choosePhoto(getButton(page, "Add another"), getSamplePhotoPath("fig"));
  await page.getByLabel("Caption").fill(LONG_CAPTION);
  await tapButton(page, "Save stamp");
  await expect(page.getByRole("radio", { name: "Stamp 2 of 2" })).toBeVisible();
  await captureScreen(page, "today-several-stamps");
});

test("Today without a membership", async ({ page, openApp }) => {
  await openApp({ seed: { stampCount: 20 }, billing: { status: "expired" } });
  await expect(page.getByText("Your diary is read-only.")).toBeVisible();
  await captureScreen(page, "today-read-only");
});

test("the editor and its sheets", async ({ page, openApp }) => {
  await openApp({ seed: { stampCount: 20, hasStampToday: false } });
  await openEditor(page);
  await captureScreen(page, "editor-new");

  await tapButton(page, "Add city");
  await expect(page.getByText("Use my location")).toBeVisible();
  await captureScreen(page, "editor-city");
  await page.getByLabel("Search cities").fill("lis");
  await expect(getButton(page, "Lisbon, Portugal")).toBeVisible();
  await captureScreen(page, "editor-city-search");

  await tapButton(page, "Lisbon, Portugal");
  await expect(getButton(page, "City: Lisbon")).toBeVisible();
  await page.getByLabel("Caption").fill("Biscuit found the sea");
  await page.getByRole("radio").nth(1).tap();
  await tapButton(page, "Zoom in");
  await captureScreen(page, "editor-filled");

  await tapButton(page, /^Day:/);
  await expect(page.getByText("Postmark date")).toBeVisible();
  await captureScreen(page, "editor-date");
  await tapButton(page, "Done");
  await expect(page.getByText("Postmark date")).toBeHidden();

  await page.getByLabel("Caption").fill(LONG_CAPTION.repeat(2));
  await captureScreen(page, "editor-caption-too-long");

  await tapButton(page, "Close");
  await expect(page.getByText("Discard this stamp?")).toBeVisible();
  await captureScreen(page, "editor-discard");
});

test("the editor's failures", async ({ page, openApp }) => {
  await openApp();
  await openEditor(page, "sunset");
  await page.evaluate(() => {
    Cache.prototype.put = () => Promise.reject(new DOMException("", "QuotaExceededError"));
  });
  await tapButton(page, "Save stamp");
  await expect(page.getByText(/We couldn’t save your stamp/)).toBeVisible();
  await captureScreen(page, "editor-storage-full");
});

test("a photo that cannot be decoded", async ({ page, openApp }) => {
  await openApp();
  const file = { name: "damaged.jpg", mimeType: "image/jpeg", buffer: Buffer.from("damaged") };
  await choosePhoto(getButton(page, "Library"), file);
  await expect(page.getByText("We couldn’t open that photo")).toBeVisible();
  await captureScreen(page, "editor-damaged-photo");
});

test("a denied permission", async ({ page, openApp }) => {
  await openApp();
  await openEditor(page, "mountains");
  await tapButton(page, "Add city");
  await tapButton(page, /Use my location/);
  await expect(page.getByText("Location access is off")).toBeVisible();
  await captureScreen(page, "editor-permission-denied");
});

test("a denied camera", async ({ page, openApp }) => {
  await openApp();
  await page.evaluate(() => {
    globalThis.devEnvironment.services.photoPicker.requestCameraPermission = async () => false;
  });
  await tapButton(page, "Camera");
  await expect(getButton(page, "Open Settings")).toBeVisible();
  await captureScreen(page, "today-camera-denied");
});

test("editing a stamp", async ({ page, openApp }) => {
  await openApp({ path: `/stamps/${buildSeedId("stamp", 0)}/edit`, seed: { stampCount: 20 } });
  await expect(getButton(page, "Save changes")).toBeVisible();
  await captureScreen(page, "edit-stamp");
});

test("editing a stamp that is gone", async ({ page, openApp }) => {
  await openApp({ path: `/stamps/${buildSeedId("stamp", 0)}/edit` });
  await expect(page.getByText("This stamp is gone")).toBeVisible();
  await captureScreen(page, "edit-stamp-missing");
});
