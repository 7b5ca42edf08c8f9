import { ScrollView, StyleSheet } from "react-native";
import { PAPER_COLORS, RADII } from "../../constants/theme";
import { formatDayDate } from "../../utils/dates";
import { formatAlbumLabel, formatStampNumber } from "../../utils/stampLabels";
import AppText from "../common/AppText";

/** The text of a stamp's back at the full font scale, for which the paper has no room. */
export default function StampDetails({ stamp }) {
  const details = [
    formatDayDate(stamp.dayDate, "EEEE d MMMM yyyy"),
    stamp.postmarkCity,
    formatAlbumLabel(stamp),
    formatStampNumber(stamp)
  ];
  return (
    <ScrollView persistentScrollbar style={styles.panel} contentContainerStyle={styles.content}>
      {stamp.caption !== "" && (
        <AppText variant="heading" style={styles.caption}>
          {stamp.caption}
        </AppText>
      )}
      <AppText variant="detail" style={styles.details}>
        {details.filter(Boolean).join("\n")}
      </AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, borderRadius: RADII.input, backgroundColor: PAPER_COLORS.stampBack },
  content: { gap: 6, padding: 16 },
  caption: { fontSize: 17, lineHeight: 22, color: PAPER_COLORS.ink },
  details: { color: PAPER_COLORS.inkMuted }
});
