import { renderHook } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import { useHardwareBack } from "./useHardwareBack";

let listeners;

const pressBack = () => listeners.at(-1)();
const renderBackHook = (initialProps) =>
  renderHook((onBack) => useHardwareBack(true, onBack), { initialProps });

beforeEach(() => {
  listeners = [];
  jest.spyOn(BackHandler, "addEventListener").mockImplementation((_eventName, listener) => {
    listeners.push(listener);
    return { remove: () => listeners.splice(listeners.indexOf(listener), 1) };
  });
});

test("closes the overlay first after the screen under it renders again", () => {
  const closeOverlay = jest.fn();
  const coveredScreen = renderBackHook(() => {});
  renderBackHook(closeOverlay);
  coveredScreen.rerender(() => {});

  pressBack();

  expect(closeOverlay).toHaveBeenCalledTimes(1);
});

test("calls the handler of the latest render", () => {
  const latestHandler = jest.fn();
  renderBackHook(() => {}).rerender(latestHandler);

  pressBack();

  expect(latestHandler).toHaveBeenCalledTimes(1);
});
