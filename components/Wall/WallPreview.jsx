import PinIcon from "lucide-react-native/icons/pin";
import { StyleSheet } from "react-native";
import { PAPER_COLORS } from "../../constants/theme";
import WallSurface from "../Canvas/WallSurface";
import StampFace from "../Stamp/StampFace";

// Sizes and offsets are fractions of the preview's width.
const HEIGHT_RATIO = 0.44;
const STAMP_RATIO = 0.27;
const STAMP_SPACING_RATIO = 0.215;
const STAMP_POSES = [
  { y: -0.025, rotate: "-9deg" },
  { y: 0.035, rotate: "5deg" },
  { y: -0.035, rotate: "-3deg" },
  { y: 0.02, rotate: "10deg" }
];

/** A strip of a wall with its frontmost stamps in a row. `items` is undefined while they load. */
export default function WallPreview({ items, width }) {
  const visibleItems = items?.slice(-STAMP_POSES.length) ?? [];

  function renderItem({ id, stamp }, index) {
    const { y, rotate } = STAMP_POSES[index];
    const x = (index - (visibleItems.length - 1) / 2) * STAMP_SPACING_RATIO;
    const transform = [{ translateX: x * width }, { translateY: y * width }, { rotate }];
    return (
      <StampFace
        key={id}
        stamp={stamp}
        size={Math.round(STAMP_RATIO * width)}
        hasPostmark={false}
        style={[styles.content, { transform }]}
      />
    );
  }

  return (
    <WallSurface width={width} height={Math.round(HEIGHT_RATIO * width)} style={styles.surface}>
      {visibleItems.map(renderItem)}
      {items?.length === 0 && (
        <PinIcon size={32} strokeWidth={1.5} color={PAPER_COLORS.inkMuted} style={styles.content} />
      )}
    </WallSurface>
  );
}

const styles = StyleSheet.create({
  surface: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 0
  },
  content: { position: "absolute" }
});
