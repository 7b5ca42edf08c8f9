import { StyleSheet, Text, View } from "react-native";
import { MAX_PHOTO_SIDE_PX } from "../../constants/limits";
import { FONTS, PAPER_COLORS } from "../../constants/theme";
import { PHOTO_INSET_RATIO } from "../../utils/stampGeometry";
import StampFace from "../Stamp/StampFace";

// The margin, as a fraction of the stamp's side, holds the postmark's overhang and the shadow.
const MARGIN_RATIO = 0.07;
const WIDTH_TO_SIDE_RATIO = 1 + 2 * MARGIN_RATIO;

/** At this width the photo has its full resolution. */
export const STAMP_PICTURE_WIDTH_PX = Math.ceil(
  (WIDTH_TO_SIDE_RATIO * MAX_PHOTO_SIDE_PX) / (1 - 2 * PHOTO_INSET_RATIO)
);

/** A stamp on a transparent background. Its caption is on paper, to be legible on any backdrop. */
export default function StampPicture({ stamp, width, onPhotoLoadEnd }) {
  const side = width / WIDTH_TO_SIDE_RATIO;
  const labelStyle = {
    marginTop: side * 0.08,
    paddingHorizontal: side * 0.055,
    paddingVertical: side * 0.028,
    borderWidth: side * 0.002,
    borderRadius: side * 0.015
  };
  return (
    <View style={{ padding: side * MARGIN_RATIO }}>
      <StampFace stamp={stamp} size={side} onLoadEnd={() => onPhotoLoadEnd(stamp.id)} />
      {stamp.caption !== "" && (
        <View style={[styles.label, labelStyle]}>
          <Text
            allowFontScaling={false}
            style={[styles.caption, { fontSize: side * 0.056, lineHeight: side * 0.076 }]}
          >
            {stamp.caption}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    alignSelf: "center",
    maxWidth: "100%",
    borderColor: PAPER_COLORS.rule,
    backgroundColor: PAPER_COLORS.stampBack
  },
  caption: { fontFamily: FONTS.serif, color: PAPER_COLORS.ink, textAlign: "center" }
});
