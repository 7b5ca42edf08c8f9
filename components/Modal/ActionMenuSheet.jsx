import { ScrollView, StyleSheet } from "react-native";
import { useModalResult } from "../../hooks/useModalResult";
import { useTheme } from "../../hooks/useTheme";
import AppText from "../common/AppText";
import Touchable from "../common/Touchable";
import BottomSheet from "./BottomSheet";

/** Calls `onClosed` with the chosen one of `actions`, or with null on cancel. */
export default function ActionMenuSheet({ title, actions, onClosed }) {
  const { colors } = useTheme();
  const { closeModal, modalProps } = useModalResult(onClosed);

  function renderAction(action) {
    const { label, icon: Icon, isDestructive } = action;
    return (
      <Touchable
        key={label}
        aria-label={label}
        onPress={() => closeModal(action)}
        style={styles.row}
      >
        <Icon size={22} color={isDestructive ? colors.danger : colors.textMuted} />
        <AppText color={isDestructive ? "danger" : "text"} style={styles.label}>
          {label}
        </AppText>
      </Touchable>
    );
  }

  return (
    <BottomSheet title={title} {...modalProps}>
      <ScrollView contentContainerStyle={styles.content}>{actions.map(renderAction)}</ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 12 },
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: 18,
    paddingHorizontal: 24,
    paddingVertical: 6
  },
  label: { flex: 1 }
});
