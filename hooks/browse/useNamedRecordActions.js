import { router } from "expo-router";
import PencilIcon from "lucide-react-native/icons/pencil";
import Trash2Icon from "lucide-react-native/icons/trash-2";
import { MAX_NAME_LENGTH, MAX_TITLE_LENGTH } from "../../constants/limits";
import { useDatabase } from "../../contexts/DatabaseContext";
import { useDialogs } from "../../contexts/DialogContext";
import { createAlbum, deleteAlbum, renameAlbum } from "../../db/albums";
import { createScrapbook, deleteScrapbook, renameScrapbook } from "../../db/scrapbooks";
import { createWall, deleteWall, renameWall } from "../../db/walls";
import { useActionMenu } from "../useActionMenu";
import { useWriteGuard } from "../useWriteGuard";

const CONFIG_BY_TYPE = {
  album: {
    prompt: { label: "Album name", placeholder: "Sunday walks", maxLength: MAX_NAME_LENGTH },
    deletionMessage: "Its stamps stay in your Collection.",
    createRecord: createAlbum,
    renameRecord: renameAlbum,
    deleteRecord: deleteAlbum
  },
  wall: {
    prompt: { label: "Wall name", placeholder: "Spring, so far", maxLength: MAX_NAME_LENGTH },
    deletionMessage: "Its stamps stay in your Collection.",
    createRecord: createWall,
    renameRecord: renameWall,
    deleteRecord: deleteWall
  },
  scrapbook: {
    prompt: {
      label: "Scrapbook title",
      placeholder: "Lisbon weekend",
      maxLength: MAX_TITLE_LENGTH
    },
    deletionMessage: "Its pages and captions go with it. Its stamps stay in your Collection.",
    createRecord: createScrapbook,
    renameRecord: renameScrapbook,
    deleteRecord: deleteScrapbook
  }
};

/** The dialogs that create, rename and delete a record of `type`: album, wall or scrapbook. */
export function useNamedRecordActions(type) {
  const { prompt, deletionMessage, createRecord, renameRecord, deleteRecord } =
    CONFIG_BY_TYPE[type];
  const database = useDatabase();
  const { requestConfirmation, requestText } = useDialogs();
  const showActionMenu = useActionMenu();
  const guardWrite = useWriteGuard();

  const openRecord = (id) => router.navigate(`/${type}s/${id}`);

  /** Resolves to the new record's id, or to undefined if none was created. */
  function requestCreation() {
    return guardWrite(async () => {
      const title = `New ${type}`;
      const name = await requestText({ ...prompt, title, submitLabel: `Create ${type}` });
      return name === null ? undefined : createRecord(database, name);
    });
  }

  async function createAndOpenRecord() {
    const id = await requestCreation();
    if (id) {
      openRecord(id);
    }
  }

  /** `runEdit` lets an open wall or scrapbook record the renaming for undo. */
  function buildMenuActions(id, name, { runEdit = guardWrite, onDeleted } = {}) {
    async function requestRename() {
      const newName = await requestText({ ...prompt, title: `Rename ${type}`, initialValue: name });
      return newName && renameRecord(database, id, newName);
    }

    async function requestDeletion() {
      const isConfirmed = await requestConfirmation({
        icon: Trash2Icon,
        title: `Delete “${name}”?`,
        message: deletionMessage,
        confirmLabel: `Delete ${type}`,
        isDestructive: true
      });
      if (isConfirmed) {
        await deleteRecord(database, id);
        onDeleted?.();
      }
    }

    return [
      { label: `Rename ${type}`, icon: PencilIcon, onPress: () => runEdit(requestRename) },
      {
        label: `Delete ${type}`,
        icon: Trash2Icon,
        isDestructive: true,
        onPress: () => guardWrite(requestDeletion)
      }
    ];
  }

  return {
    openRecord,
    requestCreation,
    createAndOpenRecord,
    buildMenuActions,
    showMenu: (id, name, options) =>
      showActionMenu({ title: name, actions: buildMenuActions(id, name, options) })
  };
}
