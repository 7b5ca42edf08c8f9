import { useEntitlement } from "../../contexts/EntitlementContext";
import { useToast } from "../../contexts/ToastContext";
import { useAsyncAction } from "../useAsyncAction";

/** Returns { restoreMembership, isRestoring }. A toast reports each outcome. */
export function usePurchaseRestoration(onRestored) {
  const { restorePurchases } = useEntitlement();
  const showToast = useToast();

  const { runAction, isRunning } = useAsyncAction(async () => {
    const result = await restorePurchases().catch(() => null);
    if (result === null) {
      showToast("We couldn’t check your membership. Check your connection and try again.");
    } else if (result.isEntitled) {
      showToast("Your membership is restored.");
      onRestored?.();
    } else {
      showToast("We didn’t find a current membership for this account.");
    }
  });

  return { restoreMembership: runAction, isRestoring: isRunning };
}
