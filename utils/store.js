/** Returns { subscribe, notifyListeners, hasListeners }. `subscribe` returns its inverse. */
export function createEmitter() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    // Iterates over a copy, because a listener can subscribe or unsubscribe another.
    notifyListeners: (event) => [...listeners].forEach((listener) => listener(event)),
    hasListeners: () => listeners.size > 0
  };
}

/** Holds a value for `useSyncExternalStore`. `setState` passes the new value to each listener. */
export function createStore(initialState) {
  const { subscribe, notifyListeners, hasListeners } = createEmitter();
  let state = initialState;
  return {
    subscribe,
    hasListeners,
    getState: () => state,
    setState(nextState) {
      state = nextState;
      notifyListeners(state);
    }
  };
}
