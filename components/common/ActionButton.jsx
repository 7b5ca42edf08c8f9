import { ActivityIndicator, StyleSheet } from "react-native";
import { RADII } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import AppText from "./AppText";
import Touchable from "./Touchable";

const VARIANT_COLORS = {
  primary: { background: "primary", foreground: "onPrimary" },
  secondary: { background: "chip", foreground: "text" },
  surface: { background: "surface", foreground: "text" },
  danger: { background: "danger", foreground: "onDanger" },
  plain: { foreground: "primary" }
};

export default function ActionButton({
  label,
  icon: Icon,
  variant = "primary",
  isBusy = false,
  disabled,
  onPress,
  style
}) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={() => !isBusy && onPress()}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isBusy && Icon && <Icon size={20} color={colors[foreground]} />}
      <AppText variant="bodyStrong" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADII.button
  },
  label: { flexShrink: 1, textAlign: "center" }
});
