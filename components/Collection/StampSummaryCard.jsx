import { StyleSheet, View } from "react-native";
import { RADII, SHADOWS } from "../../constants/theme";
import { useContentWidth } from "../../hooks/useContentWidth";
import { useTheme } from "../../hooks/useTheme";
import AppText from "../common/AppText";
import StampFace from "../Stamp/StampFace";

const MAX_STAMP_SIZE = 84;
const STAMP_WIDTH_RATIO = 0.215;

/** A list card: the stamp on the left, then its caption, `detail` and `children`. */
export default function StampSummaryCard({ stamp, detail, faceRef, children }) {
  const { colors } = useTheme();
  const size = Math.min(MAX_STAMP_SIZE, Math.round(useContentWidth() * STAMP_WIDTH_RATIO));
  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      <View style={[styles.mount, { backgroundColor: colors.sheet }]}>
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
  card: {
    flexDirection: "row",
    marginBottom: 14,
    borderRadius: RADII.card,
    boxShadow: SHADOWS.card
  },
  mount: {
    justifyContent: "center",
    padding: 16,
    borderTopLeftRadius: RADII.card,
    borderBottomLeftRadius: RADII.card
  },
  text: { flex: 1, justifyContent: "center", gap: 4, paddingHorizontal: 16, paddingVertical: 12 },
  caption: { fontSize: 17, lineHeight: 22 }
});
