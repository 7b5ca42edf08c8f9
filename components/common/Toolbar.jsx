import { StyleSheet } from "react-native";
import { RADII, SHADOWS } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import BarButton from "./BarButton";
import ButtonRow from "./ButtonRow";

/** A floating row of `actions`: { label, icon, onPress, disabled, isDestructive }. */
export default function Toolbar({ actions, style }) {
  const { colors } = useTheme();
  return (
    <ButtonRow style={[styles.toolbar, { backgroundColor: colors.surface }, style]}>
      {actions.map(({ label, icon, onPress, disabled, isDestructive }) => (
        <BarButton
          key={label}
          label={label}
          icon={icon}
          color={isDestructive ? "danger" : "text"}
          disabled={disabled}
          onPress={() => onPress()}
        />
      ))}
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    paddingTop: 3,
    paddingBottom: 8,
    paddingHorizontal: 8,
    borderRadius: RADII.card,
    boxShadow: SHADOWS.card
  }
});
