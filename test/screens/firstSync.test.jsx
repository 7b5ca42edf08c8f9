import { screen } from "@testing-library/react-native";
import { addTestDevice, addTestStamp, createTestDiary } from "../helpers/diary";
import { findButton, findHeading, pressControl, renderApp } from "../helpers/renderApp";
import { syncTestDiary } from "../helpers/sync";

/** Opens the Collection on a new phone whose account has one stamp. Returns the server. */
async function openNewPhone(serverModes) {
  const firstDiary = await createTestDiary();
  await addTestStamp(firstDiary, { caption: "Rainy walk" });
  await syncTestDiary(firstDiary);
  const { services } = await addTestDevice(firstDiary);
  services.server.configure(serverModes);
  renderApp(services, "/collection");
  return services.server;
}

test("says that the diary is being fetched, not that it is empty", async () => {
  await openNewPhone({ delayMs: 10_000 });

  expect(await findHeading("Fetching your diary")).toBeOnTheScreen();
  expect(screen.queryByText("No stamps yet")).toBeNull();
});

test.each([
  ["isOffline", "Your diary is on its way"],
  ["isFailing", "We couldn’t fetch your diary yet"]
])("shows the diary after Try again once the server no longer %s", async (mode, title) => {
  const server = await openNewPhone({ [mode]: true });
  await findHeading(title);
  server.configure({ [mode]: false });

  await pressControl("Try again");

  expect(await findButton(/Rainy walk/)).toBeOnTheScreen();
});
