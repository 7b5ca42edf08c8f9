import { createContext, useContext, useEffect, useState } from "react";
import { openDatabase } from "../db/database";
import { useServices } from "./ServicesContext";

const DatabaseContext = createContext(null);

/** Renders `children` once the diary of `userId` is open. A failure throws to the error boundary. */
export function DatabaseProvider({ userId, children }) {
  const services = useServices();
  const [{ database, error }, setState] = useState({});

  useEffect(() => {
    const opening = openDatabase(services, userId);
    opening.then(
      (openedDatabase) => setState({ database: openedDatabase }),
      (openError) => setState({ error: openError })
    );
    return () => {
      opening.then((openedDatabase) => openedDatabase.close()).catch(() => {});
    };
  }, [services, userId]);

  if (error) {
    throw error;
  }
  return database ? <DatabaseContext value={database}>{children}</DatabaseContext> : null;
}

export function useDatabase() {
  return useContext(DatabaseContext);
}
