import { StyleSheet, View } from "react-native";
import { listPageElements } from "../../db/pages";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useTheme } from "../../hooks/useTheme";
import PagePicture from "../Canvas/PagePicture";
import AppText from "../common/AppText";
import Touchable from "../common/Touchable";

export const THUMBNAIL_WIDTH = 42;
/** The width of a thumbnail with its selection ring and the gap to its neighbors. */
export const THUMBNAIL_CELL_WIDTH = THUMBNAIL_WIDTH + 12;

export default function PageThumbnail({
  pageId,
  index,
  pageCount,
  isCurrent,
  signatureStrokes,
  onPress,
  onLongPress,
  onMove
}) {
  const { colors } = useTheme();
  const elements = useLiveQuery(listPageElements, pageId);
  const actions = [
    index > 0 && { name: "moveEarlier", label: "Move earlier" },
    index < pageCount - 1 && { name: "moveLater", label: "Move later" }
  ].filter(Boolean);

  return (
    <Touchable
      aria-label={`Page ${index + 1} of ${pageCount}${isCurrent ? ", open" : ""}`}
      accessibilityActions={actions}
      onAccessibilityAction={({ nativeEvent }) =>
        onMove(nativeEvent.actionName === "moveEarlier" ? index - 1 : index + 1)
      }
      delayLongPress={300}
      onPress={onPress}
      onLongPress={onLongPress}
      style={styles.cell}
    >
      <View aria-hidden style={[styles.ring, isCurrent && { borderColor: colors.primary }]}>
        <PagePicture
          elements={elements ?? []}
          signatureStrokes={signatureStrokes}
          width={THUMBNAIL_WIDTH}
          style={styles.picture}
        />
      </View>
      <AppText variant="label" color={isCurrent ? "primary" : "textMuted"}>
        {index + 1}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { width: THUMBNAIL_CELL_WIDTH, alignItems: "center", gap: 2 },
  ring: { padding: 2, borderWidth: 2, borderRadius: 9, borderColor: "transparent" },
  picture: {
    borderTopLeftRadius: 5,
    borderBottomLeftRadius: 5,
    borderTopRightRadius: 5,
    borderBottomRightRadius: 5
  }
});
