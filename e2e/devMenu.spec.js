import { expect, getButton, relaunchApp, tapButton, test } from "./fixtures";

async function applyDevChoice(page, choiceName) {
  await tapButton(page, "Dev menu");
  await page.getByRole("radio", { name: choiceName }).tap();
  await Promise.all([page.waitForEvent("load"), tapButton(page, "Apply and restart")]);
  await getButton(page, "Dev menu").waitFor();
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

  await expect(getButton(page, /Free trial until/)).toBeVisible();
});
