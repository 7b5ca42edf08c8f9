import { createContext, useCallback, useContext, useEffect, useMemo, useState } from "react";
import { isEntitlementValid, NO_ENTITLEMENT } from "../utils/entitlement";
import { useServices } from "./ServicesContext";
import { useSession } from "./SessionContext";

const EntitlementContext = createContext(null);

export function EntitlementProvider({ children }) {
  const { appState, clock, createBilling, network } = useServices();
  const { apiClient, accountStorage } = useSession();
  const billing = useMemo(() => createBilling(apiClient), [createBilling, apiClient]);
  const [state, setState] = useState(null);

  const applyEntitlement = useCallback(
    (entitlement) =>
      setState({ entitlement, isEntitled: isEntitlementValid(entitlement, clock.now()) }),
    [clock]
  );

  const storeEntitlement = useCallback(
    async (entitlement) => {
      await accountStorage.setValue("entitlement", entitlement);
      applyEntitlement(entitlement);
      return entitlement;
    },
    [accountStorage, applyEntitlement]
  );

  useEffect(() => {
    async function refreshEntitlement() {
      applyEntitlement((await accountStorage.getValue("entitlement")) ?? NO_ENTITLEMENT);
      // The cached entitlement stands when Billing is unreachable.
      await billing.getEntitlement().then(storeEntitlement, () => {});
    }

    refreshEntitlement();
    const unsubscribeAppState = appState.subscribe((status) => {
      if (status === "active") {
        refreshEntitlement();
      }
    });
    const unsubscribeNetwork = network.subscribe(({ isOnline }) => {
      if (isOnline) {
        refreshEntitlement();
      }
    });
    return () => {
      unsubscribeAppState();
      unsubscribeNetwork();
    };
  }, [accountStorage, appState, applyEntitlement, billing, network, storeEntitlement]);

  const value = useMemo(
    () => ({
      ...state,
      getProducts: () => billing.getProducts(),
      purchaseProduct: (productId) => billing.purchase(productId).then(storeEntitlement),
      restorePurchases: () => billing.restore().then(storeEntitlement)
    }),
    [state, billing, storeEntitlement]
  );

  return state && <EntitlementContext value={value}>{children}</EntitlementContext>;
}

/** Returns { entitlement, isEntitled, getProducts, purchaseProduct, restorePurchases }. */
export function useEntitlement() {
  return useContext(EntitlementContext);
}
