import fs from "node:fs";
import { captureScreen, expect, tapButton, test } from "../fixtures";
import { chooseArchive, exportArchive } from "../fixtures/archives";

const SEED = { stampCount: 12 };

/** Stalls the app at its next read of a font, which every export and PDF begins with. */
function blockFontRequests(page) {
  return page.evaluate(() => {
    const { fetch } = globalThis;
    globalThis.fetch = (url, options) =>
      `${url}`.includes(".ttf") ? new Promise(() => {}) : fetch(url, options);
  });
}

test("export", async ({ page, openApp }) => {
  await openApp({ path: "/export", seed: SEED });
  await expect(page.getByText(/12 stamps/)).toBeVisible();
  await captureScreen(page, "export-full");

  await exportArchive(page);
  await captureScreen(page, "export-ready");

  await tapButton(page, "Done");
  await blockFontRequests(page);
  await tapButton(page, "Export my diary");
  await captureScreen(page, "export-progress");
});

test("export with missing photos", async ({ page, openApp }) => {
  await openApp({ path: "/export", seed: SEED });
  await page.evaluate(async () => {
    const cache = await caches.open("stored-files");
    const photos = (await cache.keys()).filter(({ url }) => url.includes("/photos/"));
    await Promise.all(photos.slice(0, 4).map((request) => cache.delete(request)));
  });

  await tapButton(page, "Export my diary");

  await expect(page.getByText(/aren’t on this phone/)).toBeVisible();
  await captureScreen(page, "export-missing-photos");
});

test("empty and read-only", async ({ page, openApp }) => {
  await openApp({ path: "/export", billing: { status: "expired" } });
  await expect(page.getByText("No stamps yet")).toBeVisible();
  await captureScreen(page, "export-empty-read-only");
});

test("import", async ({ page, openApp, openDevice }) => {
  const sourcePage = await openDevice({ path: "/export", seed: { stampCount: 14 } });
  const archive = fs.readFileSync(await exportArchive(sourcePage));
  await openApp({
    path: "/export",
    seed: { stampCount: 10, deletedStampCount: 2 },
    now: "2027-03-15T10:00:00Z"
  });

  await chooseArchive(page, archive.subarray(0, -100));
  await expect(page.getByText("Nothing was imported")).toBeVisible();
  await captureScreen(page, "import-refused");

  await tapButton(page, "Not now");
  await chooseArchive(page, archive);
  await expect(page.getByText("Bring back 2 stamps?")).toBeVisible();
  await captureScreen(page, "import-restore-question");

  await tapButton(page, "Bring back");
  await expect(page.getByText("4 stamps joined your diary.")).toBeVisible();
  await captureScreen(page, "import-complete");
});

test("preparing a PDF", async ({ page, openApp }) => {
  await openApp({ path: "/collection", seed: SEED });
  await blockFontRequests(page);

  await tapButton(page, "Print March 2027");

  await expect(page.getByText("Making your PDF…")).toBeVisible();
  await captureScreen(page, "print-preparing");
});
