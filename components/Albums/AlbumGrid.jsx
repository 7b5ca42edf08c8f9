import { FlashList } from "@shopify/flash-list";
import { StyleSheet } from "react-native";
import { GUTTERS, MAX_CONTENT_WIDTH } from "../../constants/theme";
import { useNamedRecordActions } from "../../hooks/browse/useNamedRecordActions";
import { useContentWidth } from "../../hooks/useContentWidth";
import AlbumCard from "./AlbumCard";

const COLUMN_GAP = 14;
const LIST_PADDING = GUTTERS.card - COLUMN_GAP / 2;

export default function AlbumGrid({ albums }) {
  const { showMenu } = useNamedRecordActions("album");
  const contentWidth = useContentWidth();
  const columnCount = contentWidth === MAX_CONTENT_WIDTH ? 3 : 2;
  const cardWidth = Math.floor((contentWidth - 2 * LIST_PADDING) / columnCount) - COLUMN_GAP;
  return (
    <FlashList
      data={albums}
      numColumns={columnCount}
      keyExtractor={(album) => album.id}
      renderItem={({ item: album }) => (
        <AlbumCard
          album={album}
          width={cardWidth}
          onShowMenu={() => showMenu(album.id, album.name)}
        />
      )}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 10, paddingHorizontal: LIST_PADDING }
});
