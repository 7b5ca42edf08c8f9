import { createStore } from "../../utils/store";

/** Advances only through `setTime` and `advanceTime`. */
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
