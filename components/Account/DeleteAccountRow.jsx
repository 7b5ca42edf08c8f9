import CloudOffIcon from "lucide-react-native/icons/cloud-off";
import Trash2Icon from "lucide-react-native/icons/trash-2";
import { useDatabase } from "../../contexts/DatabaseContext";
import { useDialogs } from "../../contexts/DialogContext";
import { useSession } from "../../contexts/SessionContext";
import { useSyncActions } from "../../contexts/SyncContext";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import SettingsRow from "../Settings/SettingsRow";

const CONFIRMATION_DIALOG = {
  icon: Trash2Icon,
  title: "Delete your account?",
  message:
    "Every stamp, photo, wall and scrapbook is erased from your account and this phone. This can’t be undone, so export your diary first if you’d like a copy.",
  confirmLabel: "Delete everything",
  isDestructive: true
};
const FAILURE_DIALOG = {
  icon: CloudOffIcon,
  title: "We couldn’t delete your account",
  message: "Nothing on this phone was erased. Check your connection and try again.",
  confirmLabel: "OK",
  cancelLabel: null
};

export default function DeleteAccountRow() {
  const database = useDatabase();
  const { deleteAccount, getState } = useSession();
  const { startSync, stopSync } = useSyncActions();
  const { requestConfirmation } = useDialogs();

  const deletion = useAsyncAction(async () => {
    // A download that finished after the erasure would leave its photo on the device.
    await stopSync();
    try {
      await deleteAccount(database);
    } catch {
      // A refused token has already ended the session, and Welcome explains that.
      if (getState().user !== null) {
        startSync();
        requestConfirmation(FAILURE_DIALOG);
      }
    }
  });

  async function confirmDeletion() {
    if (await requestConfirmation(CONFIRMATION_DIALOG)) {
      await deletion.runAction();
    }
  }

  return (
    <SettingsRow
      label={deletion.isRunning ? "Deleting your account…" : "Delete account"}
      isDestructive
      isBusy={deletion.isRunning}
      onPress={confirmDeletion}
    />
  );
}
