import { act, screen, waitFor } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import { createAlbum } from "../../db/albums";
import { getStamp } from "../../db/stampQueries";
import { deleteStamps, updateStamps } from "../../db/stamps";
import { addStampsToWall, createWall } from "../../db/walls";
import { addTestDevice, addTestStamp, createTestDiary } from "../helpers/diary";
import { findButton, pressControl, renderApp } from "../helpers/renderApp";
import { syncTestDiary } from "../helpers/sync";

let diary;
let stampId;

beforeEach(async () => {
  diary = await createTestDiary();
  const albumId = await createAlbum(diary.database, "Walks");
  stampId = await addTestStamp(diary, { caption: "Rainy walk", dayDate: "2027-03-12", albumId });
});

afterEach(() => jest.restoreAllMocks());

async function flipStamp() {
  const app = renderApp(diary.services, "/collection");
  await pressControl(/^Rainy walk,/);
  await findButton(/^Back of Rainy walk/);
  return app;
}

function waitUntilClosed() {
  return waitFor(() =>
    expect(screen.queryByRole("button", { name: "Close" })).not.toBeOnTheScreen()
  );
}

/** Opens the viewer, then runs `change(database)` on another device and syncs it. */
async function changeOnOtherDevice(change) {
  const otherDiary = await addTestDevice(diary);
  await syncTestDiary(diary, otherDiary);
  await flipStamp();
  await act(async () => {
    await change(otherDiary.database);
    await syncTestDiary(otherDiary);
  });
}

test("shows the caption, date and album on the back", async () => {
  await flipStamp();

  for (const text of ["No. 1 / Mar", "Rainy walk", "Friday", "12 March 2027", "Album: Walks"]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test("turns to the front on a tap", async () => {
  await flipStamp();

  await pressControl(/^Back of/);

  expect(screen.getByRole("button", { name: /^Front of Rainy walk/ })).toBeOnTheScreen();
  expect(screen.queryByText("Rainy walk")).toBeNull();
});

test("closes on the hardware Back button", async () => {
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  await flipStamp();
  const [, onBack] = addListener.mock.lastCall;

  await act(async () => onBack());

  await waitUntilClosed();
  expect(screen.getByRole("heading", { name: "Collection" })).toBeOnTheScreen();
});

test.each([
  ["Edit", "edit"],
  ["Put on a wall", "put-on-wall"]
])("%s leaves the viewer for its screen", async (label, routeName) => {
  const app = await flipStamp();

  await pressControl(label);

  expect(app.getPathname()).toBe(`/stamps/${stampId}/${routeName}`);
  expect(screen.queryByRole("button", { name: /^Back of/ })).toBeNull();
});

test.each(["Edit", "Put on a wall", "Delete"])(
  "%s opens the Paywall without an entitlement",
  async (label) => {
    diary.services.billing.configure({ status: "expired" });
    const app = await flipStamp();

    await pressControl(label);

    expect(app.getPathname()).toBe("/paywall");
  }
);

test("names the wall that the stamp will leave before deleting it", async () => {
  await addStampsToWall(diary.database, await createWall(diary.database, "Spring"), [stampId]);
  await flipStamp();

  await pressControl("Delete");

  expect(await screen.findByText(/leave the wall “Spring”.*for 30 days/)).toBeOnTheScreen();
});

test("keeps the stamp when the deletion is cancelled", async () => {
  await flipStamp();

  await pressControl("Delete");
  await pressControl("Cancel");

  await waitFor(() => expect(screen.queryByText("Delete this stamp?")).not.toBeOnTheScreen());
  expect(await getStamp(diary.database, stampId)).not.toBeNull();
});

test("closes after its stamp is deleted", async () => {
  await flipStamp();

  await pressControl("Delete");
  await pressControl("Delete stamp");

  expect(await screen.findByText("No stamps yet")).toBeOnTheScreen();
});

test("follows a caption edited on another device", async () => {
  await changeOnOtherDevice((database) => updateStamps(database, [stampId], { caption: "Sunny" }));

  expect(await screen.findByText("Sunny")).toBeOnTheScreen();
});

test("closes when another device deletes the stamp", async () => {
  await changeOnOtherDevice((database) => deleteStamps(database, [stampId]));

  expect(await screen.findByText("No stamps yet")).toBeOnTheScreen();
});
