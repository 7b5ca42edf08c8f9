import { fireEventAsync, screen } from "@testing-library/react-native";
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

/** Waits for the control with the accessible `name`, then presses it. */
export async function pressControl(name, role = "button") {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}
