import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { GUTTERS } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import { useModalResult } from "../../hooks/useModalResult";
import { useTheme } from "../../hooks/useTheme";
import ActionButton from "../common/ActionButton";
import BottomSheet from "./BottomSheet";

/** The iOS calendar or time wheels in a sheet; see DateTimeSheet for the props. */
export default function InlineDateTimeSheet({ title, mode, value, onClosed, ...dateLimits }) {
  const { DateTimePicker } = useServices();
  const { colors, isDark } = useTheme();
  const [selectedDate, setSelectedDate] = useState(value);
  const { closeModal, modalProps } = useModalResult(onClosed);
  return (
    <BottomSheet title={title} {...modalProps}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <DateTimePicker
          {...dateLimits}
          mode={mode}
          display={mode === "date" ? "inline" : "spinner"}
          value={selectedDate}
          accentColor={colors.primary}
          themeVariant={isDark ? "dark" : "light"}
          onValueChange={(_event, date) => setSelectedDate(date)}
          style={styles.picker}
        />
        <ActionButton label="Done" onPress={() => closeModal(selectedDate)} style={styles.button} />
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: 14, paddingBottom: GUTTERS.card },
  picker: { alignSelf: "center" },
  button: { marginHorizontal: GUTTERS.card }
});
