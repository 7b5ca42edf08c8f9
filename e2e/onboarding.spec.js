import {
  createAccount,
  drawSignature,
  expect,
  getButton,
  openSignInPage,
  relaunchApp,
  signInWithEmail,
  tapButton,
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
  await expect(getButton(page, "Save")).toBeDisabled();
  await drawSignature(page);
  await tapButton(page, "Save");
  await tapButton(page, "Start my free week");
  await expect(getSelectedTab(page)).toHaveText("Today");

  await relaunchApp(page);
  await tapButton(page, "Settings");
  await expect(page.getByText(/Free trial until/)).toBeVisible();
});

test("a code still works after the sign-in page was closed", async ({ page, openApp, server }) => {
  const email = "reader@example.com";
  await openApp({ server });
  const firstPopup = await openSignInPage(page, server);
  await firstPopup.getByLabel("Email address").fill(email);
  await tapButton(firstPopup, "Send code");
  const code = await server.waitForCode(email);
  await firstPopup.close();

  const secondPopup = await openSignInPage(page, server);
  await secondPopup.getByLabel("Email address").fill(email);
  await tapButton(secondPopup, "I already have a code");
  await secondPopup.getByLabel("Six-digit code").fill(code);
  await Promise.all([secondPopup.waitForEvent("close"), tapButton(secondPopup, "Sign in")]);

  await expect(page.getByRole("heading", { name: "Draw your mark" })).toBeVisible();
});

test("a tap on the pad is a mark that the server accepts", async ({ page, openApp, server }) => {
  const account = await createAccount(server, { onboardingDone: false });
  await openApp({ account, billing: "server" });

  await page.getByRole("img", { name: /Drawing pad/ }).tap();
  await tapButton(page, "Save");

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
  await tapButton(page, "Use a ready-made mark");
  await tapButton(page, "Save");

  await page.getByRole("radio", { name: /Weekly/ }).tap();
  await tapButton(page, "Continue with Weekly");
  await expect(page.getByText(/can’t take payments yet/)).toBeVisible();
  await tapButton(page, "Close");

  await expect(getSelectedTab(page)).toHaveText("Collection");
});

test("Restore finds a membership that the operator granted", async ({ page, openApp, server }) => {
  const account = await createAccount(server);
  await openApp({ account, billing: "server", path: "/membership" });
  await expect(page.getByText("Not a member yet")).toBeVisible();
  const email = account.user.authSubject;
  await server.runCommand("grant-membership", "--email", email, "--product", "yearly");

  await tapButton(page, "Restore");

  await expect(page.getByText(/Yearly member until/)).toBeVisible();
});
