import FolderMinusIcon from "lucide-react-native/icons/folder-minus";
import PlusIcon from "lucide-react-native/icons/plus";
import { FlatList, StyleSheet, View } from "react-native";
import { GUTTERS } from "../../constants/theme";
import { listAlbums } from "../../db/albums";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useModalResult } from "../../hooks/useModalResult";
import { formatCount } from "../../utils/text";
import ActionButton from "../common/ActionButton";
import AppText from "../common/AppText";
import Touchable from "../common/Touchable";
import BottomSheet from "../Modal/BottomSheet";
import AlbumCover from "./AlbumCover";

const COVER_SIZE = 56;

/** Calls `onClosed` with { albumId } (null for no album), { isNewAlbum: true }, or null on cancel. */
export default function AlbumPickerSheet({ onClosed }) {
  const albums = useLiveQuery(listAlbums);
  const { closeModal, modalProps } = useModalResult(onClosed);

  function renderAlbum({ item: album }) {
    const countText = formatCount(album.stampCount, "stamp");
    return (
      <Touchable
        aria-label={`${album.name}, ${countText}`}
        onPress={() => closeModal({ albumId: album.id })}
        style={styles.row}
      >
        <AlbumCover albumId={album.id} size={COVER_SIZE} />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{album.name}</AppText>
          <AppText variant="label" color="textMuted">
            {countText}
          </AppText>
        </View>
      </Touchable>
    );
  }

  return (
    <BottomSheet title="Move to album" {...modalProps}>
      <FlatList data={albums} renderItem={renderAlbum} style={styles.list} />
      <View style={styles.buttons}>
        <ActionButton
          label="No album"
          icon={FolderMinusIcon}
          variant="secondary"
          onPress={() => closeModal({ albumId: null })}
          style={styles.button}
        />
        <ActionButton
          label="New album"
          icon={PlusIcon}
          onPress={() => closeModal({ isNewAlbum: true })}
          style={styles.button}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 14,
    paddingHorizontal: 24,
    paddingVertical: 6
  },
  text: { flex: 1, gap: 2 },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: 10, padding: GUTTERS.card },
  button: { flexGrow: 1 }
});
