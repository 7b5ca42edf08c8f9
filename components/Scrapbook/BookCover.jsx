import { LinearGradient } from "expo-linear-gradient";
import BookOpenIcon from "lucide-react-native/icons/book-open";
import { StyleSheet, Text, View } from "react-native";
import {
  COVER_COLORS,
  FONTS,
  MAX_COMPACT_FONT_SCALE,
  PAPER_COLORS,
  SHADOWS
} from "../../constants/theme";
import { PAGE_CANVAS } from "../../utils/canvas/canvasGeometry";
import { getTextLength } from "../../utils/text";
import PhotoPlaceholder from "../Stamp/PhotoPlaceholder";
import StampFace from "../Stamp/StampFace";
import StampFrame from "../Stamp/StampFrame";

const { shadow, stamp: highlight } = PAPER_COLORS;
// The rounded spine, its hinge groove, and the light on the groove's far edge.
const SPINE_COLORS = [
  `${shadow}55`,
  `${highlight}26`,
  `${shadow}14`,
  `${shadow}66`,
  `${highlight}30`,
  `${highlight}00`
];
const SPINE_STOPS = [0, 0.25, 0.58, 0.72, 0.8, 1];
const PAGE_BLOCK_WIDTH = 5;
const MAX_SHORT_TITLE_LENGTH = 26;

/** A clothbound book. Its color comes from `id`, so that it is the same on every device. */
export default function BookCover({ id, title, stamp, width }) {
  const hash = Number.parseInt(id.slice(-4), 16);
  const cloth = COVER_COLORS[hash % COVER_COLORS.length];
  const stampSize = width * 0.52;
  const stampStyle = { transform: [{ rotate: hash % 4 < 2 ? "-4deg" : "3deg" }] };
  const fontSize = width * (getTextLength(title) > MAX_SHORT_TITLE_LENGTH ? 0.074 : 0.098);

  return (
    <View aria-hidden style={{ width, height: width / PAGE_CANVAS.aspectRatio }}>
      <View style={[styles.board, styles.backBoard, { backgroundColor: cloth }]} />
      <View style={styles.pageBlock} />
      <View style={[styles.board, styles.frontBoard, { backgroundColor: cloth }]}>
        <LinearGradient
          colors={SPINE_COLORS}
          locations={SPINE_STOPS}
          start={[0, 0]}
          end={[1, 0]}
          style={styles.spine}
        />
        <View style={styles.panel}>
          {stamp ? (
            <StampFace stamp={stamp} size={stampSize} style={stampStyle} />
          ) : (
            <StampFrame size={stampSize} style={stampStyle}>
              <PhotoPlaceholder>
                <BookOpenIcon size={stampSize * 0.36} strokeWidth={1.6} color={cloth} />
              </PhotoPlaceholder>
            </StampFrame>
          )}
          {/* Beyond this multiplier, GalleryGrid enlarges the whole cover. */}
          <Text
            numberOfLines={4}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={[styles.title, { fontSize }]}
          >
            {title}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  board: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: 0,
    borderTopLeftRadius: 5,
    borderBottomLeftRadius: 5,
    borderTopRightRadius: 14,
    borderBottomRightRadius: 14
  },
  backBoard: { top: 3, right: 0, boxShadow: SHADOWS.floating },
  pageBlock: {
    position: "absolute",
    top: 5,
    bottom: 3,
    left: 20,
    right: 2,
    borderRadius: 11,
    backgroundColor: PAPER_COLORS.page
  },
  frontBoard: {
    right: PAGE_BLOCK_WIDTH + 2,
    flexDirection: "row",
    overflow: "hidden",
    boxShadow: SHADOWS.card
  },
  spine: { width: "11%" },
  panel: {
    flex: 1,
    alignItems: "center",
    justifyContent: "space-evenly",
    marginVertical: 9,
    marginLeft: 4,
    marginRight: 9,
    paddingHorizontal: 6,
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: 7,
    borderColor: `${PAPER_COLORS.page}66`
  },
  title: {
    flexShrink: 1,
    maxWidth: "100%",
    fontFamily: FONTS.serif,
    color: PAPER_COLORS.stampBack,
    textAlign: "center"
  }
});
