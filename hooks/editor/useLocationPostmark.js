import { useAppLock } from "../../contexts/AppLockContext";
import { useServices } from "../../contexts/ServicesContext";
import { useSession } from "../../contexts/SessionContext";
import { usePermissionExplanation } from "../usePermissionExplanation";
import { useWriteRunner } from "../useWriteRunner";

/**
 * Returns `setLocationPostmark(isEnabled)`, which resolves to the setting's new value. Enabling asks
 * for the location permission, and explains a denial.
 */
export function useLocationPostmark() {
  const { location } = useServices();
  const { updateUser } = useSession();
  const { runWithoutLocking } = useAppLock();
  const explainDeniedPermission = usePermissionExplanation();
  const runWrite = useWriteRunner();

  return async function setLocationPostmark(isEnabled) {
    if (isEnabled && !(await runWithoutLocking(() => location.requestPermission()))) {
      await explainDeniedPermission("location");
      return false;
    }
    await runWrite(() => updateUser({ locationPostmark: isEnabled }));
    return isEnabled;
  };
}
