import { createStore } from "../utils/store";
import { observeQuery } from "./observeQuery";

/**
 * Observes `query(reader, key)` once per key, however many listeners the key has, and releases the
 * result when its last listener unsubscribes.
 */
export function createSharedQueries(database, query) {
  const entries = new Map();

  function createEntry(key) {
    const store = createStore(undefined);
    const stopObserving = observeQuery(database, (reader) => query(reader, key), {
      onResult: (result) => store.setState({ result }),
      onError: (error) => store.setState({ error })
    });
    const entry = { ...store, stopObserving };
    entries.set(key, entry);
    return entry;
  }

  return {
    /** Returns { result } or { error }, or undefined until the query has run for `key`. */
    getState: (key) => entries.get(key)?.getState(),

    subscribe(key, listener) {
      const entry = entries.get(key) ?? createEntry(key);
      const unsubscribe = entry.subscribe(listener);
      return () => {
        unsubscribe();
        if (!entry.hasListeners()) {
          entry.stopObserving();
          entries.delete(key);
        }
      };
    }
  };
}
