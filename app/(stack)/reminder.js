import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import Screen from "../../components/common/Screen";
import BarHeader from "../../components/Header/BarHeader";
import DateTimeSheet from "../../components/Modal/DateTimeSheet";
import ReminderPreview from "../../components/Reminder/ReminderPreview";
import SettingsRow from "../../components/Settings/SettingsRow";
import SettingsSection from "../../components/Settings/SettingsSection";
import { useReminder } from "../../contexts/ReminderContext";
import { useNotificationPermission } from "../../hooks/reminder/useNotificationPermission";
import { useReminderTimeLabel } from "../../hooks/reminder/useReminderTimeLabel";
import { usePermissionExplanation } from "../../hooks/usePermissionExplanation";
import { useToday } from "../../hooks/useToday";
import { getReminderLocalTime } from "../../utils/reminders";

export default function ReminderScreen() {
  const { reminder, updateReminder } = useReminder();
  const { isGranted, requestPermission } = useNotificationPermission();
  const explainDeniedPermission = usePermissionExplanation();
  const timeLabel = useReminderTimeLabel(reminder);
  const today = useToday();
  const [isPickingTime, setIsPickingTime] = useState(false);

  async function toggleReminder(isEnabled) {
    if (isEnabled && !(await requestPermission())) {
      await explainDeniedPermission("notifications");
    } else {
      await updateReminder({ isEnabled });
    }
  }

  function applyTime(date) {
    setIsPickingTime(false);
    if (date) {
      updateReminder({ hour: date.getHours(), minute: date.getMinutes() });
    }
  }

  return (
    <Screen header={<BarHeader title="Daily reminder" />}>
      <ScrollView contentContainerStyle={styles.content}>
        <ReminderPreview timeLabel={timeLabel} />
        <SettingsSection>
          <SettingsRow
            label="Remind me"
            description="Once a day, and only if the day has no stamp yet."
            isOn={reminder.isEnabled}
            onToggle={toggleReminder}
          />
          <SettingsRow label="Time" value={timeLabel} onPress={() => setIsPickingTime(true)} />
          {reminder.isEnabled && isGranted === false && (
            <SettingsRow
              label="Allow notifications"
              description="They’re off for Stamplet, so the reminder can’t reach you."
              onPress={() => toggleReminder(true)}
            />
          )}
        </SettingsSection>
      </ScrollView>
      {isPickingTime && (
        <DateTimeSheet
          title="Remind me at"
          mode="time"
          value={parseISO(getReminderLocalTime(reminder, today))}
          onClosed={applyTime}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 24 }
});
