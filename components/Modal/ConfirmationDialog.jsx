import { ScrollView, StyleSheet, View } from "react-native";
import { useModalResult } from "../../hooks/useModalResult";
import { useTheme } from "../../hooks/useTheme";
import ActionButton from "../common/ActionButton";
import AppText from "../common/AppText";
import StampOutline from "../Stamp/StampOutline";
import ModalFrame from "./ModalFrame";

/** Calls `onClosed(isConfirmed)`. With `cancelLabel` null it is a notice with a single button. */
export default function ConfirmationDialog({
  icon: Icon,
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive = false,
  onClosed
}) {
  const { colors } = useTheme();
  const { closeModal, modalProps } = useModalResult(onClosed, false);
  return (
    <ModalFrame label={title} {...modalProps}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        {Icon && (
          <StampOutline size={68} style={styles.illustration}>
            <Icon size={28} color={isDestructive ? colors.danger : colors.primary} />
          </StampOutline>
        )}
        <AppText role="heading" variant="heading" style={styles.text}>
          {title}
        </AppText>
        <AppText color="textMuted" style={styles.text}>
          {message}
        </AppText>
        <View style={styles.buttons}>
          <ActionButton
            label={confirmLabel}
            variant={isDestructive ? "danger" : "primary"}
            onPress={() => closeModal(true)}
          />
          {cancelLabel && (
            <ActionButton
              label={cancelLabel}
              variant="secondary"
              onPress={() => closeModal(false)}
            />
          )}
        </View>
      </ScrollView>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: 8, padding: 24, paddingTop: 28 },
  illustration: { alignSelf: "center", marginBottom: 10, transform: [{ rotate: "-4deg" }] },
  text: { textAlign: "center" },
  buttons: { gap: 10, marginTop: 14 }
});
