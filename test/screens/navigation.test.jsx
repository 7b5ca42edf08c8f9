import { screen } from "@testing-library/react-native";
import { createTestDiary } from "../helpers/diary";
import { findHeading, pressControl, renderApp } from "../helpers/renderApp";
import { createTestServices } from "../services/testServices";

test("opens on Today for a signed-in user", async () => {
  const { services } = await createTestDiary();

  renderApp(services);

  expect(await screen.findByRole("tab", { name: "Today", selected: true })).toBeOnTheScreen();
});

test("switches tabs", async () => {
  const { services } = await createTestDiary();
  renderApp(services);

  await pressControl("Walls", "tab");

  expect(await findHeading("Walls")).toBeOnTheScreen();
});

test("sends a signed-out user from a diary link to Welcome", async () => {
  const app = renderApp(await createTestServices(), "/collection");

  await screen.findByText("Stamplet");

  expect(app.getPathname()).toBe("/welcome");
});
