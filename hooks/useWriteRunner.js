import { useCallback } from "react";
import { useSession } from "../contexts/SessionContext";
import { useToast } from "../contexts/ToastContext";

/**
 * Returns `runWrite(operation)`, which resolves to the result of `operation`. If that fails, it tells
 * the user and resolves to undefined. The session is retained meanwhile, because `operation` can
 * include a sheet that asks for text.
 */
export function useWriteRunner() {
  const { runWithRetainedSession } = useSession();
  const showToast = useToast();

  return useCallback(
    async (operation) => {
      try {
        return await runWithRetainedSession(operation);
      } catch (error) {
        console.warn("Diary write failed:", error);
        showToast("We couldn’t save that change. Check your phone’s free space and try again.");
        return undefined;
      }
    },
    [runWithRetainedSession, showToast]
  );
}
