import { isEntitlementValid, NO_ENTITLEMENT } from "../utils/entitlement";
import { createStore } from "../utils/store";

const CACHE_KEY = "entitlement";

/**
 * Holds one account's entitlement. The state is null until the cache is read, and then
 * { entitlement, isEntitled }.
 */
export function createEntitlementStore({ accountStorage, billing, clock }) {
  const { getState, hasListeners, setState, subscribe } = createStore(null);
  let purchaseCount = 0;

  function publishEntitlement(entitlement) {
    setState({ entitlement, isEntitled: isEntitlementValid(entitlement, clock.now()) });
  }

  function readCachedEntitlement() {
    return accountStorage
      .getValue(CACHE_KEY)
      .catch((error) => console.warn("Reading the cached entitlement failed:", error));
  }

  async function storeEntitlement(entitlement) {
    publishEntitlement(entitlement);
    // No listener means that the account is signed out, and its settings may have been erased.
    if (hasListeners()) {
      await accountStorage
        .setValue(CACHE_KEY, entitlement)
        .catch((error) => console.warn("Caching the entitlement failed:", error));
    }
    return getState();
  }

  /** Checks the cached entitlement against the clock, then replaces it if Billing answers. */
  async function refreshEntitlement() {
    const initialPurchaseCount = purchaseCount;
    publishEntitlement(
      getState()?.entitlement ?? (await readCachedEntitlement()) ?? NO_ENTITLEMENT
    );
    const entitlement = await billing.getEntitlement().catch(() => null);
    // A response that was requested before a purchase completed is out of date.
    if (entitlement && purchaseCount === initialPurchaseCount) {
      await storeEntitlement(entitlement);
    }
  }

  return {
    getState,
    subscribe,
    refreshEntitlement,
    getProducts: () => billing.getProducts(),

    /** Resolves to the new state. A failure rejects and changes nothing. */
    async purchaseProduct(productId) {
      try {
        const entitlement = await billing.purchase(productId);
        purchaseCount += 1;
        return await storeEntitlement(entitlement);
      } catch (error) {
        // The purchase may have succeeded with only its response lost.
        refreshEntitlement();
        throw error;
      }
    },

    /** Resolves to the new state. A failure rejects and changes nothing. */
    restorePurchases: async () => storeEntitlement(await billing.restore())
  };
}
