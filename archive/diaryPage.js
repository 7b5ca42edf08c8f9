// Writes index.html, which shows the whole diary without a script or a network.
import { DARK_COLORS, LIGHT_COLORS, RADII } from "../constants/theme";
import { listPages } from "../db/pages";
import { listScrapbooks } from "../db/scrapbooks";
import { getSignatureStrokes } from "../db/signature";
import { listMonthCounts, listStampsByMonth } from "../db/stampQueries";
import { listWallItems, listWalls } from "../db/walls";
import { buildPageHtml, buildSignatureHtml, buildWallHtml } from "../print/canvasHtml";
import { buildDocumentStart, buildStampCaption, DOCUMENT_END } from "../print/documentHtml";
import { buildHtml } from "../print/html";
import { buildStampHtml } from "../print/stampHtml";
import { formatDayDate, formatMonth, getYearOfDate } from "../utils/dates";
import { formatCount } from "../utils/text";

const TITLE = "My stamp diary";

function buildColorVariables(colors) {
  return Object.entries(colors)
    .map(([name, color]) => `--${name}: ${color};`)
    .join(" ");
}

const DIARY_CSS = `
:root { color-scheme: light dark; ${buildColorVariables(LIGHT_COLORS)} }
@media (prefers-color-scheme: dark) { :root { ${buildColorVariables(DARK_COLORS)} } }
body { background: var(--background); color: var(--text); }
a { color: inherit; text-decoration: none; }
.column { max-width: 1100px; margin: 0 auto; padding: 0 20px; }
.band { padding: 56px 0 44px; border-radius: 0 0 ${RADII.card}px ${RADII.card}px; background: var(--header); color: var(--onHeader); }
.band .column { display: flex; flex-wrap: wrap; align-items: end; justify-content: space-between; gap: 16px; }
.band h1 { margin: 6px 0 10px; font-size: clamp(36px, 7vw, 60px); line-height: 1.1; }
.band .signature { width: clamp(110px, 18vw, 190px); }
.eyebrow { font-size: 12px; letter-spacing: 1.4px; text-transform: uppercase; }
nav { display: flex; flex-wrap: wrap; gap: 8px; margin-top: 24px; }
nav a { padding: 14px 18px; border-radius: 22px; background: var(--chip); color: var(--textMuted); font-size: 13px; line-height: 16px; }
nav a:hover { background: var(--primary); color: var(--onPrimary); }
h2 { padding: 48px 0 16px; font-size: 32px; }
h3 { font-size: 22px; }
.sheet { margin-bottom: 20px; padding: clamp(18px, 3vw, 32px); border-radius: ${RADII.card}px; background: var(--sheet); content-visibility: auto; contain-intrinsic-size: auto 1500px; }
.heading { display: flex; align-items: baseline; justify-content: space-between; gap: 16px; margin-bottom: 20px; }
.heading p { flex: none; }
.heading p, .number, .album, footer { color: var(--textMuted); font-size: 12px; }
.slots { display: grid; grid-template-columns: repeat(auto-fill, minmax(clamp(110px, 16vw, 170px), 1fr)); gap: 28px 24px; }
.slots a { display: block; margin-bottom: 14px; }
.caption { margin: 4px 0; font-size: clamp(14px, 2vw, 16px); line-height: 1.3; }
.canvases { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(280px, 100%), 1fr)); gap: 32px 24px; margin-bottom: 36px; }
.canvases figcaption { margin-top: 12px; }
footer { padding: 40px 0 56px; text-align: center; }
`;

function buildHeader({ months, years, walls, scrapbooks, signatureStrokes }) {
  const stampCount = months.reduce((sum, month) => sum + month.stampCount, 0);
  const boundaryMonths = new Set([months.at(-1), months[0]].filter(Boolean));
  const period = [...boundaryMonths].map(({ month }) => formatMonth(month)).join(" to ");
  return buildHtml`<header class="band"><div class="column">
<div><p class="eyebrow">Stamplet</p><h1>${TITLE}</h1><p>${formatCount(stampCount, "stamp")}${period && `, ${period}`}</p></div>
${signatureStrokes && buildSignatureHtml(signatureStrokes)}</div></header>
<main class="column"><nav>${years.map((year) => buildHtml`<a href="#year-${year}">${year}</a>`)}
${walls.length > 0 && buildHtml`<a href="#walls">Walls</a>`}
${scrapbooks.length > 0 && buildHtml`<a href="#scrapbooks">Scrapbooks</a>`}</nav>`;
}

