import { captureScreen, expect, getButton, relaunchApp, test } from "../fixtures";

test("photo unavailable", async ({ page, openApp }) => {
  const stampFields = [{ caption: "Rainy walk", dayDate: "2027-03-12" }];
  await openApp({ seed: { stampCount: 6, stampFields, syncState: "pending" } });
  await page.evaluate(() =>
    globalThis.devEnvironment.services.photoStorage.deleteDirectory("diaries")
  );
  await relaunchApp(page, "/collection");

  await getButton(page, /^Rainy walk,/).waitFor();
  await expect(page.locator("img")).toHaveCount(0);
  await captureScreen(page, "collection-photo-unavailable");
});
