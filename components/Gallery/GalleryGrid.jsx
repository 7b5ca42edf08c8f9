import { FlashList } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";
import { NO_SCROLL_ANCHORING } from "../../constants/lists";
import { GUTTERS } from "../../constants/theme";
import { useContentWidth } from "../../hooks/useContentWidth";
import { useFontScale } from "../../hooks/useFontScale";
import LoadingState from "../common/LoadingState";

const COLUMN_GAP = 16;
const LIST_PADDING = GUTTERS.card - COLUMN_GAP / 2;

/** Albums, walls or scrapbooks in columns. `records` is undefined while they load. */
export default function GalleryGrid({ records, minCardWidth, renderCard, emptyState }) {
  const listWidth = useContentWidth() - 2 * LIST_PADDING;
  const minColumnWidth = minCardWidth * useFontScale() + COLUMN_GAP;
  const columnCount = Math.max(1, Math.floor(listWidth / minColumnWidth));
  const cardWidth = listWidth / columnCount - COLUMN_GAP;

  if (!records) {
    return <LoadingState />;
  }
  if (records.length === 0) {
    return emptyState;
  }
  return (
    <FlashList
      // FlashList keeps its row heights when the number of columns changes.
      key={columnCount}
      data={records}
      numColumns={columnCount}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <View style={styles.cell}>{renderCard(item, cardWidth)}</View>}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: LIST_PADDING, paddingTop: 14 },
  cell: { flexGrow: 1, paddingHorizontal: COLUMN_GAP / 2, paddingBottom: COLUMN_GAP }
});
