import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { createAlbum } from "../../db/albums";
import { getStamp } from "../../db/stampQueries";
import { chooseMenuAction } from "../helpers/actionMenu";
import { addTestStamp, createTestDiary } from "../helpers/diary";
import { findButton, pressControl, renderApp } from "../helpers/renderApp";

let diary;

beforeEach(async () => {
  diary = await createTestDiary();
});

const openAlbums = () => renderApp(diary.services, "/albums");

async function typeAlbumName(name) {
  await fireEventAsync.changeText(await screen.findByLabelText("Album name"), name);
}

test("creates the first album from the empty state", async () => {
  openAlbums();

  await pressControl("Start an album");
  await typeAlbumName("Walks");
  await pressControl("Create album");

  expect(await findButton("Walks, 0 stamps")).toBeOnTheScreen();
});

test("fills an empty album from the stamp picker", async () => {
  const albumId = await createAlbum(diary.database, "Walks");
  await addTestStamp(diary, { caption: "Hill" });
  renderApp(diary.services, `/albums/${albumId}`);

  await pressControl("Choose stamps");
  await pressControl(/^Hill,/, "checkbox");
  await pressControl("Add 1 stamp");

  expect(await findButton(/^Hill,/)).toBeOnTheScreen();
});

test("explains a link to an album that does not exist", async () => {
  renderApp(diary.services, "/albums/missing");

  expect(await screen.findByText("This album is gone")).toBeOnTheScreen();
});

describe("an album with a stamp", () => {
  let stampId;

  beforeEach(async () => {
    const albumId = await createAlbum(diary.database, "Walks");
    stampId = await addTestStamp(diary, { caption: "Hill", albumId });
    await addTestStamp(diary, { caption: "Soup" });
  });

  test("opens to only its own stamps", async () => {
    openAlbums();

    await pressControl("Walks, 1 stamp");

    expect(await findButton(/^Hill,/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^Soup,/ })).toBeNull();
  });

  test("can be renamed", async () => {
    openAlbums();

    await pressControl("Options for Walks");
    await chooseMenuAction("Rename album");
    await typeAlbumName("Hikes");
    await pressControl("Save");

    expect(await findButton("Hikes, 1 stamp")).toBeOnTheScreen();
  });

  test("keeps the stamp when it is deleted", async () => {
    openAlbums();

    await pressControl("Options for Walks");
    await chooseMenuAction("Delete album");
    await screen.findByText(/Its stamps stay in your Collection/);
    await pressControl("Delete album");

    await screen.findByText("No albums yet");
    expect(await getStamp(diary.database, stampId)).toMatchObject({ albumId: null });
  });

  test.each(["Rename album", "Delete album"])(
    "%s opens the Paywall without an entitlement",
    async (label) => {
      diary.services.billing.configure({ status: "expired" });
      const app = openAlbums();

      await pressControl("Options for Walks");
      await chooseMenuAction(label);

      await waitFor(() => expect(app.getPathname()).toBe("/paywall"));
    }
  );
});
