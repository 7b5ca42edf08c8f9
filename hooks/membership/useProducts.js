import { useEffect, useState } from "react";
import { useEntitlement } from "../../contexts/EntitlementContext";

/** Returns { products, error, reloadProducts }. Both values are undefined while loading. */
export function useProducts() {
  const { getProducts } = useEntitlement();
  const [result, setResult] = useState(null);
  const isLoading = result === null;

  useEffect(() => {
    if (isLoading) {
      getProducts().then(
        (products) => setResult({ products }),
        (error) => setResult({ error })
      );
    }
  }, [getProducts, isLoading]);

  return { ...result, reloadProducts: () => setResult(null) };
}
