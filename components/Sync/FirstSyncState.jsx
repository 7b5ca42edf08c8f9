import CloudAlertIcon from "lucide-react-native/icons/cloud-alert";
import CloudDownloadIcon from "lucide-react-native/icons/cloud-download";
import CloudOffIcon from "lucide-react-native/icons/cloud-off";
import { ActivityIndicator } from "react-native";
import { useSyncActions, useSyncStatus } from "../../contexts/SyncContext";
import { useTheme } from "../../hooks/useTheme";
import ActionButton from "../common/ActionButton";
import EmptyState from "../common/EmptyState";

const INTERRUPTIONS_BY_PHASE = {
  offline: {
    icon: CloudOffIcon,
    title: "Your diary is on its way",
    message: "It will appear here as soon as this phone is back online."
  },
  failed: {
    icon: CloudAlertIcon,
    title: "We couldn’t fetch your diary yet",
    message: "Your stamps are safe in your account. We’ll keep trying."
  }
};

/** Replaces a list's empty state while `isFirstSync` is true: the diary may not be empty. */
export default function FirstSyncState() {
  const { colors } = useTheme();
  const { syncNow } = useSyncActions();
  const interruption = INTERRUPTIONS_BY_PHASE[useSyncStatus((status) => status.phase)];

  if (interruption) {
    return (
      <EmptyState {...interruption}>
        <ActionButton variant="secondary" label="Try again" onPress={syncNow} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={CloudDownloadIcon}
      title="Fetching your diary"
      message="Your stamps will appear here as they arrive."
    >
      <ActivityIndicator accessible accessibilityLabel="Syncing" color={colors.primary} />
    </EmptyState>
  );
}
