import { execFileSync } from "node:child_process";
import { createHash } from "node:crypto";
import fs from "node:fs";
import { pathToFileURL } from "node:url";
import { strFromU8, unzipSync } from "fflate";
import { createAccount, expect, relaunchApp, test } from "./fixtures";
import { chooseArchive, exportArchive } from "./fixtures/archives";

const SEED = { stampCount: 24, stampFields: [{ caption: "<b>海辺</b> نزهة 🐕" }] };

function hashBytes(bytes) {
  return createHash("sha256").update(bytes).digest("hex");
}

/** Returns a diary in a form that is independent of the account that holds it. */
function normalizeDiary(records, photoHashes) {
  const entries = records.map(({ id, data: { photoRemoteKey, ...data }, ...record }) => [
    record.type === "signature" ? "signature" : id,
    { ...record, data, photoHash: photoHashes[id] }
  ]);
  return Object.fromEntries(entries);
}

function readArchivedDiary(archivePath) {
  const files = unzipSync(fs.readFileSync(archivePath));
  const { records, photos } = JSON.parse(strFromU8(files["diary.json"]));
  const hashes = Object.entries(photos).map(([id, path]) => [id, hashBytes(files[path])]);
  return normalizeDiary(records, Object.fromEntries(hashes));
}

async function readSyncedDiary(account) {
  const { records } = await account.sendRequest("GET", "/sync/records?limit=1000");
  const photoHashes = {};
  for (const { id, data } of records.filter((record) => record.data.photoRemoteKey)) {
    const response = await fetch(`${account.baseUrl}/media/${data.photoRemoteKey}`, {
      headers: { Authorization: `Bearer ${account.token}` }
    });
    photoHashes[id] = hashBytes(Buffer.from(await response.arrayBuffer()));
  }
  return normalizeDiary(records, photoHashes);
}

test("an archive moves the whole diary to a new account, and it syncs", async ({
  page,
  server,
  openApp,
  openDevice
}) => {
  const sourceAccount = await createAccount(server);
  const targetAccount = await createAccount(server);
  await openApp({ account: sourceAccount, seed: SEED, path: "/export" });
  const archivePath = await exportArchive(page);
  const diary = readArchivedDiary(archivePath);
  expect(new Set(Object.values(diary).map(({ type }) => type)).size).toBe(8);
  await expect.poll(() => readSyncedDiary(sourceAccount)).toEqual(diary);

  const targetPage = await openDevice({ account: targetAccount, path: "/export" });
  await chooseArchive(targetPage, fs.readFileSync(archivePath));

  await expect(targetPage.getByText("24 stamps joined your diary.")).toBeVisible();
  await expect.poll(() => readSyncedDiary(targetAccount)).toEqual(diary);
  await relaunchApp(targetPage, "/export");
  expect(readArchivedDiary(await exportArchive(targetPage))).toEqual(diary);
});

test("the system's unzip accepts the archive", async ({ page, openApp }) => {
  await openApp({ seed: SEED, path: "/export" });

  const report = execFileSync("unzip", ["-t", await exportArchive(page)], { encoding: "utf8" });

  expect(report).toContain("No errors detected");
});

test("index.html shows the diary offline and without scripts", async ({
  browser,
  page,
  openApp
}, testInfo) => {
  await openApp({ seed: SEED, path: "/export" });
  const directory = testInfo.outputPath("diary");
  execFileSync("unzip", ["-q", await exportArchive(page), "-d", directory]);
  const diaryPage = await browser.newPage({ javaScriptEnabled: false, offline: true });

  await diaryPage.goto(pathToFileURL(`${directory}/index.html`).href);

  await expect(diaryPage.getByText("<b>海辺</b> نزهة 🐕", { exact: true })).toBeAttached();
  await expect(diaryPage.getByRole("heading", { name: "Walls" })).toBeAttached();
  await expect(diaryPage.getByRole("heading", { name: "Scrapbooks" })).toBeAttached();
  await expect(diaryPage.locator("img").first()).not.toHaveJSProperty("naturalWidth", 0);
  await diaryPage.close();
});
