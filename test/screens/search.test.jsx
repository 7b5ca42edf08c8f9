import { fireEventAsync, screen } from "@testing-library/react-native";
import { addTestStamp, createTestDiary } from "../helpers/diary";
import { findButton, pressControl, renderApp } from "../helpers/renderApp";

beforeEach(async () => {
  const diary = await createTestDiary();
  await addTestStamp(diary, { caption: "Café in the rain", postmarkCity: "Kraków" });
  await addTestStamp(diary, { caption: "Soup" });
  renderApp(diary.services, "/search");
  await screen.findByLabelText("Search your stamps");
});

async function typeQuery(text) {
  await fireEventAsync.changeText(await screen.findByLabelText("Search your stamps"), text);
}

test("lists matches as the user types", async () => {
  await typeQuery("CAFE");

  expect(await screen.findByText("Café in the rain")).toBeOnTheScreen();
  expect(screen.queryByText("Soup")).toBeNull();
});

test("searches for a suggested city", async () => {
  await pressControl("Kraków");

  expect(await screen.findByText("Café in the rain")).toBeOnTheScreen();
});

test("flips a result", async () => {
  await typeQuery("soup");

  await pressControl("Soup, 14 March 2027");

  expect(await findButton(/^Back of Soup/)).toBeOnTheScreen();
});

test("names the query that has no results", async () => {
  await typeQuery("100%");

  expect(await screen.findByText(/Nothing matches “100%”/)).toBeOnTheScreen();
});

test("returns to the suggestions when the query is cleared", async () => {
  await typeQuery("soup");
  await screen.findByText("Soup");

  await pressControl("Clear search");

  expect(await screen.findByText("Find a moment")).toBeOnTheScreen();
});
