import { router } from "expo-router";
import { useCallback } from "react";
import { useEntitlement } from "../contexts/EntitlementContext";
import { useSession } from "../contexts/SessionContext";
import { useToast } from "../contexts/ToastContext";

/**
 * Returns `guardWrite(operation)`, through which every diary write runs. Without an entitlement it
 * opens the Paywall instead, and if `operation` fails it tells the user. Resolves to the result of
 * `operation`, or to undefined in those two cases. The session is retained meanwhile, because
 * `operation` can include a sheet that asks for text.
 */
export function useWriteGuard() {
  const { isEntitled } = useEntitlement();
  const { runWithRetainedSession } = useSession();
  const showToast = useToast();

  return useCallback(
    async (operation) => {
      if (!isEntitled) {
        router.navigate("/paywall");
        return undefined;
      }
      try {
        return await runWithRetainedSession(operation);
      } catch (error) {
        console.warn("Diary write failed:", error);
        showToast("We couldn’t save that change. Check your phone’s free space and try again.");
        return undefined;
      }
    },
    [isEntitled, runWithRetainedSession, showToast]
  );
}
