import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { createAlbum } from "../../db/albums";
import { upsertRecords } from "../../db/recordRows";
import { getStamp, listRecentlyDeletedStamps } from "../../db/stampQueries";
import { updateStamps } from "../../db/stamps";
import { generateSeedRecords } from "../../dev/seed/seedRecords";
import { addTestDevice, addTestStamp, createTestDiary } from "../helpers/diary";
import { findButton, pressControl, renderApp } from "../helpers/renderApp";
import { syncTestDiary } from "../helpers/sync";

let diary;

beforeEach(async () => {
  diary = await createTestDiary();
});

const openCollection = () => renderApp(diary.services, "/collection");

async function selectStamps(...captions) {
  await pressControl("Select stamps");
  for (const caption of captions) {
    await pressControl(new RegExp(`^${caption},`), "checkbox");
  }
}

test("reads No stamps yet in an empty diary", async () => {
  openCollection();

  expect(await screen.findByText("No stamps yet")).toBeOnTheScreen();
});

test("does not read No stamps yet before the first sync has finished", async () => {
  await addTestStamp(diary, { caption: "Rainy walk" });
  await syncTestDiary(diary);
  const { services } = await addTestDevice(diary);
  services.server.configure({ isOffline: true });
  renderApp(services, "/collection");

  await screen.findByText(/Your diary is on its way|couldn’t fetch your diary/);

  expect(screen.queryByText("No stamps yet")).toBeNull();
});

test("numbers stamps on their month's sheet, newest month first", async () => {
  await addTestStamp(diary, { dayDate: "2027-02-27" });
  await addTestStamp(diary);
  await addTestStamp(diary);
  openCollection();

  await screen.findByText("No. 1 / Feb");

  expect(screen.getAllByText(/^(No\. |\w+ 2027)/).map((text) => text.props.children)).toEqual([
    "March 2027",
    "No. 1 / Mar",
    "No. 2 / Mar",
    "February 2027",
    "No. 1 / Feb"
  ]);
});

test("mounts only a screenful of a ten-year diary", async () => {
  const { user, services, database } = diary;
  const stamps = generateSeedRecords({
    userId: user.id,
    now: services.clock.now(),
    stampCount: 3650
  }).filter((record) => record.type === "stamp");
  await database.write((transaction) => upsertRecords(transaction, "stamp", stamps, "synced"));
  services.server.configure({ isOffline: true });
  openCollection();

  await screen.findByText("No. 1 / Feb");

  expect(screen.getAllByText(/^No\. /).length).toBeLessThan(50);
});

test("shows only the stamps of the chosen album", async () => {
  await addTestStamp(diary, {
    caption: "Hill",
    albumId: await createAlbum(diary.database, "Walks")
  });
  await addTestStamp(diary, {
    caption: "Soup",
    albumId: await createAlbum(diary.database, "Food")
  });
  openCollection();

  await pressControl("Walks, 1 stamp", "radio");

  expect(await findButton(/^Hill,/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^Soup,/ })).toBeNull();
});

test("opens the Paywall from the read-only notice", async () => {
  diary.services.billing.configure({ status: "expired" });
  const app = openCollection();

  await pressControl(/Your diary is read-only/);

  expect(app.getPathname()).toBe("/paywall");
});

describe("multi-select", () => {
  let stampIds;

  beforeEach(async () => {
    stampIds = [];
    for (const caption of ["Hill", "Soup", "Lake"]) {
      stampIds.push(await addTestStamp(diary, { caption }));
    }
  });

  async function listAlbumNames() {
    const stamps = await Promise.all(stampIds.map((id) => getStamp(diary.database, id)));
    return stamps.map((stamp) => stamp.albumName);
  }

  test("starts with a long press on a stamp", async () => {
    openCollection();

    await fireEventAsync(await findButton(/^Soup,/), "longPress");

    expect(screen.getByRole("checkbox", { checked: true, name: /^Soup,/ })).toBeOnTheScreen();
  });

  test("disables its actions when the last stamp is deselected", async () => {
    openCollection();

    await selectStamps("Hill", "Hill");

    expect(screen.getByRole("button", { name: "Delete" })).toBeDisabled();
  });

  test("moves the selected stamps to an album", async () => {
    await createAlbum(diary.database, "Walks");
    openCollection();
    await selectStamps("Hill", "Lake");

    await pressControl("Move to album");
    await pressControl("Walks, 0 stamps");

    await screen.findByText("Moved 2 stamps to Walks");
    expect(await listAlbumNames()).toEqual(["Walks", null, "Walks"]);
  });

  test("moves the selected stamps to a new album", async () => {
    openCollection();
    await selectStamps("Soup");

    await pressControl("Move to album");
    await pressControl("New album");
    await fireEventAsync.changeText(await screen.findByLabelText("Album name"), "Food");
    await pressControl("Create album");

    await screen.findByText("Moved 1 stamp to Food");
    expect(await listAlbumNames()).toEqual([null, "Food", null]);
  });

  test("leaves the selected stamps in their album when naming a new one is cancelled", async () => {
    const albumId = await createAlbum(diary.database, "Walks");
    await updateStamps(diary.database, stampIds, { albumId });
    openCollection();
    await selectStamps("Soup");
    await pressControl("Move to album");
    await pressControl("New album");
    await screen.findByLabelText("Album name");

    await pressControl("Close");

    await waitFor(() => expect(screen.queryByLabelText("Album name")).not.toBeOnTheScreen());
    expect(await listAlbumNames()).toEqual(["Walks", "Walks", "Walks"]);
  });

  test("deletes the selected stamps and renumbers the sheet", async () => {
    openCollection();
    await selectStamps("Hill", "Soup");

    await pressControl("Delete");
    await pressControl("Delete stamps");

    expect(await findButton(/^Lake,.*No\. 1 /)).toBeOnTheScreen();
    expect(await listRecentlyDeletedStamps(diary.database)).toHaveLength(2);
  });

  test.each(["Move to album", "Delete"])(
    "%s opens the Paywall without an entitlement",
    async (label) => {
      diary.services.billing.configure({ status: "expired" });
      const app = openCollection();
      await selectStamps("Hill");

      await pressControl(label);

      expect(app.getPathname()).toBe("/paywall");
    }
  );
});
