import {
  captureScreen,
  configureBilling,
  createAccount,
  drawSignature,
  expect,
  openSignInPage,
  relaunchApp,
  signInWithEmail,
  tapButton,
  test
} from "../fixtures";

const SEED = { stampCount: 8, deletedStampCount: 2 };

async function captureWithText(page, text, name) {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, name);
}

test("Welcome", async ({ page, openApp, server }) => {
  await openApp({ server });
  await captureWithText(page, "One small stamp", "welcome");
  await page.route(`${server.baseUrl}/auth/token`, (route) => route.abort());
  await signInWithEmail(page, server, "welcome@example.com");
  await captureWithText(page, "We couldn’t sign you in", "welcome-failed");
  await openSignInPage(page, server);
  await captureWithText(page, "Signing in…", "welcome-busy");
});

test("an ended session and an earlier diary", async ({ page, openApp, server }) => {
  const account = await createAccount(server);
  await openApp({ account, seed: SEED });
  await account.sendRequest("DELETE", "/account");
  await captureWithText(page, "Your session ended", "welcome-session-ended");
  await signInWithEmail(page, server, account.user.authSubject);
  await captureWithText(page, "Add it to my account", "earlier-diary");
  await tapButton(page, "Erase it");
  await captureWithText(page, "Erase the earlier diary?", "earlier-diary-erase");
  await tapButton(page, "Cancel");
  await page.evaluate(() => {
    Cache.prototype.put = () => new Promise(() => {});
  });
  await tapButton(page, "Add it to my account");
  await captureWithText(page, "Adding your earlier diary", "earlier-diary-progress");
});

test("Signature Setup and the Paywall", async ({ page, openApp }) => {
  await openApp({ user: { onboardingDone: false }, billing: { status: "none" } });
  await captureWithText(page, "Draw your mark", "signature-empty");
  await tapButton(page, "Use a ready-made mark");
  await captureScreen(page, "signature-drawn");
  await tapButton(page, "Save");
  await captureWithText(page, "Start my free week", "paywall");
  await configureBilling(page, { isFailing: true });
  await tapButton(page, "Start my free week");
  await captureWithText(page, "That didn’t go through", "paywall-purchase-failed");
});

test("the Paywall without plans", async ({ page, openApp }) => {
  await openApp({ path: "/paywall", billing: { status: "none", isFailing: true } });
  await captureWithText(page, "We couldn’t load the plans", "paywall-plans-failed");
  await configureBilling(page, { delayMs: 600_000 });
  await tapButton(page, "Try again");
  await captureScreen(page, "paywall-loading");
});

test("the Paywall for a member", async ({ page, openApp }) => {
  await openApp({ path: "/paywall" });
  await captureWithText(page, "You’re a member", "paywall-member");
});

test("an expired membership", async ({ page, openApp }) => {
  await openApp({ path: "/membership", billing: { status: "expired" } });
  await captureWithText(page, "Membership ended", "membership-expired");
});

test("Settings and its dialogs", async ({ page, openApp }) => {
  await openApp({
    path: "/settings",
    seed: { ...SEED, syncState: "pending" },
    user: { locationPostmark: true }
  });
  await captureWithText(page, "Offline", "settings");
  await tapButton(page, "Sign out");
  await captureWithText(page, "Sign out of Stamplet?", "settings-sign-out");
  await tapButton(page, "Cancel");
  await tapButton(page, "Delete account");
  await captureWithText(page, "Delete your account?", "settings-delete-account");
  await tapButton(page, "Delete everything");
  await captureWithText(page, "We couldn’t delete your account", "settings-delete-failed");
});

test("Redraw my mark", async ({ page, openApp }) => {
  await openApp({ path: "/redraw-signature" });
  await drawSignature(page);
  await captureScreen(page, "signature-redraw");
});

test("Sync while offline", async ({ page, openApp }) => {
  await openApp({ path: "/sync", seed: { ...SEED, syncState: "pending" } });
  await captureWithText(page, "Offline", "sync-offline");
});

test("Sync with a server", async ({ page, openApp, server }) => {
  const mediaUrl = `${server.baseUrl}/media`;
  await page.route(mediaUrl, (route) => route.fulfill({ status: 503, json: {} }));
  await openApp({ account: await createAccount(server), seed: SEED, path: "/sync" });
  await captureWithText(page, "Needs a retry", "sync-failed");

  let releaseUploads;
  const release = new Promise((resolve) => (releaseUploads = resolve));
  let uploadCount = 0;
  await page.route(mediaUrl, async (route) => {
    uploadCount += 1;
    if (uploadCount > 4) {
      await release;
    }
    await route.continue();
  });
  await tapButton(page, /Retry|Sync now/);
  await captureWithText(page, "Syncing…", "sync-running");
  releaseUploads();
  await captureWithText(page, "Up to date", "sync-up-to-date");
});

test("the first sync on a new device", async ({ page, openApp, server }) => {
  const pullUrl = `${server.baseUrl}/sync/records*`;
  await page.route(pullUrl, (route) => route.fulfill({ status: 503, json: {} }));
  await openApp({ account: await createAccount(server), path: "/collection" });
  await captureWithText(page, "We couldn’t fetch your diary yet", "first-sync-failed");

  await page.route(pullUrl, () => {});
  await relaunchApp(page, "/collection");
  await captureWithText(page, "Fetching your diary", "first-sync-running");
  await page.getByRole("tab", { name: "Calendar" }).tap();
  await captureScreen(page, "first-sync-calendar");
});

for (const name of ["membership", "privacy", "terms", "credits"]) {
  test(`the ${name} screen`, async ({ page, openApp }) => {
    await openApp({ path: `/${name}` });
    await captureScreen(page, name);
  });
}
