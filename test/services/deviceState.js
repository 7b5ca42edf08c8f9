import { createStore } from "../../utils/store";

/** Stands still until a test moves it. */
export function createTestClock(initialTime) {
  let time = new Date(initialTime).getTime();
  return {
    now: () => time,
    setTime(instant) {
      time = new Date(instant).getTime();
    },
    advanceTime(durationMs) {
      time += durationMs;
    }
  };
}

/** A state with listeners, which stands in for `network` and `appState`. */
export function createTestState(initialState) {
  const { getState, setState, subscribe } = createStore(initialState);
  return { getState: async () => getState(), setState, subscribe };
}
