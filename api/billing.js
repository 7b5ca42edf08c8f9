/** @typedef {import("./schema").components["schemas"]["Product"]} Product */
/** @typedef {import("./schema").components["schemas"]["Entitlement"]} Entitlement */

/** @returns {Promise<Product[]>} */
export async function fetchProducts(apiClient) {
  const { products } = await apiClient.sendRequest({ method: "GET", url: "/billing/products" });
  return products;
}

/** @returns {Promise<Entitlement>} */
export function fetchEntitlement(apiClient) {
  return apiClient.sendRequest({ method: "GET", url: "/billing/entitlement" });
}

/** @returns {Promise<Entitlement>} */
export function createPurchase(apiClient, productId) {
  return apiClient.sendRequest({ method: "POST", url: "/billing/purchases", data: { productId } });
}
