import { useEffect, useState } from "react";
import { useDatabase } from "../contexts/DatabaseContext";
import { observeQuery } from "../db/observeQuery";

/**
 * Returns the result of `query(reader, ...parameters)` and keeps it current. `query` is a
 * module-level function and `parameters` are JSON values. The result is undefined until the query
 * has run with these parameters. A failed query throws to the nearest error boundary.
 */
export function useLiveQuery(query, ...parameters) {
  const database = useDatabase();
  const parametersJson = JSON.stringify(parameters);
  const [state, setState] = useState({});

  useEffect(
    () =>
      observeQuery(database, (reader) => query(reader, ...JSON.parse(parametersJson)), {
        onResult: (result) => setState({ query, parametersJson, result }),
        onError: (error) => setState({ error })
      }),
    [database, query, parametersJson]
  );

  if (state.error) {
    throw state.error;
  }
  const isCurrent = state.query === query && state.parametersJson === parametersJson;
  return isCurrent ? state.result : undefined;
}
