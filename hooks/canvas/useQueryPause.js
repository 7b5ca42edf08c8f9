import { useEffect, useState } from "react";
import { useDatabase } from "../../contexts/DatabaseContext";

function createQueryPause(database) {
  let resumeNotifications = null;
  let isMounted = false;

  async function resumeQueriesAfter(operation) {
    // Taken before `operation`, so that a pause that starts meanwhile lasts until its own end.
    const resumeCurrentPause = resumeNotifications;
    resumeNotifications = null;
    try {
      await operation();
    } finally {
      resumeCurrentPause?.();
    }
  }

  return {
    resumeQueriesAfter,
    pauseQueries() {
      // A request from the UI thread can arrive after unmounting, when nothing would end it.
      if (isMounted) {
        resumeNotifications ??= database.pauseNotifications();
      }
    },
    mountPause() {
      isMounted = true;
      return () => {
        isMounted = false;
        resumeQueriesAfter(() => {});
      };
    }
  };
}

/** `pauseQueries()` pauses every live query until `resumeQueriesAfter(operation)` or unmounting. */
export function useQueryPause() {
  const database = useDatabase();
  const [queryPause] = useState(() => createQueryPause(database));
  useEffect(() => queryPause.mountPause(), [queryPause]);
  return queryPause;
}
