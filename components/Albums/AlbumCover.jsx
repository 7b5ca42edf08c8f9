import FolderIcon from "lucide-react-native/icons/folder";
import { StyleSheet, View } from "react-native";
import { listLatestAlbumStamps } from "../../db/stampQueries";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useTheme } from "../../hooks/useTheme";
import StampFace from "../Stamp/StampFace";
import StampOutline from "../Stamp/StampOutline";

// Fractions of the cover's side, from the top stamp of the stack to the bottom one.
const STAMP_POSITIONS = [
  { x: 0, y: 0.04, scale: 0.6, rotate: "-2deg" },
  { x: 0.14, y: -0.07, scale: 0.52, rotate: "11deg" },
  { x: -0.14, y: -0.08, scale: 0.52, rotate: "-12deg" }
];
const CORNER_RADIUS_RATIO = 0.18;

/** A square of `size` with the album's latest stamps fanned out on it. */
export default function AlbumCover({ albumId, size }) {
  const { colors } = useTheme();
  const stamps = useLiveQuery(listLatestAlbumStamps, albumId, STAMP_POSITIONS.length);
  const coverStyle = { width: size, height: size, borderRadius: size * CORNER_RADIUS_RATIO };

  function renderStamp(stamp, index) {
    const { x, y, scale, rotate } = STAMP_POSITIONS[index];
    const transform = [{ translateX: x * size }, { translateY: y * size }, { rotate }];
    return (
      <StampFace
        key={stamp.id}
        stamp={stamp}
        size={scale * size}
        hasPostmark={false}
        style={[styles.stamp, { transform }]}
      />
    );
  }

  return (
    <View aria-hidden style={[styles.cover, coverStyle, { backgroundColor: colors.sheet }]}>
      {stamps?.map(renderStamp).reverse()}
      {stamps?.length === 0 && (
        <StampOutline size={size * 0.56}>
          <FolderIcon size={size * 0.2} strokeWidth={1.6} color={colors.primary} />
        </StampOutline>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: "center", justifyContent: "center" },
  stamp: { position: "absolute" }
});
