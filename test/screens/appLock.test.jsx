import { act, fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { createAccountStorage } from "../../db/accountStorage";
import { createTestDiary } from "../helpers/diary";
import { pressControl, relaunchApp, renderApp } from "../helpers/renderApp";

async function createLockedServices() {
  const { services, user } = await createTestDiary();
  await createAccountStorage(services.keyValueStorage, user.id).setValue("isAppLockEnabled", true);
  return services;
}

async function backgroundAndResumeApp({ appState, biometrics }) {
  biometrics.authenticate.mockResolvedValueOnce(false);
  await act(async () => appState.setState("background"));
  await act(async () => appState.setState("active"));
}

test("locks the next launch once it is switched on", async () => {
  const { services } = await createTestDiary();
  renderApp(services, "/settings");
  await pressControl("Lock with Face ID", "switch");
  await screen.findByRole("switch", { name: "Lock with Face ID", checked: true });
  services.biometrics.authenticate.mockResolvedValue(false);

  relaunchApp(services);

  expect(await screen.findByText("Your diary is locked")).toBeOnTheScreen();
});

test("says so when the setting cannot be saved", async () => {
  jest.spyOn(console, "warn").mockImplementation(() => {});
  const { services } = await createTestDiary();
  renderApp(services, "/settings");
  await screen.findByText("Up to date");
  jest.spyOn(services.keyValueStorage, "setItem").mockRejectedValue(new Error("disk full"));

  await pressControl("Lock with Face ID", "switch");

  expect(await screen.findByText(/We couldn’t save that setting/)).toBeOnTheScreen();
  expect(screen.getByRole("switch", { name: "Lock with Face ID" })).not.toBeChecked();
});

test("asks for a passcode on a phone that has none", async () => {
  const { services } = await createTestDiary();
  services.biometrics.getMethod.mockResolvedValue(null);
  renderApp(services, "/settings");

  await pressControl("Lock my diary", "switch");

  expect(await screen.findByText("Set a passcode first")).toBeOnTheScreen();
});

test("hides the diary from a screen reader while locked", async () => {
  const services = await createLockedServices();
  renderApp(services);
  await screen.findByRole("tab", { name: "Today" });

  await backgroundAndResumeApp(services);

  expect(screen.queryByRole("tab", { name: "Today" })).toBeNull();
});

test("hides the preview in the app switcher", async () => {
  const services = await createLockedServices();

  renderApp(services);

  await waitFor(() => expect(services.appSwitcher.setPreviewHidden).toHaveBeenLastCalledWith(true));
});

test("keeps typed text across a lock", async () => {
  const services = await createLockedServices();
  renderApp(services, "/search");
  await fireEventAsync.changeText(await screen.findByPlaceholderText(/./), "Rainy walk");

  await backgroundAndResumeApp(services);
  await pressControl("Unlock");

  expect(await screen.findByDisplayValue("Rainy walk")).toBeOnTheScreen();
});
