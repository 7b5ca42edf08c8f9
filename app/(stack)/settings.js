import Constants from "expo-constants";
import { router } from "expo-router";
import { ScrollView, StyleSheet } from "react-native";
import AccountCard from "../../components/Account/AccountCard";
import DeleteAccountRow from "../../components/Account/DeleteAccountRow";
import SignOutRow from "../../components/Account/SignOutRow";
import Screen from "../../components/common/Screen";
import BarHeader from "../../components/Header/BarHeader";
import AppLockRow from "../../components/Settings/AppLockRow";
import ReminderRow from "../../components/Settings/ReminderRow";
import SettingsRow from "../../components/Settings/SettingsRow";
import SettingsSection from "../../components/Settings/SettingsSection";
import { useSession } from "../../contexts/SessionContext";
import { useSyncStatus } from "../../contexts/SyncContext";
import { countRecentlyDeletedStamps } from "../../db/stampQueries";
import { useLocationPostmark } from "../../hooks/editor/useLocationPostmark";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { formatNumber } from "../../utils/numbers";
import { PHASE_LABELS } from "../../utils/syncLabels";

function LinkRow({ href, ...rowProps }) {
  return <SettingsRow onPress={() => router.navigate(href)} {...rowProps} />;
}

export default function SettingsScreen() {
  const { user } = useSession();
  const setLocationPostmark = useLocationPostmark();
  const syncPhase = useSyncStatus((status) => status.phase);
  const deletedCount = useLiveQuery(countRecentlyDeletedStamps);
  return (
    <Screen header={<BarHeader title="Settings" />}>
      <ScrollView contentContainerStyle={styles.content}>
        <AccountCard />
        <SettingsSection title="Diary">
          <SettingsRow
            label="City on postmarks"
            isOn={user.locationPostmark}
            onToggle={setLocationPostmark}
          />
          <ReminderRow />
          <LinkRow label="Redraw my mark" href="/redraw-signature" />
          <LinkRow
            label="Recently deleted"
            value={deletedCount > 0 ? formatNumber(deletedCount) : null}
            href="/recently-deleted"
          />
        </SettingsSection>
        <SettingsSection title="Your stamps">
          <LinkRow label="Sync" value={PHASE_LABELS[syncPhase]} href="/sync" />
          <AppLockRow />
          <LinkRow label="Export and import" href="/export" />
        </SettingsSection>
        <SettingsSection title="Account">
          <LinkRow label="Membership" href="/membership" />
          <SignOutRow />
          <DeleteAccountRow />
        </SettingsSection>
        <SettingsSection title="About">
          <LinkRow label="Privacy" href="/privacy" />
          <LinkRow label="Terms" href="/terms" />
          <LinkRow label="Credits" href="/credits" />
          <SettingsRow label="Version" value={Constants.expoConfig.version} />
        </SettingsSection>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 8, paddingBottom: 32 }
});
