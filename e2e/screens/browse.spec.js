import {
  buildSeedId,
  captureScreen,
  expect,
  getButton,
  relaunchApp,
  tapButton,
  test
} from "../fixtures";

const DIARY_SIZES = [
  ["empty", undefined],
  ["one", { stampCount: 1, deletedStampCount: 1 }],
  ["full", { stampCount: 3650, deletedStampCount: 5 }]
];
const LONG_CAPTIONS = {
  latin: "Six hours up, two sandwiches, one wrong turn and the very best view of the year!",
  japanese: "海辺を散歩した朝、犬が初めて波を見た。。".repeat(4),
  arabic: "مشينا على الشاطئ في الصباح الباكر ورأى الكلب البحر لأول مرة وكان سعيدا جدا",
  emoji: "👨‍👩‍👧‍👦".repeat(80),
  blank: ""
};

for (const [sizeName, seed] of DIARY_SIZES) {
  test(`browsing screens of the ${sizeName} diary`, async ({ page, openApp }) => {
    await openApp({ path: "/collection", seed });
    await expect(page.getByText(seed ? "March 2027" : "No stamps yet")).toBeVisible();
    await captureScreen(page, `collection-${sizeName}`);

    await tapButton(page, "Albums");
    await expect(page.getByText(seed ? /^\S+ stamps?$/ : "No albums yet").last()).toBeVisible();
    await captureScreen(page, `albums-${sizeName}`);
    await tapButton(page, "Back");

    await tapButton(page, "Search");
    await expect(page.getByText("Find a moment")).toBeVisible();
    await captureScreen(page, `search-initial-${sizeName}`);
    await page.getByRole("searchbox").fill("lisbon");
    await expect(page.getByText("Find a moment")).toBeHidden();
    await captureScreen(page, `search-results-${sizeName}`);
    await tapButton(page, "Back");

    await page.getByRole("tab", { name: "Calendar" }).tap();
    await expect(getButton(page, /^Today, .* stamp/)).toBeVisible();
    await captureScreen(page, `calendar-${sizeName}`);
    await tapButton(page, "2027, choose a year");
    await expect(page.getByRole("radio", { name: /^2026/ })).toBeVisible();
    await captureScreen(page, `calendar-years-${sizeName}`);

    await relaunchApp(page, "/recently-deleted");
    await expect(page.getByText(seed ? "30 days left" : "Nothing deleted")).toBeVisible();
    await captureScreen(page, `recently-deleted-${sizeName}`);
  });
}

test("flip viewer", async ({ page, openApp }) => {
  const stampFields = [{}, { dayDate: "2027-03-14" }];
  await openApp({ path: "/calendar", seed: { stampCount: 60, stampFields } });

  await tapButton(page, /^Today, .* 2 stamps/);
  await expect(page.getByText("1 of 2")).toBeVisible();
  await captureScreen(page, "viewer-back");
  await tapButton(page, /^Back of/);
  await captureScreen(page, "viewer-front");
  await tapButton(page, "Delete");
  await expect(page.getByText("Delete this stamp?")).toBeVisible();
  await captureScreen(page, "viewer-delete");
});

test("flip viewer with the longest captions", async ({ page, openApp }) => {
  const stampFields = Object.values(LONG_CAPTIONS)
    .map((caption) => ({ caption, dayDate: "2027-03-14" }))
    .reverse();
  await openApp({ path: "/calendar", seed: { stampCount: stampFields.length, stampFields } });
  await tapButton(page, /^Today, .* 5 stamps/);

  for (const [index, scriptName] of Object.keys(LONG_CAPTIONS).entries()) {
    if (index > 0) {
      await tapButton(page, "Next stamp");
    }
    await expect(page.getByText(`${index + 1} of 5`)).toBeVisible();
    await captureScreen(page, `viewer-caption-${scriptName}`);
  }
});

test("multi-select", async ({ page, openApp }) => {
  await openApp({ path: "/collection", seed: { stampCount: 60 } });

  await tapButton(page, "Select stamps");
  await page.getByRole("checkbox", { name: /No\. 1 \/ Mar/ }).tap();
  await page.getByRole("checkbox", { name: /No\. 5 \/ Mar/ }).tap();
  await captureScreen(page, "collection-selection");
  await tapButton(page, "Move to album");
  await expect(getButton(page, "New album")).toBeVisible();
  await captureScreen(page, "collection-move");
});

test("one album", async ({ page, openApp }) => {
  await openApp({ path: `/albums/${buildSeedId("album", 0)}`, seed: { stampCount: 60 } });
  await expect(page.getByText("March 2027")).toBeVisible();
  await captureScreen(page, "album");

  await tapButton(page, "Album options");
  await page.getByText("Delete album", { exact: true }).tap();
  await expect(page.getByText("Its stamps stay in your Collection.")).toBeVisible();
  await captureScreen(page, "album-delete");

  await relaunchApp(page, `/albums/${buildSeedId("album", 99)}`);
  await expect(page.getByText("This album is gone")).toBeVisible();
  await captureScreen(page, "album-missing");
});

test("the longest album name", async ({ page, openApp }) => {
  const stampFields = [{ caption: LONG_CAPTIONS.arabic }, { caption: LONG_CAPTIONS.latin }];
  await openApp({ path: "/albums", seed: { stampCount: 20, stampFields } });
  await tapButton(page, "Options for Everyday");
  await tapButton(page, "Rename album");
  await page.getByRole("textbox").fill("Everything we saw between Porto and Faro");
  await tapButton(page, "Save");
  await expect(getButton(page, /^Everything we saw/)).toBeVisible();
  await captureScreen(page, "long-name-albums");

  await relaunchApp(page, "/");
  await captureScreen(page, "long-name-today");
  await tapButton(page, "Search");
  await page.getByRole("searchbox").fill("lisbon");
  await captureScreen(page, "long-name-search");
  await tapButton(page, /^مشينا/);
  await captureScreen(page, "long-name-viewer");
});

test("empty album", async ({ page, openApp }) => {
  await openApp({ path: `/albums/${buildSeedId("album", 0)}`, seed: { stampCount: 1 } });

  await expect(page.getByText("Nothing in this album yet")).toBeVisible();
  await captureScreen(page, "album-empty");
});

test("read-only Collection", async ({ page, openApp }) => {
  await openApp({ path: "/collection", seed: { stampCount: 60 }, billing: { status: "expired" } });

  await expect(page.getByText("Your diary is read-only.")).toBeVisible();
  await captureScreen(page, "collection-read-only");
});
