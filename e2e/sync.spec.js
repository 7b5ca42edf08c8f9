import { choosePhoto, createAccount, expect, generateJpeg, setOnline, test } from "./fixtures";

const getButton = (page, name) => page.getByRole("button", { name, exact: true });
const getStampCell = (page, caption) =>
  page.getByRole("button", { name: new RegExp(`^${caption},`) });

async function makeStamp(page, caption) {
  await choosePhoto(getButton(page, "Library"), await generateJpeg());
  await page.getByLabel("Caption").fill(caption);
  await getButton(page, "Save stamp").tap();
  await expect(getStampCell(page, caption)).toBeVisible();
}

async function openSyncScreen(page) {
  await getButton(page, "Settings").tap();
  await page.getByRole("button", { name: /^Sync/ }).first().tap();
}

function expectLoadedPhoto(stampCell) {
  const images = stampCell.locator("img");
  const listWidths = () =>
    images.evaluateAll((elements) => elements.map((image) => image.naturalWidth));
  return expect.poll(listWidths).toContain(400);
}

test("a stamp made in airplane mode is pending, and syncs on reconnection", async ({
  page,
  openApp,
  server
}) => {
  const account = await createAccount(server);
  await openApp({ account });
  await expect(getButton(page, "Library")).toBeVisible();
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

test("two devices see each other's changes without a reload", async ({
  page,
  openApp,
  openDevice,
  server
}) => {
  const account = await createAccount(server);
  await openApp({ account });
  const otherPage = await openDevice({ account, path: "/collection" });
  await expect(otherPage.getByText("No stamps yet")).toBeVisible();

  await makeStamp(page, "Rainy walk");
  await expectLoadedPhoto(getStampCell(otherPage, "Rainy walk"));

  await getStampCell(otherPage, "Rainy walk").tap();
  await getButton(otherPage, "Edit").tap();
  await otherPage.getByLabel("Caption").fill("Sunny walk");
  await getButton(otherPage, "Save changes").tap();
  await expect(getStampCell(page, "Sunny walk")).toBeVisible();
});

test("a new device gets the diary with its photos", async ({
  page,
  openApp,
  openDevice,
  server
}) => {
  const account = await createAccount(server);
  await openApp({ account });
  await expect(getButton(page, "Library")).toBeVisible();
  await makeStamp(page, "Rainy walk");

  const newPage = await openDevice({ account, path: "/collection" });

  await expectLoadedPhoto(getStampCell(newPage, "Rainy walk"));
});
