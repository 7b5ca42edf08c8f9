import { ScrollView, StyleSheet } from "react-native";
import ActionButton from "../../components/common/ActionButton";
import Screen from "../../components/common/Screen";
import BarHeader from "../../components/Header/BarHeader";
import SettingsRow from "../../components/Settings/SettingsRow";
import SettingsSection from "../../components/Settings/SettingsSection";
import SyncSummaryCard from "../../components/Sync/SyncSummaryCard";
import { GUTTERS } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import { useSession } from "../../contexts/SessionContext";
import { useSyncActions, useSyncStatus } from "../../contexts/SyncContext";
import { formatNumber } from "../../utils/numbers";
import { formatLastSyncTime } from "../../utils/syncLabels";

const formatRemainingCount = (count) => (count === 0 ? "None" : formatNumber(count));

export default function SyncScreen() {
  const { clock } = useServices();
  const { signOut } = useSession();
  const { syncNow } = useSyncActions();
  const status = useSyncStatus();
  const { phase, pendingCount, uploadCount, downloadCount, lastSyncedAt } = status;
  return (
    <Screen header={<BarHeader title="Sync" />}>
      <ScrollView contentContainerStyle={styles.content}>
        <SyncSummaryCard status={status} />
        <SettingsSection>
          <SettingsRow label="Changes to send" value={formatRemainingCount(pendingCount)} />
          <SettingsRow label="Photos to upload" value={formatRemainingCount(uploadCount)} />
          <SettingsRow label="Photos to download" value={formatRemainingCount(downloadCount)} />
          <SettingsRow label="Last synced" value={formatLastSyncTime(lastSyncedAt, clock.now())} />
        </SettingsSection>
        {phase === "signInNeeded" ? (
          <ActionButton label="Sign in again" onPress={signOut} style={styles.button} />
        ) : (
          <ActionButton
            variant={phase === "failed" ? "primary" : "secondary"}
            label={phase === "failed" ? "Retry" : "Sync now"}
            isBusy={phase === "syncing"}
            onPress={syncNow}
            style={styles.button}
          />
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 8, paddingBottom: 24 },
  button: { marginTop: 28, marginHorizontal: GUTTERS.text }
});
