import {
  createAccount,
  expect,
  getButton,
  relaunchApp,
  signInWithEmail,
  tapButton,
  test
} from "./fixtures";

const SEED = { stampCount: 1, hasStampToday: true, stampFields: [{ caption: "Rainy walk" }] };

async function openSyncedSettings(page, openApp, server) {
  const account = await createAccount(server);
  await openApp({ account, seed: SEED, path: "/settings" });
  await expect(getButton(page, "Sync, Up to date")).toBeVisible();
  return account;
}

test("signing out and in again keeps the diary and skips setup", async ({
  page,
  openApp,
  server
}) => {
  const account = await openSyncedSettings(page, openApp, server);

  await tapButton(page, "Sign out");
  await tapButton(page, "Yes, sign out");
  await expect(getButton(page, "Sign in with email")).toBeVisible();
  await signInWithEmail(page, server, account.user.authSubject);

  await expect(page.getByText("Rainy walk")).toBeVisible();
});

test("deleting the account empties the server and the device", async ({
  page,
  openApp,
  server
}) => {
  const { user } = await openSyncedSettings(page, openApp, server);
  const listUserKeys = () =>
    page.evaluate(
      (id) => Object.keys(globalThis.localStorage).filter((key) => key.includes(id)),
      user.id
    );

  await tapButton(page, "Delete account");
  await tapButton(page, "Delete everything");

  await expect(page.getByText(/Your account and diary have been deleted/)).toBeVisible();
  await expect.poll(listUserKeys).toEqual([]);
  const newAccount = await server.signIn(user.authSubject);
  expect((await newAccount.sendRequest("GET", "/sync/records")).records).toEqual([]);
});

test("a diary whose account was deleted elsewhere can join the new account", async ({
  page,
  openApp,
  server
}) => {
  const account = await openSyncedSettings(page, openApp, server);
  const email = account.user.authSubject;
  await account.sendRequest("DELETE", "/account");
  await expect(page.getByText(/Your session ended/)).toBeVisible();

  await signInWithEmail(page, server, email);
  await tapButton(page, "Add it to my account");
  await expect(page.getByText("Rainy walk")).toBeVisible();

  const newAccount = await server.signIn(email);
  await expect
    .poll(async () => (await newAccount.sendRequest("GET", "/sync/records")).records)
    .toContainEqual(
      expect.objectContaining({
        data: expect.objectContaining({ photoRemoteKey: expect.any(String) })
      })
    );
  await relaunchApp(page);
  await expect(page.getByText("Rainy walk")).toBeVisible();
});
