import { screen } from "@testing-library/react-native";
import { createServerBilling } from "../../services/billing";
import { addTestStamp, createTestDiary } from "../helpers/diary";
import { typeCaption } from "../helpers/editor";
import { findButton, findHeading, pressControl, renderApp } from "../helpers/renderApp";

async function openPaywall(billingSettings, url = "/paywall") {
  const { services } = await createTestDiary();
  services.billing.configure(billingSettings);
  renderApp(services, url);
  return services;
}

const findSelectedTab = (name) => screen.findByRole("tab", { name, selected: true });

test("offers the yearly plan with its trial, and the weekly plan", async () => {
  await openPaywall({ status: "none" });

  const yearlyName = "Yearly, 7 days free, then $29.99 a year";
  expect(await screen.findByRole("radio", { name: yearlyName })).toBeChecked();
  expect(screen.getByRole("radio", { name: "Weekly, $1.99 a week" })).not.toBeChecked();
});

test("offers no trial to an account that has had one", async () => {
  await openPaywall({ status: "expired" });

  expect(await screen.findByRole("radio", { name: "Yearly, $29.99 a year" })).toBeOnTheScreen();
  expect(screen.queryByText(/free/)).toBeNull();
});

test("opens Today after a purchase on the first run", async () => {
  await openPaywall({ status: "none" });

  await pressControl("Start my free week");

  expect(await findSelectedTab("Today")).toBeOnTheScreen();
});

test("opens Today after a later purchase", async () => {
  await openPaywall({ status: "expired" }, "/membership");
  await pressControl("See plans");

  await pressControl(/Weekly/, "radio");
  await pressControl("Continue with Weekly");

  expect(await findSelectedTab("Today")).toBeOnTheScreen();
});

test("opens the read-only Collection when it is dismissed above another tab", async () => {
  await openPaywall({ status: "expired" }, "/walls");
  await pressControl("New wall");

  await pressControl("Close");

  expect(await findSelectedTab("Collection")).toBeOnTheScreen();
  expect(screen.getByText(/Your diary is read-only/)).toBeOnTheScreen();
});

test("returns to an unsaved stamp after a purchase", async () => {
  const diary = await createTestDiary();
  const stampId = await addTestStamp(diary);
  diary.services.billing.configure({ status: "expired" });
  renderApp(diary.services, `/stamps/${stampId}/edit`);
  await screen.findByLabelText("Caption");
  await typeCaption("Rainy walk");
  await pressControl("Save changes");

  await pressControl("Continue with Yearly");

  expect(await findButton("Save changes")).toBeOnTheScreen();
  expect(screen.getByLabelText("Caption")).toHaveDisplayValue("Rainy walk");
});

test("opens the Collection when it is dismissed on the first run", async () => {
  await openPaywall({ status: "none" });

  await pressControl("Close");

  expect(await findSelectedTab("Collection")).toBeOnTheScreen();
});

test("loads the plans again after a failure", async () => {
  const { billing } = await openPaywall({ status: "none", isFailing: true });
  await screen.findByText(/We couldn’t load the plans/);
  billing.configure({ isFailing: false });

  await pressControl("Try again");

  expect(await screen.findByRole("radio", { name: /Yearly/ })).toBeOnTheScreen();
});

test("shows an error and stays open after a failed purchase", async () => {
  const { billing } = await openPaywall({ status: "none" });
  await screen.findByRole("radio", { name: /Yearly/ });
  billing.configure({ isFailing: true });

  await pressControl("Start my free week");

  expect(await screen.findByText(/That didn’t go through/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Start my free week" })).not.toBeBusy();
});

test("says that payments are unavailable when the server answers 402", async () => {
  const { services } = await createTestDiary();
  renderApp({ ...services, createBilling: createServerBilling }, "/paywall");

  await pressControl(/Weekly/, "radio");
  await pressControl("Continue with Weekly");

  expect(await screen.findByText(/can’t take payments yet/)).toBeOnTheScreen();
});

test("opens Today when Restore finds a membership", async () => {
  const { billing } = await openPaywall({ status: "none" });
  await screen.findByRole("radio", { name: /Yearly/ });
  billing.configure({ status: "active" });

  await pressControl("Restore");

  expect(await findSelectedTab("Today")).toBeOnTheScreen();
});

test.each([
  ["finds nothing", false, /We didn’t find a current membership/],
  ["fails", true, /We couldn’t check your membership/]
])("says so when Restore %s", async (_, isFailing, expectedText) => {
  await openPaywall({ status: "none", isFailing });

  await pressControl("Restore");

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("offers no plans to a member", async () => {
  await openPaywall({ status: "active" });

  expect(await findHeading("You’re a member")).toBeOnTheScreen();
  expect(screen.queryByRole("radio")).toBeNull();
});

test.each(["Terms", "Privacy"])("links to %s", async (name) => {
  await openPaywall({ status: "none" });

  await pressControl(name, "link");

  expect(await findHeading(name)).toBeOnTheScreen();
});
