import Trash2Icon from "lucide-react-native/icons/trash-2";
import { useDatabase } from "../../contexts/DatabaseContext";
import { useDialogs } from "../../contexts/DialogContext";
import { useToast } from "../../contexts/ToastContext";
import { purgeStamps, restoreStamps } from "../../db/stamps";
import { formatDayDate } from "../../utils/dates";
import { formatCount } from "../../utils/text";
import { useWriteGuard } from "../useWriteGuard";
import { useWriteRunner } from "../useWriteRunner";

export function useRecentlyDeletedActions() {
  const database = useDatabase();
  const { requestConfirmation } = useDialogs();
  const showToast = useToast();
  const guardWrite = useWriteGuard();
  const runWrite = useWriteRunner();

  // Restoring needs no entitlement, because the retention period also runs without one.
  function restoreStamp(stamp) {
    return runWrite(async () => {
      await restoreStamps(database, [stamp.id]);
      showToast(`Restored to ${formatDayDate(stamp.dayDate)}`);
    });
  }

  function requestPurge(stamps) {
    const isSingle = stamps.length === 1;
    return guardWrite(async () => {
      const isConfirmed = await requestConfirmation({
        icon: Trash2Icon,
        title: `Delete ${isSingle ? "this stamp" : formatCount(stamps.length, "stamp")} for good?`,
        message: `${isSingle ? "It" : "They"} will be erased from all your devices. This can’t be undone.`,
        confirmLabel: "Delete for good",
        isDestructive: true
      });
      if (isConfirmed) {
        await purgeStamps(
          database,
          stamps.map((stamp) => stamp.id)
        );
      }
    });
  }

  return { restoreStamp, requestPurge };
}
