import {
  createAccount,
  drawSignature,
  expect,
  relaunchApp,
  signInWithEmail,
  test
} from "./fixtures";

const getSelectedTab = (page) => page.getByRole("tab", { selected: true });

test("a new user signs in, draws a mark, starts the trial and keeps it after a restart", async ({
  page,
  openApp,
  server
}) => {
  await openApp({ server, billing: "server" });

  await signInWithEmail(page, server, "newcomer@example.com");
  await expect(page.getByRole("heading", { name: "Draw your mark" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Save" })).toBeDisabled();
  await drawSignature(page);
  await page.getByRole("button", { name: "Save" }).tap();
  await page.getByRole("button", { name: "Start my free week" }).tap();
  await expect(getSelectedTab(page)).toHaveText("Today");

  await relaunchApp(page);
  await page.getByRole("button", { name: "Settings" }).tap();
  await expect(page.getByText(/Free trial until/)).toBeVisible();
});

test("a tap on the pad is a mark that the server accepts", async ({ page, openApp, server }) => {
  const account = await createAccount(server, { onboardingDone: false });
  await openApp({ account, billing: "server" });

  await page.getByRole("img", { name: /Drawing pad/ }).tap();
  await page.getByRole("button", { name: "Save" }).tap();

  await expect
    .poll(async () => (await account.sendRequest("GET", "/sync/records")).records)
    .toMatchObject([{ type: "signature", data: { strokes: [[{ t: 0 }]] } }]);
});

test("a plan that needs payment is refused, and closing shows the Collection", async ({
  page,
  openApp,
  server
}) => {
  const account = await createAccount(server, { onboardingDone: false });
  await openApp({ account, billing: "server" });
  await page.getByRole("button", { name: "Use a ready-made mark" }).tap();
  await page.getByRole("button", { name: "Save" }).tap();

  await page.getByRole("radio", { name: /Weekly/ }).tap();
  await page.getByRole("button", { name: "Continue with Weekly" }).tap();
  await expect(page.getByText(/can’t take payments yet/)).toBeVisible();
  await page.getByRole("button", { name: "Close" }).tap();

  await expect(getSelectedTab(page)).toHaveText("Collection");
});

test("Restore finds a membership that the operator granted", async ({ page, openApp, server }) => {
  const account = await createAccount(server);
  await openApp({ account, billing: "server", path: "/membership" });
  await expect(page.getByText("Not a member yet")).toBeVisible();
  const email = account.user.authSubject;
  await server.runCommand("grant-membership", "--email", email, "--product", "yearly");

  await page.getByRole("button", { name: "Restore" }).tap();

  await expect(page.getByText(/Yearly member until/)).toBeVisible();
});
