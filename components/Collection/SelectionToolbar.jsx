import FolderInputIcon from "lucide-react-native/icons/folder-input";
import Trash2Icon from "lucide-react-native/icons/trash-2";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { GUTTERS } from "../../constants/theme";
import { useDatabase } from "../../contexts/DatabaseContext";
import { useToast } from "../../contexts/ToastContext";
import { getAlbum } from "../../db/albums";
import { updateStamps } from "../../db/stamps";
import { useNamedRecordActions } from "../../hooks/browse/useNamedRecordActions";
import { useStampDeletion } from "../../hooks/browse/useStampDeletion";
import { useWriteGuard } from "../../hooks/useWriteGuard";
import { formatCount } from "../../utils/text";
import AlbumPickerSheet from "../Albums/AlbumPickerSheet";
import Toolbar from "../common/Toolbar";

/** Moves or deletes the selected stamps, then calls `onFinished`. */
export default function SelectionToolbar({ stampIds, onFinished }) {
  const database = useDatabase();
  const showToast = useToast();
  const guardWrite = useWriteGuard();
  const { requestCreation: requestNewAlbum } = useNamedRecordActions("album");
  const requestStampDeletion = useStampDeletion();
  const [isPickingAlbum, setIsPickingAlbum] = useState(false);

  async function moveStamps(albumId) {
    await updateStamps(database, stampIds, { albumId });
    const album = albumId && (await getAlbum(database, albumId));
    const countText = formatCount(stampIds.length, "stamp");
    showToast(album ? `Moved ${countText} to ${album.name}` : `${countText} now in no album`);
    onFinished();
  }

  async function applyAlbumChoice(choice) {
    setIsPickingAlbum(false);
    const albumId = choice?.isNewAlbum ? await requestNewAlbum() : choice?.albumId;
    if (albumId !== undefined) {
      await guardWrite(() => moveStamps(albumId));
    }
  }

  async function deleteSelectedStamps() {
    if (await requestStampDeletion(stampIds)) {
      onFinished();
    }
  }

  const disabled = stampIds.length === 0;
  const actions = [
    {
      label: "Move to album",
      icon: FolderInputIcon,
      disabled,
      onPress: () => guardWrite(() => setIsPickingAlbum(true))
    },
    {
      label: "Delete",
      icon: Trash2Icon,
      disabled,
      isDestructive: true,
      onPress: deleteSelectedStamps
    }
  ];
  return (
    <>
      <Toolbar actions={actions} style={styles.toolbar} />
      {isPickingAlbum && <AlbumPickerSheet onClosed={applyAlbumChoice} />}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { marginHorizontal: GUTTERS.card, marginTop: 10, marginBottom: 6 }
});
