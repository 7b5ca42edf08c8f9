import { createPurchase, fetchEntitlement, fetchProducts } from "../api/billing";

/** The production Billing. The server records memberships, so restoring is reading them again. */
export function createServerBilling(apiClient) {
  return {
    getProducts: () => fetchProducts(apiClient),
    purchase: (productId) => createPurchase(apiClient, productId),
    restore: () => fetchEntitlement(apiClient),
    getEntitlement: () => fetchEntitlement(apiClient)
  };
}
