import { captureScreen, expect, relaunchApp, tapButton, test } from "../fixtures";

test("daily reminder", async ({ page, openApp }) => {
  await openApp({ path: "/reminder" });
  await page.getByRole("switch", { name: "Remind me" }).tap();
  await expect(page.getByText("Notifications are off")).toBeVisible();
  await captureScreen(page, "reminder-permission-denied");

  await tapButton(page, "Not now");
  await expect(page.getByText("Notifications are off")).toBeHidden();
  await captureScreen(page, "reminder-off");

  await tapButton(page, /^Time/);
  await expect(page.getByText("Remind me at")).toBeVisible();
  await captureScreen(page, "reminder-time");
});

test("app lock", async ({ page, openApp }) => {
  await openApp({ path: "/settings" });
  page.once("dialog", (dialog) => dialog.accept());
  await page.getByRole("switch", { name: "Lock with Face ID" }).tap();
  await expect(page.getByRole("switch", { name: "Lock with Face ID" })).toBeChecked();
  await relaunchApp(page);
  await expect(page.getByText("Your diary is locked")).toBeVisible();
  await captureScreen(page, "locked");
});

test("unknown link", async ({ page, openApp }) => {
  await openApp({ path: "/no/such/screen" });
  await expect(page.getByText("Address unknown")).toBeVisible();
  await captureScreen(page, "unknown-link");
});

test("database error", async ({ page, openApp }) => {
  await openApp();
  await expect(page.getByRole("tab", { name: "Today" })).toBeVisible();
  // The browser's SQLite allows one tab, so a second tab cannot open the database.
  const secondPage = await page.context().newPage();
  await secondPage.addInitScript(
    () => (globalThis.launchOptions = { hasDevMenu: false, hasFontScale: true })
  );
  await relaunchApp(secondPage);
  await expect(secondPage.getByText("We couldn’t open your diary")).toBeVisible();
  await captureScreen(secondPage, "database-error");
});

test("render error", async ({ page, openApp }) => {
  await openApp({ path: "/reminder" });
  await page.evaluate(() => {
    globalThis.devEnvironment.services.DateTimePicker = () => {
      throw new Error("simulated render error");
    };
  });
  await tapButton(page, /^Time/);
  await expect(page.getByText("Something went wrong")).toBeVisible();
  await captureScreen(page, "render-error");
});
