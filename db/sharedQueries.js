import { observeQuery } from "./observeQuery";

/**
 * Observes `query(reader, key)` once per key, however many listeners the key has, and releases the
 * result when its last listener unsubscribes.
 */
export function createSharedQueries(database, query) {
  const entries = new Map();

  function createEntry(key) {
    const entry = { listeners: new Set() };
    function publishState(state) {
      entry.state = state;
      [...entry.listeners].forEach((listener) => listener());
    }
    entry.stopObserving = observeQuery(database, (reader) => query(reader, key), {
      onResult: (result) => publishState({ result }),
      onError: (error) => publishState({ error })
    });
    entries.set(key, entry);
    return entry;
  }

  return {
    /** Returns { result } or { error }, or undefined until the query has run for `key`. */
    getState: (key) => entries.get(key)?.state,

    subscribe(key, listener) {
      const entry = entries.get(key) ?? createEntry(key);
      entry.listeners.add(listener);
      return () => {
        entry.listeners.delete(listener);
        if (entry.listeners.size === 0) {
          entry.stopObserving();
          entries.delete(key);
        }
      };
    }
  };
}
