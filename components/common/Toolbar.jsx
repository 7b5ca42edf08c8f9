import { StyleSheet, View } from "react-native";
import { RADII, SHADOWS } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import BarButton from "./BarButton";

/** A floating row of `actions`: { label, icon, onPress, disabled, isDestructive }. */
export default function Toolbar({ actions, style }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.toolbar, { backgroundColor: colors.surface }, style]}>
      {actions.map(({ label, icon, onPress, disabled, isDestructive }) => (
        <BarButton
          key={label}
          label={label}
          icon={icon}
          color={isDestructive ? "danger" : "text"}
          disabled={disabled}
          onPress={() => onPress()}
          style={styles.action}
        />
      ))}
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
  action: { paddingTop: 13, paddingBottom: 10 }
});
