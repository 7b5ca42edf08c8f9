import fs from "node:fs";
import sharp from "sharp";
import { buildSeedId, expect, getButton, tapButton, test } from "./fixtures";
import { shareFile } from "./fixtures/archives";

const SEED = { stampCount: 24, stampFields: [{ caption: "Sunrise, 海辺, نزهة 🐕" }] };

/** Keeps the shared file in the test's output directory, and returns its path. */
async function saveSharedFile(control) {
  const download = await shareFile(control);
  const filePath = test.info().outputPath(download.suggestedFilename());
  await download.saveAs(filePath);
  return filePath;
}

async function findScrapbookAction(page, label) {
  await tapButton(page, "Scrapbook options");
  return page.getByText(label);
}

/** Prints the HTML that stands in for the PDF, with the engine that Android uses. */
async function renderPdfSource(page, htmlPath) {
  const printPage = await page.context().newPage();
  await printPage.setContent(fs.readFileSync(htmlPath, "utf8"));
  return (await printPage.pdf({ preferCSSPageSize: true })).toString("latin1");
}

const countPdfPages = (pdfSource) => pdfSource.match(/\/Type \/Page\b/g).length;

test("a shared stamp is a transparent PNG with its photo at full size", async ({
  page,
  openApp
}) => {
  await openApp({ path: "/collection", seed: SEED });
  await tapButton(page, /^Sunrise,/);

  const picture = sharp(await saveSharedFile(getButton(page, "Share")));

  const { width, exif } = await picture.metadata();
  expect(width).toBeGreaterThan(2100);
  expect(exif).toBeUndefined();
  expect((await picture.stats()).isOpaque).toBe(false);
  const photoArea = await picture
    .extract({ left: 400, top: 400, width: 900, height: 900 })
    .toBuffer();
  expect((await sharp(photoArea).stats()).entropy).toBeGreaterThan(5);
});

test("a shared wall has the wall's proportions", async ({ page, openApp }) => {
  await openApp({ path: `/walls/${buildSeedId("wall", 0)}`, seed: SEED });

  const filePath = await saveSharedFile(getButton(page, "Share wall"));

  expect(await sharp(filePath).metadata()).toMatchObject({ width: 1800, height: 3000 });
});

test("a shared page has the page's proportions", async ({ page, openApp }) => {
  await openApp({ path: `/scrapbooks/${buildSeedId("scrapbook", 0)}`, seed: SEED });

  const filePath = await saveSharedFile(await findScrapbookAction(page, "Share page"));

  expect(await sharp(filePath).metadata()).toMatchObject({ width: 1800, height: 2520 });
});

test("a printed scrapbook has its photos and one sheet a page", async ({ page, openApp }) => {
  await openApp({ path: `/scrapbooks/${buildSeedId("scrapbook", 0)}`, seed: SEED });

  const htmlPath = await saveSharedFile(await findScrapbookAction(page, "Print scrapbook"));

  const pdfSource = await renderPdfSource(page, htmlPath);
  expect(countPdfPages(pdfSource)).toBe(3);
  expect(pdfSource).toContain("/Subtype /Image");
});

test("a printed month fits on one sheet, with its photos", async ({ page, openApp }) => {
  await openApp({ path: "/collection", seed: { stampCount: 8 } });

  const htmlPath = await saveSharedFile(getButton(page, "Print March 2027"));

  const pdfSource = await renderPdfSource(page, htmlPath);
  expect(countPdfPages(pdfSource)).toBe(1);
  expect(pdfSource).toContain("/Subtype /Image");
});
