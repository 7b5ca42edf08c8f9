import {
  choosePhoto,
  dragFinger,
  expect,
  generateJpeg,
  setClock,
  tapButton,
  test
} from "./fixtures";

const SEED = { stampCount: 1, stampFields: [{ dayDate: "2027-03-12", caption: "Rainy walk" }] };
const SWIPE_RIGHT = [
  { x: 80, y: 400 },
  { x: 300, y: 400 }
];

const getSlot = (page, name) => page.getByRole("button", { name });

test("only days with a stamp show a thumbnail", async ({ page, openApp }) => {
  await openApp({ path: "/calendar", seed: SEED });

  await expect(getSlot(page, "12 March 2027, 1 stamp").locator("img")).toBeVisible();
  await expect(getSlot(page, "11 March 2027, no stamp")).toHaveText("11");
  await expect(getSlot(page, "11 March 2027, no stamp").locator("img")).toHaveCount(0);
});

test("tapping a future day does nothing", async ({ page, openApp }) => {
  await openApp({ path: "/calendar", seed: SEED });
  const futureSlot = getSlot(page, "15 March 2027, still to come");

  await futureSlot.tap({ force: true });
  // A menu or viewer opened by the first tap would intercept this one.
  await getSlot(page, "Previous year").tap();

  await expect(getSlot(page, "2026, choose a year")).toBeVisible();
});

test("opens at the current month", async ({ page, openApp }) => {
  await openApp({ path: "/calendar", now: "2027-10-28T10:00:00Z" });

  await expect(getSlot(page, "Today, Thursday 28 October 2027")).toBeInViewport();
});

test("a filled day flips, and the scrim returns it", async ({ page, openApp }) => {
  await openApp({ path: "/calendar", seed: SEED });

  await getSlot(page, "12 March 2027, 1 stamp").tap();
  await expect(page.getByText("Rainy walk")).toBeVisible();
  await page.touchscreen.tap(195, 100);

  await expect(page.getByRole("dialog")).toBeHidden();
});

test("a stamp added to an empty past day carries that date", async ({ page, openApp }) => {
  await openApp({ path: "/calendar", seed: SEED });

  await getSlot(page, "Wednesday 3 March 2027, no stamp").tap();
  await choosePhoto(page.getByText("Library", { exact: true }), await generateJpeg());
  await tapButton(page, "Save stamp");
  await getSlot(page, "Wednesday 3 March 2027, 1 stamp").tap();

  await expect(page.getByRole("dialog").getByText("3 March 2027")).toBeVisible();
});

test("a swipe changes the year", async ({ page, openApp }) => {
  await openApp({ path: "/calendar", seed: SEED });
  await expect(getSlot(page, "12 March 2027, 1 stamp")).toBeVisible();

  await dragFinger(page, SWIPE_RIGHT);

  await expect(getSlot(page, "Thursday 1 January 2026")).toBeInViewport();
});

test("today's mark moves at midnight", async ({ page, openApp }) => {
  await openApp({ path: "/calendar" });
  await expect(getSlot(page, "Today, Sunday 14 March 2027")).toBeVisible();

  await setClock(page, "2027-03-15T00:01:00Z");

  await expect(getSlot(page, "Today, Monday 15 March 2027")).toBeEnabled();
});
