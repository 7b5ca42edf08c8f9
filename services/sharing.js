import { File, FileMode, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { deleteIfPresent, getTransferDirectory } from "./fileSystem";

/** Holds files for the share sheet in the cache directory, under the names that people see. */
export const sharing = {
  getFreeBytes: async () => Paths.availableDiskSpace,

  /** Returns a writer. `finish()` returns the file's URI, and `discard()` deletes the file. */
  createFile(fileName) {
    const file = new File(getTransferDirectory(), fileName);
    file.create({ overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return {
      writeBytes: (bytes) => handle.writeBytes(bytes),
      finish() {
        handle.close();
        return file.uri;
      },
      discard() {
        handle.close();
        deleteIfPresent(file);
      }
    };
  },

  /** Moves the temporary file at `sourceUri` to `fileName`, and resolves to its new URI. */
  async importFile(sourceUri, fileName) {
    const file = new File(getTransferDirectory(), fileName);
    await new File(sourceUri).move(file, { overwrite: true });
    return file.uri;
  },

  /** Resolves when the share sheet closes. Neither platform tells whether the file was sent. */
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),

  /**
   * Deletes a shared file on iOS. On Android the receiving app can still be reading it after the
   * share sheet has closed, so it stays until `deleteFilesBefore`.
   */
  async releaseFile(uri) {
    if (Platform.OS === "ios") {
      deleteIfPresent(new File(uri));
    }
  },

  /** Deletes the files last written before `instant`, in epoch milliseconds. */
  async deleteFilesBefore(instant) {
    getTransferDirectory()
      .list()
      .filter((file) => file.lastModified < instant)
      .forEach((file) => file.delete());
  }
};
