import { StyleSheet, View } from "react-native";
import { PAPER_COLORS } from "../../constants/theme";
import { useIsLargeText } from "../../hooks/useFontScale";
import { calculateCaptionFontSize, CAPTION_LINE_HEIGHT } from "../../utils/captionFit";
import { formatDayDate } from "../../utils/dates";
import { PHOTO_INSET_RATIO } from "../../utils/stampGeometry";
import { formatAlbumLabel, formatStampNumber } from "../../utils/stampLabels";
import AppText from "../common/AppText";
import Postmark from "../Stamp/Postmark";
import StampPaper from "../Stamp/StampPaper";

// Fractions of the stamp's side.
const PADDING_RATIO = 0.05;
const POSTMARK_RATIO = 0.29;
const CAPTION_HEIGHT_RATIO = 0.36;
const MAX_CAPTION_FONT_RATIO = 0.078;
const DETAIL_FONT_RATIO = 0.041;

const MIN_DETAIL_FONT_SIZE = 12;

export default function StampBack({ stamp, size }) {
  const isLargeText = useIsLargeText();
  // The paper cannot grow: its text shrinks where it overflows, and StampDetails shows large text.
  const textProps = { allowFontScaling: !isLargeText, adjustsFontSizeToFit: true };
  const inset = size * PHOTO_INSET_RATIO;
  const padding = size * PADDING_RATIO;
  const caption = stamp.caption.replace(/\s+/g, " ");
  const captionHeight = size * CAPTION_HEIGHT_RATIO;
  const fontSize = calculateCaptionFontSize(caption, {
    width: size - 2 * (inset + padding),
    height: captionHeight,
    maxFontSize: size * MAX_CAPTION_FONT_RATIO
  });
  const lineHeight = fontSize * CAPTION_LINE_HEIGHT;
  const detailFontSize = Math.max(isLargeText ? 0 : MIN_DETAIL_FONT_SIZE, size * DETAIL_FONT_RATIO);
  const detailStyle = [styles.detail, { fontSize: detailFontSize }];

  return (
    <StampPaper size={size} color={PAPER_COLORS.stampBack}>
      <View style={[styles.frame, { inset, padding }]}>
        <AppText {...textProps} variant="eyebrow" numberOfLines={1} style={styles.number}>
          {formatStampNumber(stamp)}
        </AppText>
        <View style={styles.captionArea}>
          {caption === "" ? (
            [0, 1, 2].map((lineIndex) => (
              <View key={lineIndex} style={[styles.blankLine, { height: lineHeight }]} />
            ))
          ) : (
            <AppText
              {...textProps}
              variant="heading"
              numberOfLines={Math.floor(captionHeight / lineHeight)}
              style={[styles.caption, { fontSize }]}
            >
              {caption}
            </AppText>
          )}
        </View>
        <View style={styles.footer}>
          <View style={styles.details}>
            <AppText {...textProps} numberOfLines={1} style={detailStyle}>
              {formatDayDate(stamp.dayDate, "EEEE")}
            </AppText>
            <AppText {...textProps} numberOfLines={1} style={detailStyle}>
              {formatDayDate(stamp.dayDate)}
            </AppText>
            {stamp.albumName && (
              <AppText {...textProps} numberOfLines={2} style={detailStyle}>
                {formatAlbumLabel(stamp)}
              </AppText>
            )}
          </View>
          <Postmark
            dayDate={stamp.dayDate}
            city={stamp.postmarkCity}
            size={size * POSTMARK_RATIO}
          />
        </View>
      </View>
    </StampPaper>
  );
}

const styles = StyleSheet.create({
  frame: { position: "absolute", borderWidth: 1, borderColor: PAPER_COLORS.rule },
  number: { color: PAPER_COLORS.postmark, textTransform: "none" },
  captionArea: { flex: 1, marginTop: 6 },
  caption: { flexShrink: 1, color: PAPER_COLORS.ink },
  blankLine: { borderBottomWidth: 1, borderBottomColor: PAPER_COLORS.rule },
  footer: { flexDirection: "row", alignItems: "flex-end", gap: 6 },
  details: { flex: 1, gap: 3 },
  detail: { color: PAPER_COLORS.inkMuted }
});
