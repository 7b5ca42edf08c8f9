import { createContext, useContext } from "react";

const ServicesContext = createContext(null);

export function ServicesProvider({ services, children }) {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

/** Returns the adapters that the entry point handed in. */
export function useServices() {
  return useContext(ServicesContext);
}
