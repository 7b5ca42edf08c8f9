import { expect, relaunchApp, test } from "./fixtures";

async function applyDevChoice(page, choiceName) {
  await page.getByRole("button", { name: "Dev menu" }).tap();
  await page.getByRole("radio", { name: choiceName }).tap();
  await Promise.all([
    page.waitForEvent("load"),
    page.getByRole("button", { name: "Apply and restart" }).tap()
  ]);
  await page.getByRole("button", { name: "Dev menu" }).waitFor();
}

test("loads the seed diary into the signed-in account", async ({ page, openApp }) => {
  await openApp({ path: "/collection", hasDevMenu: true });
  await expect(page.getByText("No stamps yet")).toBeVisible();

  await applyDevChoice(page, "One year");

  await expect(page.getByText("No. 1 / Mar").first()).toBeVisible();
});

test("changes the entitlement that the app reads", async ({ page, openApp }) => {
  await openApp({ hasDevMenu: true });

  await applyDevChoice(page, "Trial");
  await relaunchApp(page, "/settings");

  await expect(page.getByRole("button", { name: /Free trial until/ })).toBeVisible();
});
