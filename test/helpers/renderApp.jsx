import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { ServicesProvider } from "../../contexts/ServicesContext";

/** Launches the whole app at `initialUrl`. From here on the test runs on Jest's fake timers. */
export function renderApp(services, initialUrl = "/") {
  function ServicesWrapper({ children }) {
    return <ServicesProvider services={services}>{children}</ServicesProvider>;
  }
  return renderRouter("./app", { initialUrl, wrapper: ServicesWrapper });
}

export function relaunchApp(services, initialUrl) {
  screen.unmount();
  return renderApp(services, initialUrl);
}

export function findButton(name) {
  return screen.findByRole("button", { name });
}

export function findHeading(name) {
  return screen.findByRole("heading", { name });
}

/** Waits for the control with the accessible `name`, then presses it. */
export async function pressControl(name, role = "button") {
  const control = await screen.findByRole(role, { name });
  // The handler's promise is not awaited, because it may wait for the answer to a dialog.
  await act(async () => void fireEvent.press(control));
}
