import { MAX_NAME_LENGTH } from "../constants/limits";
import { useDatabase } from "../contexts/DatabaseContext";
import { useDialogs } from "../contexts/DialogContext";
import { createAlbum } from "../db/albums";
import { useWriteGuard } from "./useWriteGuard";

/** Returns `requestNewAlbum()`, which asks for a name and resolves to the album's id, if created. */
export function useAlbumCreation() {
  const database = useDatabase();
  const { requestText } = useDialogs();
  const guardWrite = useWriteGuard();

  return function requestNewAlbum() {
    return guardWrite(async () => {
      const name = await requestText({
        title: "New album",
        label: "Album name",
        placeholder: "Sunday walks",
        maxLength: MAX_NAME_LENGTH,
        submitLabel: "Create album"
      });
      return name === null ? undefined : createAlbum(database, name);
    });
  };
}
