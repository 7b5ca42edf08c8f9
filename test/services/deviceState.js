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
  const listeners = new Set();
  let state = initialState;
  return {
    getState: async () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setState(nextState) {
      state = nextState;
      [...listeners].forEach((listener) => listener(state));
    }
  };
}
