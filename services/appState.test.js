import { AppState } from "react-native";
import { appState } from "./appState";

test("passes each change of state to the listener", () => {
  const listener = jest.fn();
  appState.subscribe(listener);
  const [eventName, emitChange] = AppState.addEventListener.mock.lastCall;

  emitChange("background");

  expect(eventName).toBe("change");
  expect(listener).toHaveBeenCalledWith("background");
});

test("removes the native subscription on unsubscribe", () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({ remove });
  const unsubscribe = appState.subscribe(() => {});

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
