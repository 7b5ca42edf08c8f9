import { reloadAppAsync } from "expo";
import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import ActionButton from "../../components/common/ActionButton";
import SettingsRow from "../../components/Settings/SettingsRow";
import SettingsSection from "../../components/Settings/SettingsSection";
import { GUTTERS } from "../../constants/theme";
import { DEFAULT_STAMP_COUNT } from "../seed/seedRecords";
import ChoiceGroup from "./ChoiceGroup";

const SLOW_BILLING_DELAY_MS = 3000;
const STATUS_CHOICES = [
  ["none", "None"],
  ["trial", "Trial"],
  ["active", "Active"],
  ["expired", "Expired"]
];
const SEED_CHOICES = [
  [0, "Nothing"],
  [DEFAULT_STAMP_COUNT, "One year"],
  [3650, "3,650 stamps"],
  [36_500, "36,500 stamps"]
];

export default function DevSettingsForm({ environment }) {
  const [settings, setSettings] = useState(() => ({
    ...environment.getSettings(),
    billing: environment.fakeBilling.getSettings()
  }));
  const { billing, pendingSeedStampCount, usesServerBilling } = settings;
  const changeSettings = (changes) => setSettings({ ...settings, ...changes });
  const changeBilling = (changes) => changeSettings({ billing: { ...billing, ...changes } });

  async function applySettings() {
    await environment.updateSettings(settings);
    await reloadAppAsync("dev settings changed");
  }

  return (
    <ScrollView>
      <SettingsSection title="Billing">
        <SettingsRow
          label="Production Billing"
          description="Reads the membership from the server."
          isOn={usesServerBilling}
          onToggle={(isOn) => changeSettings({ usesServerBilling: isOn })}
        />
        <SettingsRow
          label="Fake Billing fails"
          disabled={usesServerBilling}
          isOn={billing.isFailing}
          onToggle={(isFailing) => changeBilling({ isFailing })}
        />
        <SettingsRow
          label="Fake Billing is slow"
          disabled={usesServerBilling}
          isOn={billing.delayMs > 0}
          onToggle={(isOn) => changeBilling({ delayMs: isOn ? SLOW_BILLING_DELAY_MS : 0 })}
        />
      </SettingsSection>
      {!usesServerBilling && (
        <ChoiceGroup
          title="Fake entitlement"
          choices={STATUS_CHOICES}
          selectedValue={billing.status}
          onChange={(status) => changeBilling({ status })}
        />
      )}
      <ChoiceGroup
        title="Seed the signed-in diary"
        choices={SEED_CHOICES}
        selectedValue={pendingSeedStampCount}
        onChange={(stampCount) => changeSettings({ pendingSeedStampCount: stampCount })}
      />
      <ActionButton label="Apply and restart" onPress={applySettings} style={styles.applyButton} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  applyButton: { margin: GUTTERS.text }
});
