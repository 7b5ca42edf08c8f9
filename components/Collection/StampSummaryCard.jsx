import { StyleSheet, View } from "react-native";
import { RADII, SHADOWS } from "../../constants/theme";
import { useContentWidth } from "../../hooks/useContentWidth";
import { useIsLargeText } from "../../hooks/useFontScale";
import { useTheme } from "../../hooks/useTheme";
import AppText from "../common/AppText";
import StampFace from "../Stamp/StampFace";

const MAX_STAMP_SIZE = 84;
const STAMP_WIDTH_RATIO = 0.215;

/** A list card: the stamp (on top with large text), then its caption, `detail` and `children`. */
export default function StampSummaryCard({ stamp, detail, faceRef, children }) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const size = Math.min(MAX_STAMP_SIZE, Math.round(useContentWidth() * STAMP_WIDTH_RATIO));
  return (
    <View style={[styles.card, !isLargeText && styles.row, { backgroundColor: colors.surface }]}>
      <View
        style={[
          styles.mount,
          isLargeText ? styles.topMount : styles.leftMount,
          { backgroundColor: colors.sheet }
        ]}
      >
        <View ref={faceRef} collapsable={false}>
          <StampFace stamp={stamp} size={size} />
        </View>
      </View>
      <View style={styles.text}>
        <AppText
          variant="heading"
          color={stamp.caption ? "text" : "textMuted"}
          style={styles.caption}
        >
          {stamp.caption || "No caption"}
        </AppText>
        <AppText variant="label" color="textMuted">
          {detail}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: 14, borderRadius: RADII.card, boxShadow: SHADOWS.card },
  row: { flexDirection: "row" },
  mount: {
    alignItems: "center",
    justifyContent: "center",
    padding: 16,
    borderTopLeftRadius: RADII.card
  },
  leftMount: { borderBottomLeftRadius: RADII.card },
  topMount: { borderTopRightRadius: RADII.card },
  text: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: "center",
    gap: 4,
    paddingHorizontal: 16,
    paddingVertical: 12
  },
  caption: { fontSize: 17, lineHeight: 22 }
});
