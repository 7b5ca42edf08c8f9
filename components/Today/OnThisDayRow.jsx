import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import { RADII } from "../../constants/theme";
import { useStampViewer } from "../../contexts/StampViewerContext";
import { useIsLargeText } from "../../hooks/useFontScale";
import { useTheme } from "../../hooks/useTheme";
import { formatDayDate } from "../../utils/dates";
import { formatTimeAgo } from "../../utils/onThisDay";
import { describeStamp } from "../../utils/stampLabels";
import AppText from "../common/AppText";
import Touchable from "../common/Touchable";
import StampFace from "../Stamp/StampFace";

const STAMP_SIZE = 96;

export default function OnThisDayRow({ stamp, today }) {
  const { colors } = useTheme();
  const { openStamps } = useStampViewer();
  const isLargeText = useIsLargeText();
  const faceRef = useRef(null);
  const timeAgo = formatTimeAgo(stamp.dayDate, today);
  return (
    <Touchable
      aria-label={`${timeAgo}: ${describeStamp(stamp)}`}
      onPress={() => openStamps([stamp.id], faceRef)}
      style={[styles.row, isLargeText && styles.stacked, { backgroundColor: colors.sheet }]}
    >
      <View ref={faceRef} collapsable={false}>
        <StampFace stamp={stamp} size={STAMP_SIZE} style={styles.stamp} />
      </View>
      <View style={styles.text}>
        <AppText variant="eyebrow" color="primary">
          {timeAgo}
        </AppText>
        {stamp.caption !== "" && (
          <AppText variant="heading" style={styles.caption}>
            {stamp.caption}
          </AppText>
        )}
        <AppText variant="label" color="textMuted">
          {[formatDayDate(stamp.dayDate), stamp.postmarkCity].filter(Boolean).join(" · ")}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 20,
    padding: 20,
    borderRadius: RADII.card
  },
  stacked: { flexDirection: "column", alignItems: "flex-start" },
  stamp: { transform: [{ rotate: "-3deg" }] },
  text: { flexShrink: 1, gap: 5 },
  caption: { fontSize: 18, lineHeight: 23 }
});
