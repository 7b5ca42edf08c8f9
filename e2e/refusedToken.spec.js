import {
  choosePhoto,
  createAccount,
  expect,
  generateJpeg,
  getButton,
  signInWithEmail,
  tapButton,
  test
} from "./fixtures";

test("a draft survives the revocation of its session", async ({ page, openApp, server }) => {
  const account = await createAccount(server);
  await openApp({ account });
  await choosePhoto(getButton(page, "Library"), await generateJpeg());
  await page.getByRole("textbox", { name: "Caption" }).fill("Rainy walk");
  await Promise.all([
    page.waitForResponse((response) => response.status() === 401),
    account.sendRequest("DELETE", "/auth/session")
  ]);

  await tapButton(page, "Save stamp");
  await expect(page.getByText(/Your session ended/)).toBeVisible();
  await signInWithEmail(page, server, account.user.authSubject);

  await expect(page.getByText("Rainy walk")).toBeVisible();
});
