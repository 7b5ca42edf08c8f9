import { StyleSheet } from "react-native";
import { MIN_TARGET_SIZE } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import Touchable from "./Touchable";

/** An icon-only button. `label` is what a screen reader announces. */
export default function IconAction({ icon: Icon, label, color = "text", disabled, onPress }) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <Icon size={23} color={colors[color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center"
  }
});
