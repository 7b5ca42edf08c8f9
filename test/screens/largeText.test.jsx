import { screen } from "@testing-library/react-native";
import { Dimensions, Platform } from "react-native";
import { createAlbum } from "../../db/albums";
import { chooseMenuAction } from "../helpers/actionMenu";
import { addTestStamp, createTestDiary } from "../helpers/diary";
import { pressControl, renderApp } from "../helpers/renderApp";

let diary;

beforeAll(() => Dimensions.set({ window: { ...Dimensions.get("window"), fontScale: 2 } }));

beforeEach(async () => {
  diary = await createTestDiary();
  const albumId = await createAlbum(diary.database, "Walks");
  await addTestStamp(diary, { caption: "Rainy walk", dayDate: "2027-03-12", albumId });
});

test("the viewer repeats the back of a stamp in text that scales", async () => {
  renderApp(diary.services, "/collection");

  await pressControl(/^Rainy walk,/);

  const details = await screen.findByText("Friday 12 March 2027\nAlbum: Walks\nNo. 1 / Mar");
  expect(details).toHaveProp("maxFontSizeMultiplier", 2);
});

test("a menu runs the chosen action", async () => {
  renderApp(diary.services, "/albums");
  await pressControl("Options for Walks");

  await (Platform.OS === "ios" ? chooseMenuAction : pressControl)("Rename album");

  expect(await screen.findByLabelText("Album name")).toHaveDisplayValue("Walks");
});

test("a tab opens from its label", async () => {
  renderApp(diary.services);

  await pressControl("Walls", "tab");

  expect(await screen.findByRole("tab", { name: "Walls", selected: true })).toBeOnTheScreen();
});
