import { useAppLock } from "../../contexts/AppLockContext";
import { useServices } from "../../contexts/ServicesContext";
import { useSession } from "../../contexts/SessionContext";
import { usePermissionExplanation } from "../usePermissionExplanation";

/**
 * Returns `setLocationPostmark(isEnabled)`, which resolves to the setting's new value. Enabling asks
 * for the location permission, and explains a denial.
 */
export function useLocationPostmark() {
  const { location } = useServices();
  const { updateUser } = useSession();
  const { runWithoutLocking } = useAppLock();
  const explainDeniedPermission = usePermissionExplanation();

  return async function setLocationPostmark(isEnabled) {
    if (isEnabled && !(await runWithoutLocking(() => location.requestPermission()))) {
      await explainDeniedPermission("location");
      return false;
    }
    await updateUser({ locationPostmark: isEnabled });
    return isEnabled;
  };
}
