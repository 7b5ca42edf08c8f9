import { router } from "expo-router";
import { useReminder } from "../../contexts/ReminderContext";
import { useReminderTimeLabel } from "../../hooks/reminder/useReminderTimeLabel";
import SettingsRow from "./SettingsRow";

export default function ReminderRow() {
  const { reminder } = useReminder();
  const timeLabel = useReminderTimeLabel(reminder);
  return (
    <SettingsRow
      label="Daily reminder"
      value={reminder.isEnabled ? timeLabel : "Off"}
      onPress={() => router.navigate("/reminder")}
    />
  );
}
