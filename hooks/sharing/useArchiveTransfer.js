import ArchiveRestoreIcon from "lucide-react-native/icons/archive-restore";
import { useEffect, useRef, useState } from "react";
import { exportDiary } from "../../archive/exportDiary";
import { importDiary } from "../../archive/importDiary";
import { useAppLock } from "../../contexts/AppLockContext";
import { useDatabase } from "../../contexts/DatabaseContext";
import { useDialogs } from "../../contexts/DialogContext";
import { useServices } from "../../contexts/ServicesContext";
import { formatCount } from "../../utils/text";
import { useWriteGuard } from "../useWriteGuard";

/**
 * Runs one export or import at a time; leaving the screen cancels it. `transfer` is null, or
 * { direction: "export" | "import" } with `progress` and `isCancelling` while it runs, and then
 * `result` or `error`.
 */
export function useArchiveTransfer() {
  const services = useServices();
  const database = useDatabase();
  const guardWrite = useWriteGuard();
  const { runWithoutLocking } = useAppLock();
  const { requestConfirmation } = useDialogs();
  const controllerRef = useRef(null);
  const [transfer, setTransfer] = useState(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  /** `runTask({ signal, onProgress })` resolves to the result, or to null if there is none. */
  async function runTransfer(direction, runTask) {
    if (controllerRef.current) {
      return;
    }
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const onProgress = (progress) => setTransfer({ direction, progress });
    try {
      const result = await services.runWhileAwake(() => runTask({ signal, onProgress }));
      setTransfer(result && { direction, result });
    } catch (error) {
      setTransfer(signal.aborted ? null : { direction, error });
    }
    controllerRef.current = null;
  }

  function confirmRestore(stampCount) {
    const isSingle = stampCount === 1;
    return requestConfirmation({
      icon: ArchiveRestoreIcon,
      title: `Bring back ${formatCount(stampCount, "stamp")}?`,
      message: `You deleted ${isSingle ? "it" : "them"} after this archive was made. The rest is imported either way.`,
      confirmLabel: "Bring back",
      cancelLabel: "Leave deleted"
    });
  }

  function runExport(options) {
    options.onProgress(null);
    return exportDiary(services, database, options);
  }

  async function runImport(options) {
    const uri = await runWithoutLocking(services.archivePicker.pickArchive);
    if (uri === null) {
      return null;
    }
    options.onProgress(null);
    const file = await services.archivePicker.openArchive(uri);
    return importDiary(services, database, file, { ...options, confirmRestore }).finally(
      file.close
    );
  }

  /** Cancels a running transfer, or dismisses a finished one. */
  function closeTransfer() {
    controllerRef.current?.abort();
    setTransfer(controllerRef.current && { ...transfer, isCancelling: true });
  }

  return {
    transfer,
    startExport: () => runTransfer("export", runExport),
    startImport: () => guardWrite(() => runTransfer("import", runImport)),
    closeTransfer
  };
}
