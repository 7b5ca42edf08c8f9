import CloudAlertIcon from "lucide-react-native/icons/cloud-alert";
import CloudCheckIcon from "lucide-react-native/icons/cloud-check";
import CloudOffIcon from "lucide-react-native/icons/cloud-off";
import KeyRoundIcon from "lucide-react-native/icons/key-round";
import RefreshCwIcon from "lucide-react-native/icons/refresh-cw";
import { StyleSheet } from "react-native";
import { describeSyncStatus, PHASE_LABELS } from "../../utils/syncLabels";
import AppText from "../common/AppText";
import IllustratedCard from "../common/IllustratedCard";
import SyncProgressBar from "./SyncProgressBar";

const PHASE_ICONS = {
  upToDate: CloudCheckIcon,
  syncing: RefreshCwIcon,
  offline: CloudOffIcon,
  failed: CloudAlertIcon,
  signInNeeded: KeyRoundIcon
};

export default function SyncSummaryCard({ status }) {
  const { phase, pendingCount, thumbnailCount, downloadCount, isMetered } = status;
  // Full photos do not download on a metered network.
  const remainingCount = pendingCount + thumbnailCount + (isMetered ? 0 : downloadCount);
  return (
    <IllustratedCard icon={PHASE_ICONS[phase]} title={PHASE_LABELS[phase]}>
      <AppText accessibilityLiveRegion="polite" color="textMuted" style={styles.message}>
        {describeSyncStatus(status)}
      </AppText>
      {phase === "syncing" && remainingCount > 0 && (
        <SyncProgressBar remainingCount={remainingCount} />
      )}
    </IllustratedCard>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: 4, textAlign: "center" }
});
