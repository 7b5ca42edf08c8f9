import { getDocumentAsync } from "expo-document-picker";
import { File, FileMode } from "expo-file-system";
import { Platform } from "react-native";
import { deleteIfPresent, getTransferDirectory } from "./fileSystem";

// Android's document providers label a ZIP file with any of these.
const ZIP_MIME_TYPES = [
  "application/zip",
  "application/x-zip-compressed",
  "application/octet-stream"
];

// iOS hands over a temporary copy. Android hands over the user's own document, which can be a
// stream without random access.
async function transferToCache(uri) {
  const source = new File(uri);
  const file = new File(getTransferDirectory(), "import.zip");
  try {
    await (Platform.OS === "ios"
      ? source.move(file, { overwrite: true })
      : source.copy(file, { overwrite: true }));
  } catch (error) {
    deleteIfPresent(file);
    throw error;
  }
  return file;
}

export const archivePicker = {
  /** Resolves to the URI of the chosen file, or to null if the user cancels. */
  async pickArchive() {
    // The picker's own copy runs on the main thread, which a large archive would block.
    const result = await getDocumentAsync({ type: ZIP_MIME_TYPES, copyToCacheDirectory: false });
    return result.canceled ? null : result.assets[0].uri;
  },

  /** Resolves to { size, readBytes(offset, length), close() }. Closing deletes the app's copy. */
  async openArchive(uri) {
    const file = await transferToCache(uri);
    const handle = file.open(FileMode.ReadOnly);
    return {
      size: file.size,
      async readBytes(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close() {
        handle.close();
        // The system can clear the cache while the handle is open.
        deleteIfPresent(file);
      }
    };
  }
};
