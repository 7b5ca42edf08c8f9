import { createContext, useContext, useEffect, useMemo, useSyncExternalStore } from "react";
import { createEntitlementStore } from "../api/entitlementStore";
import { useServices } from "./ServicesContext";
import { useSession } from "./SessionContext";

const EntitlementContext = createContext(null);

/** Renders `children` once the cached entitlement is read; it never waits for the network. */
export function EntitlementProvider({ children }) {
  const { appState, clock, createBilling, network } = useServices();
  const { apiClient, accountStorage } = useSession();
  const store = useMemo(
    () => createEntitlementStore({ accountStorage, billing: createBilling(apiClient), clock }),
    [accountStorage, apiClient, clock, createBilling]
  );
  const state = useSyncExternalStore(store.subscribe, store.getState);

  useEffect(() => {
    store.refreshEntitlement();
    const unsubscribeFunctions = [
      appState.subscribe((status) => status === "active" && store.refreshEntitlement()),
      network.subscribe(({ isOnline }) => isOnline && store.refreshEntitlement())
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [appState, network, store]);

  const value = useMemo(() => {
    const { getProducts, purchaseProduct, restorePurchases } = store;
    return { ...state, getProducts, purchaseProduct, restorePurchases };
  }, [state, store]);

  return state && <EntitlementContext value={value}>{children}</EntitlementContext>;
}

/** Returns { entitlement, isEntitled, getProducts, purchaseProduct, restorePurchases }. */
export function useEntitlement() {
  return useContext(EntitlementContext);
}
