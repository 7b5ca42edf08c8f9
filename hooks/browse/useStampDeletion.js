import Trash2Icon from "lucide-react-native/icons/trash-2";
import { useDatabase } from "../../contexts/DatabaseContext";
import { useDialogs } from "../../contexts/DialogContext";
import { useToast } from "../../contexts/ToastContext";
import { listStampPlacements } from "../../db/placements";
import { deleteStamps } from "../../db/stamps";
import { buildDeletionMessage } from "../../utils/deletionMessage";
import { formatCount } from "../../utils/text";
import { useWriteGuard } from "../useWriteGuard";

/** Returns `requestStampDeletion(stampIds)`, which asks first and resolves to true if it deleted. */
export function useStampDeletion() {
  const database = useDatabase();
  const { requestConfirmation } = useDialogs();
  const showToast = useToast();
  const guardWrite = useWriteGuard();

  return function requestStampDeletion(stampIds) {
    const isSingle = stampIds.length === 1;
    const countText = formatCount(stampIds.length, "stamp");
    return guardWrite(async () => {
      const placements = await listStampPlacements(database, stampIds);
      const isConfirmed = await requestConfirmation({
        icon: Trash2Icon,
        title: isSingle ? "Delete this stamp?" : `Delete ${countText}?`,
        message: buildDeletionMessage(stampIds.length, placements),
        confirmLabel: isSingle ? "Delete stamp" : "Delete stamps",
        isDestructive: true
      });
      if (isConfirmed) {
        await deleteStamps(database, stampIds);
        showToast(`Moved ${countText} to Recently deleted`);
      }
      return isConfirmed;
    });
  };
}
