import {
  buildSeedId,
  createAccount,
  dragFinger,
  expect,
  getButton,
  getCenter,
  pinchFingers,
  relaunchApp,
  tapButton,
  test
} from "./fixtures";
import {
  addFirstStamp,
  expectPose,
  getCanvasElement,
  getCanvasPoint,
  getDisplayedPose,
  sendTouchEvent
} from "./fixtures/canvas";

const SINGLE_STAMP_SEED = {
  stampCount: 1,
  deletedStampCount: 0,
  hasCanvases: false,
  stampFields: [{ caption: "Rainy walk" }]
};
// The first item of the seeded wall "Favorites".
const SEEDED_POSE = { x: 0.26, y: 0.16, rotationDeg: -7, scale: 1 };
const SEEDED_WALL = { path: `/walls/${buildSeedId("wall", 0)}`, seed: { stampCount: 30 } };

async function createWallWithStamp(page) {
  await tapButton(page, "New wall");
  await page.getByLabel("Wall name").fill("Spring");
  await tapButton(page, "Create wall");
  await addFirstStamp(page, "Add stamp");
  const stamp = getCanvasElement(page, "Rainy walk");
  await expectPose(stamp, { scale: 1 });
  return stamp;
}

/** Drags `stamp` and rotates it by 20 degrees. Returns the pose that it should then have. */
async function arrangeStamp(page, stamp) {
  const { rotationDeg } = await getDisplayedPose(stamp);
  const position = { x: 0.35, y: 0.3 };
  await dragFinger(page, [await getCenter(stamp), await getCanvasPoint(page, position)]);
  await pinchFingers(page, await getCenter(stamp), { rotationDeg: 20 });
  const pose = { ...position, rotationDeg: rotationDeg + 20, scale: 1 };
  await expectPose(stamp, pose);
  return pose;
}

async function getSeededStamp(page) {
  const stamp = getCanvasElement(page).first();
  await expectPose(stamp, SEEDED_POSE);
  return stamp;
}

test("keeps a stamp's position and rotation after a relaunch", async ({ page, openApp }) => {
  await openApp({ path: "/walls", seed: SINGLE_STAMP_SEED });
  const stamp = await createWallWithStamp(page);
  const pose = await arrangeStamp(page, stamp);
  // Reopening the wall reads the pose back, which shows that the write has finished.
  await tapButton(page, "Back");
  await tapButton(page, "Spring, 1 stamp");
  await expectPose(stamp, pose);

  await relaunchApp(page, new URL(page.url()).pathname);

  await expectPose(stamp, pose);
});

test("removes a deleted stamp from the Collection, the Calendar and the wall", async ({
  page,
  openApp
}) => {
  await openApp({ path: "/walls", seed: SINGLE_STAMP_SEED });
  await createWallWithStamp(page);
  await tapButton(page, "Back");
  await page.getByRole("tab", { name: "Calendar" }).tap();
  const filledSlot = getButton(page, /Rainy walk|1 stamp/);
  await expect(filledSlot).toHaveCount(1);
  await page.getByRole("tab", { name: "Collection" }).tap();
  await tapButton(page, /^Rainy walk/);

  await tapButton(page, "Delete");
  await expect(page.getByRole("dialog", { name: "Delete this stamp?" })).toContainText("Spring");
  await tapButton(page, "Delete stamp");

  await expect(page.getByRole("heading", { name: "No stamps yet" })).toBeVisible();
  await page.getByRole("tab", { name: "Calendar" }).tap();
  await expect(filledSlot).toHaveCount(0);
  await page.getByRole("tab", { name: "Walls" }).tap();
  await tapButton(page, "Spring, 0 stamps");
  await expect(page.getByText("A bare wall")).toBeVisible();
});

test("rotates with the handle up to 45 degrees", async ({ page, openApp }) => {
  await openApp(SEEDED_WALL);
  const stamp = await getSeededStamp(page);
  await stamp.tap();
  const center = await getCenter(stamp);

  const handle = await getCenter(page.getByTestId("rotate-handle"));
  await dragFinger(page, [handle, { x: center.x + 90, y: center.y + 90 }]);

  await expectPose(stamp, { ...SEEDED_POSE, rotationDeg: 45 });
});

test("undo returns a scattered stamp to its pose", async ({ page, openApp }) => {
  await openApp(SEEDED_WALL);
  const stamp = await getSeededStamp(page);
  const originalPose = await getDisplayedPose(stamp);
  await tapButton(page, "Scatter");
  await expect.poll(() => getDisplayedPose(stamp)).not.toEqual(originalPose);

  await tapButton(page, "Undo");

  await expectPose(stamp, SEEDED_POSE);
});

test("commits no React render during a drag", async ({ page, openApp }) => {
  await page.addInitScript(() => {
    globalThis.commitCount = 0;
    globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => (globalThis.commitCount += 1)
    };
  });
  await openApp(SEEDED_WALL);
  const stamp = await getSeededStamp(page);
  const getCommitCount = () => page.evaluate(() => globalThis.commitCount);
  await page.waitForFunction(() => [...document.images].every((image) => image.complete));
  const initialCount = await getCommitCount();

  await sendTouchEvent(page, "touchStart", [await getCenter(stamp)]);
  await sendTouchEvent(page, "touchMove", [await getCanvasPoint(page, { x: 0.6, y: 0.6 })]);
  await expectPose(stamp, { x: 0.6, y: 0.6, scale: 1.04 });

  expect(await getCommitCount()).toBe(initialCount);
  await sendTouchEvent(page, "touchEnd", []);
  await expect.poll(getCommitCount).toBeGreaterThan(initialCount);
});

test.describe("two devices", () => {
  let otherPage;

  test.beforeEach(async ({ page, server, openApp, openDevice }) => {
    const account = await createAccount(server);
    await openApp({ account, path: "/walls", seed: SINGLE_STAMP_SEED });
    await page.setViewportSize({ width: 320, height: 568 });
    await createWallWithStamp(page);
    otherPage = await openDevice({ account, path: "/walls" });
    await otherPage.setViewportSize({ width: 430, height: 932 });
    await tapButton(otherPage, "Spring, 1 stamp");
  });

  test("show the same layout at widths of 320 and 430", async ({ page }) => {
    const pose = await arrangeStamp(page, getCanvasElement(page));

    await expectPose(getCanvasElement(otherPage), pose);
  });

  test("keep a held stamp under the finger when the other device moves it", async ({ page }) => {
    const stamp = getCanvasElement(page);
    const otherStamp = getCanvasElement(otherPage);
    const heldPosition = { x: 0.7, y: 0.8 };
    await expectPose(otherStamp, { scale: 1 });
    await sendTouchEvent(page, "touchStart", [await getCenter(stamp)]);
    await sendTouchEvent(page, "touchMove", [await getCanvasPoint(page, heldPosition)]);
    const pull = page.waitForResponse(
      async (response) =>
        response.request().method() === "GET" &&
        response.url().includes("/sync/records") &&
        /"y":0\.(19|20?\b|200)/.test(await response.text())
    );

    await dragFinger(otherPage, [
      await getCenter(otherStamp),
      await getCanvasPoint(otherPage, { x: 0.3, y: 0.2 })
    ]);
    await pull;

    await expectPose(stamp, heldPosition);
    await sendTouchEvent(page, "touchEnd", []);
    await expectPose(otherStamp, heldPosition);
    await expectPose(stamp, heldPosition);
  });
});
