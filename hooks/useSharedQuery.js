import { useCallback, useSyncExternalStore } from "react";

/** Like `useLiveQuery`, for one key of `createSharedQueries`. A loaded key needs no further query. */
export function useSharedQuery(sharedQueries, key) {
  const subscribe = useCallback(
    (listener) => sharedQueries.subscribe(key, listener),
    [sharedQueries, key]
  );
  const state = useSyncExternalStore(subscribe, () => sharedQueries.getState(key));
  if (state?.error) {
    throw state.error;
  }
  return state?.result;
}
