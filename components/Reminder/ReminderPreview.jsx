import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { GUTTERS, RADII, SHADOWS } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import { REMINDER_TEXT } from "../../utils/reminders";
import AppText from "../common/AppText";

/** Shows how the reminder looks on the lock screen. */
export default function ReminderPreview({ timeLabel }) {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={`The reminder reads: ${REMINDER_TEXT.title} ${REMINDER_TEXT.body}`}
      style={[styles.card, { backgroundColor: colors.sheet }]}
    >
      <AppText color="primary" variant="display" maxFontSizeMultiplier={1} style={styles.time}>
        {timeLabel}
      </AppText>
      <View style={[styles.notification, { backgroundColor: colors.surface }]}>
        <Image
          accessibilityLabel=""
          source={require("../../assets/icons/icon.png")}
          style={styles.icon}
        />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{REMINDER_TEXT.title}</AppText>
          <AppText variant="detail" color="textMuted">
            {REMINDER_TEXT.body}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 20,
    marginTop: 8,
    marginHorizontal: GUTTERS.card,
    padding: 18,
    paddingVertical: 30,
    borderRadius: RADII.card
  },
  time: { fontSize: 52, lineHeight: 62, textAlign: "center" },
  notification: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    padding: 14,
    borderRadius: RADII.input,
    boxShadow: SHADOWS.card
  },
  icon: { width: 42, height: 42, borderRadius: 10 },
  text: { flex: 1 }
});
