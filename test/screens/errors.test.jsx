import { screen } from "@testing-library/react-native";
import { addTestStamp, createTestDiary } from "../helpers/diary";
import { pressControl, renderApp } from "../helpers/renderApp";

let diary;

beforeEach(async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, "error").mockImplementation(() => {});
  diary = await createTestDiary();
  await addTestStamp(diary, { caption: "Rainy walk" });
});

test("opens the whole diary on retry after the database failed to open", async () => {
  jest.spyOn(diary.services.sqlite, "openDatabaseAsync").mockRejectedValueOnce(new Error("I/O"));
  renderApp(diary.services);
  await screen.findByText("We couldn’t open your diary");

  await pressControl("Try again");

  expect(await screen.findByText("Rainy walk")).toBeOnTheScreen();
});

test("opens the whole diary on retry after a render error", async () => {
  const resolveUri = jest.spyOn(diary.services.photoStorage, "resolveUri");
  resolveUri.mockImplementation(() => {
    throw new Error("render failure");
  });
  renderApp(diary.services);
  await screen.findByText("Something went wrong");
  resolveUri.mockRestore();

  await pressControl("Try again");

  expect(await screen.findByText("Rainy walk")).toBeOnTheScreen();
});

test("leads from an unknown link to Today", async () => {
  renderApp(diary.services, "/no/such/screen");

  await pressControl("Back to Stamplet");

  expect(await screen.findByRole("tab", { name: "Today", selected: true })).toBeOnTheScreen();
});

test.each(["isAppLockEnabled", "reminder"])(
  "opens the whole diary on retry after the setting %s failed to load",
  async (settingKey) => {
    const { keyValueStorage } = diary.services;
    const { getItem } = keyValueStorage;
    keyValueStorage.getItem = (key) =>
      key.endsWith(`.${settingKey}`) ? Promise.reject(new Error("I/O")) : getItem(key);
    renderApp(diary.services);
    await screen.findByText("Something went wrong");
    keyValueStorage.getItem = getItem;

    await pressControl("Try again");

    expect(await screen.findByText("Rainy walk")).toBeOnTheScreen();
  }
);
