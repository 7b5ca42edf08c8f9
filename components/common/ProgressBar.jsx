import { StyleSheet, View } from "react-native";
import { useTheme } from "../../hooks/useTheme";

export default function ProgressBar({ label, completedCount, totalCount }) {
  const { colors } = useTheme();
  const percentage = totalCount > 0 ? Math.round((100 * completedCount) / totalCount) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, { backgroundColor: colors.border }]}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: colors.primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: "stretch", height: 6, borderRadius: 3, overflow: "hidden" },
  fill: { height: "100%", borderRadius: 3 }
});
