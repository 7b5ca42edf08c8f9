import ChevronRightIcon from "lucide-react-native/icons/chevron-right";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useIsLargeText } from "../../hooks/useFontScale";
import { useTheme } from "../../hooks/useTheme";
import AppText from "../common/AppText";
import Touchable from "../common/Touchable";
import SwitchIndicator from "./SwitchIndicator";

/**
 * A ruled row. With `onToggle(isOn)` it is a switch, with `onPress` a button, and with neither it
 * only displays `value`. A button that opens no screen sets `hasChevron` to false.
 */
export default function SettingsRow({
  label,
  description,
  value,
  isOn = false,
  isDestructive = false,
  isBusy = false,
  hasChevron = !isDestructive,
  disabled,
  onPress,
  onToggle
}) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const rowProps = {
    "aria-label": value ? `${label}, ${value}` : label,
    accessibilityHint: description,
    style: [styles.row, { borderColor: colors.border }]
  };
  const content = (
    <>
      <View style={styles.labels}>
        <AppText color={isDestructive ? "danger" : "text"}>{label}</AppText>
        {description && (
          <AppText variant="detail" color="textMuted">
            {description}
          </AppText>
        )}
        {value && isLargeText && <AppText color="textMuted">{value}</AppText>}
      </View>
      {value && !isLargeText && (
        <AppText color="textMuted" style={styles.value}>
          {value}
        </AppText>
      )}
      {isBusy && <ActivityIndicator aria-hidden color={colors.primary} />}
      {onToggle && <SwitchIndicator isOn={isOn} />}
      {onPress && hasChevron && <ChevronRightIcon size={18} color={colors.textMuted} />}
    </>
  );

  if (!onPress && !onToggle) {
    return (
      <View accessible role="group" {...rowProps}>
        {content}
      </View>
    );
  }
  const activateRow = onToggle ? () => onToggle(!isOn) : onPress;
  return (
    <Touchable
      role={onToggle ? "switch" : "button"}
      aria-checked={onToggle && isOn}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={() => !isBusy && activateRow()}
      {...rowProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 51,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingVertical: 10,
    borderBottomWidth: 1
  },
  labels: { flex: 1, marginRight: 6 },
  value: { maxWidth: "55%", textAlign: "right" }
});
