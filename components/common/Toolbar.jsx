import { StyleSheet, View } from "react-native";
import { MIN_TARGET_SIZE, RADII, SHADOWS } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import AppText from "./AppText";
import Touchable from "./Touchable";

/** A floating row of `actions`: { label, icon, onPress, disabled, isDestructive }. */
export default function Toolbar({ actions, style }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.toolbar, { backgroundColor: colors.surface }, style]}>
      {actions.map(({ label, icon: Icon, onPress, disabled, isDestructive }) => {
        const color = isDestructive ? "danger" : "text";
        return (
          <Touchable
            key={label}
            aria-label={label}
            disabled={disabled}
            onPress={() => onPress()}
            style={styles.action}
          >
            <Icon size={22} color={colors[color]} />
            <AppText
              variant="label"
              color={color}
              numberOfLines={label.split(" ").length}
              adjustsFontSizeToFit
              style={styles.label}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: "row",
    paddingHorizontal: 8,
    borderRadius: RADII.card,
    boxShadow: SHADOWS.card
  },
  action: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TARGET_SIZE,
    minHeight: 66,
    alignItems: "center",
    gap: 5,
    paddingTop: 13,
    paddingBottom: 10
  },
  label: { textAlign: "center" }
});
