import { router } from "expo-router";
import { useCallback } from "react";
import { useEntitlement } from "../contexts/EntitlementContext";
import { useWriteRunner } from "./useWriteRunner";

/**
 * Returns `guardWrite(operation)`, which is `runWrite` of `useWriteRunner` for members. Without an
 * entitlement it opens the Paywall instead, and resolves to undefined.
 */
export function useWriteGuard() {
  const { isEntitled } = useEntitlement();
  const runWrite = useWriteRunner();

  return useCallback(
    async (operation) => (isEntitled ? runWrite(operation) : router.navigate("/paywall")),
    [isEntitled, runWrite]
  );
}
