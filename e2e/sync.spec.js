import {
  choosePhoto,
  createAccount,
  expect,
  generateJpeg,
  getButton,
  setOnline,
  tapButton,
  test
} from "./fixtures";

const getStampCell = (page, caption) => getButton(page, new RegExp(`^${caption},`));

async function makeStamp(page, caption) {
  await choosePhoto(getButton(page, "Library"), await generateJpeg());
  await page.getByLabel("Caption").fill(caption);
  await tapButton(page, "Save stamp");
  await expect(getStampCell(page, caption)).toBeVisible();
}

async function openSyncScreen(page) {
  await tapButton(page, "Settings");
  await getButton(page, /^Sync/).first().tap();
}

function expectLoadedPhoto(stampCell) {
  const images = stampCell.locator("img");
  const listWidths = () =>
    images.evaluateAll((elements) => elements.map((image) => image.naturalWidth));
  return expect.poll(listWidths).toContain(400);
}

let account;

test.beforeEach(async ({ page, openApp, server }) => {
  account = await createAccount(server);
  await openApp({ account });
  await getButton(page, "Library").waitFor();
});

test("a stamp made in airplane mode is pending, and syncs on reconnection", async ({ page }) => {
  await setOnline(page, false);
  await makeStamp(page, "Rainy walk");
  await openSyncScreen(page);
  await expect(page.getByRole("heading", { name: "Offline" })).toBeVisible();
  await expect(page.getByLabel("Changes to send, 1")).toBeVisible();

  await setOnline(page, true);

  await expect(page.getByLabel("Changes to send, None")).toBeVisible({ timeout: 60_000 });
  const { records } = await account.sendRequest("GET", "/sync/records");
  expect(records).toMatchObject([
    { type: "stamp", data: { caption: "Rainy walk", photoRemoteKey: expect.any(String) } }
  ]);
});

test("two devices see each other's changes without a reload", async ({ page, openDevice }) => {
  const otherPage = await openDevice({ account, path: "/collection" });
  await expect(otherPage.getByText("No stamps yet")).toBeVisible();

  await makeStamp(page, "Rainy walk");
  await expectLoadedPhoto(getStampCell(otherPage, "Rainy walk"));

  await getStampCell(otherPage, "Rainy walk").tap();
  await tapButton(otherPage, "Edit");
  await otherPage.getByLabel("Caption").fill("Sunny walk");
  await tapButton(otherPage, "Save changes");
  await expect(getStampCell(page, "Sunny walk")).toBeVisible();
});

test("a new device gets the diary with its photos", async ({ page, openDevice }) => {
  await makeStamp(page, "Rainy walk");

  const newPage = await openDevice({ account, path: "/collection" });

  await expectLoadedPhoto(getStampCell(newPage, "Rainy walk"));
});
