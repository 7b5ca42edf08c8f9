import LogOutIcon from "lucide-react-native/icons/log-out";
import { useDialogs } from "../../contexts/DialogContext";
import { useSession } from "../../contexts/SessionContext";
import { useSyncStatus } from "../../contexts/SyncContext";
import { describeSignOut } from "../../utils/syncLabels";
import SettingsRow from "../Settings/SettingsRow";

export default function SignOutRow() {
  const { signOut } = useSession();
  const { requestConfirmation } = useDialogs();
  const pendingCount = useSyncStatus((status) => status.pendingCount);

  async function confirmSignOut() {
    const isConfirmed = await requestConfirmation({
      icon: LogOutIcon,
      title: "Sign out of Stamplet?",
      message: describeSignOut(pendingCount),
      confirmLabel: "Yes, sign out"
    });
    if (isConfirmed) {
      await signOut();
    }
  }

  return <SettingsRow label="Sign out" hasChevron={false} onPress={confirmSignOut} />;
}
