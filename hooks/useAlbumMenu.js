import PencilIcon from "lucide-react-native/icons/pencil";
import Trash2Icon from "lucide-react-native/icons/trash-2";
import { MAX_NAME_LENGTH } from "../constants/limits";
import { useDatabase } from "../contexts/DatabaseContext";
import { useDialogs } from "../contexts/DialogContext";
import { deleteAlbum, renameAlbum } from "../db/albums";
import { useActionMenu } from "./useActionMenu";
import { useWriteGuard } from "./useWriteGuard";

/** Returns `showAlbumMenu(album, onDeleted)`, which offers Rename and Delete. */
export function useAlbumMenu() {
  const database = useDatabase();
  const { requestConfirmation, requestText } = useDialogs();
  const showActionMenu = useActionMenu();
  const guardWrite = useWriteGuard();

  async function requestRename(album) {
    const name = await requestText({
      title: "Rename album",
      label: "Album name",
      initialValue: album.name,
      maxLength: MAX_NAME_LENGTH
    });
    if (name !== null) {
      await renameAlbum(database, album.id, name);
    }
  }

  async function requestDeletion(album, onDeleted) {
    const isConfirmed = await requestConfirmation({
      icon: Trash2Icon,
      title: `Delete “${album.name}”?`,
      message: "Its stamps stay in your Collection.",
      confirmLabel: "Delete album",
      isDestructive: true
    });
    if (isConfirmed) {
      await deleteAlbum(database, album.id);
      onDeleted?.();
    }
  }

  return function showAlbumMenu(album, onDeleted) {
    showActionMenu({
      title: album.name,
      actions: [
        {
          label: "Rename album",
          icon: PencilIcon,
          onPress: () => guardWrite(() => requestRename(album))
        },
        {
          label: "Delete album",
          icon: Trash2Icon,
          isDestructive: true,
          onPress: () => guardWrite(() => requestDeletion(album, onDeleted))
        }
      ]
    });
  };
}
