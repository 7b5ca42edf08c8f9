import CheckIcon from "lucide-react-native/icons/check";
import { StyleSheet, View } from "react-native";
import { PAPER_COLORS } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";

/** The check circle on the top left corner of a selectable stamp. */
export default function SelectionMark({ isSelected }) {
  const { colors } = useTheme();
  const colorStyle = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.onPrimary }
    : { backgroundColor: PAPER_COLORS.stamp, borderColor: PAPER_COLORS.inkMuted };
  return (
    <View style={[styles.mark, colorStyle]}>
      {isSelected && <CheckIcon size={15} strokeWidth={3} color={colors.onPrimary} />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: "absolute",
    top: 0,
    left: -2,
    width: 26,
    height: 26,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderRadius: 13
  }
});