function buildHeading(title, detail) {
  return buildHtml`<div class="heading"><h3 dir="auto">${title}</h3><p>${detail}</p></div>`;
}

function buildMonthSheet(month, stamps, photoPaths) {
  const slots = stamps.map((stamp) => {
    const path = photoPaths.get(stamp.id);
    const stampHtml = buildStampHtml(stamp, path);
    const album = stamp.albumName && buildHtml`<p class="album" dir="auto">${stamp.albumName}</p>`;
    return buildHtml`<figure><a ${path && buildHtml`href="${path}"`}>${stampHtml}</a>${buildStampCaption(stamp, album)}</figure>\n`;
  });
  return buildHtml`<section class="sheet">${buildHeading(formatMonth(month), formatCount(stamps.length, "stamp"))}
<div class="slots">${slots}</div></section>\n`;
}

async function writeMonths(reader, { months, years }, photoPaths, writeHtml) {
  for (const year of years) {
    writeHtml(buildHtml`<h2 id="year-${year}">${year}</h2>`);
    for (const { month } of months.filter((entry) => getYearOfDate(entry.month) === year)) {
      writeHtml(buildMonthSheet(month, await listStampsByMonth(reader, month), photoPaths));
    }
  }
}

async function writeWalls(reader, { walls }, photoPaths, writeHtml) {
  writeHtml(buildHtml`<h2 id="walls">Walls</h2><div class="canvases">`);
  for (const { id, name } of walls) {
    const wall = buildWallHtml(await listWallItems(reader, id), photoPaths);
    writeHtml(
      buildHtml`<figure>${wall}<figcaption><h3 dir="auto">${name}</h3></figcaption></figure>\n`
    );
  }
  writeHtml(buildHtml`</div>`);
}

async function writeScrapbooks(reader, { scrapbooks, signatureStrokes }, photoPaths, writeHtml) {
  writeHtml(buildHtml`<h2 id="scrapbooks">Scrapbooks</h2>`);
  for (const { id, title, pageCount } of scrapbooks) {
    const pages = (await listPages(reader, id)).map(
      ({ elements }, index) =>
        buildHtml`<figure>${buildPageHtml(elements, photoPaths, signatureStrokes)}<figcaption class="number">Page ${index + 1}</figcaption></figure>\n`
    );
    const heading = buildHeading(title, formatCount(pageCount, "page"));
    writeHtml(buildHtml`<section>${heading}<div class="canvases">${pages}</div></section>`);
  }
}

/** Calls `writeText` once per month, wall and scrapbook. `photoPaths` is keyed by stamp id. */
export async function writeDiaryPage(services, reader, { photoPaths, exportDayDate }, writeText) {
  const writeHtml = (html) => writeText(html.toString());
  const months = await listMonthCounts(reader);
  const diary = {
    months,
    years: [...new Set(months.map(({ month }) => getYearOfDate(month)))],
    walls: await listWalls(reader),
    scrapbooks: await listScrapbooks(reader),
    signatureStrokes: await getSignatureStrokes(reader)
  };
  writeHtml(await buildDocumentStart(services, TITLE, DIARY_CSS));
  writeHtml(buildHeader(diary));
  await writeMonths(reader, diary, photoPaths, writeHtml);
  if (diary.walls.length > 0) {
    await writeWalls(reader, diary, photoPaths, writeHtml);
  }
  if (diary.scrapbooks.length > 0) {
    await writeScrapbooks(reader, diary, photoPaths, writeHtml);
  }
  writeHtml(
    buildHtml`</main><footer>Exported from Stamplet on ${formatDayDate(exportDayDate)}</footer>${DOCUMENT_END}`
  );
}
