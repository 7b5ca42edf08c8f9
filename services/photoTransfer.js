import { randomUUID } from "expo-crypto";
import { Directory, File, Paths, UploadType } from "expo-file-system";
import { photoStorage } from "./photoStorage";

// The native download reports an HTTP error only in its message; Android adds the colon.
const HTTP_STATUS_PATTERN = /response has status:? (\d{3})/;
// Downloads stop before the disk is full, so that a new stamp can still be saved.
const MIN_FREE_BYTES = 100_000_000;

function checkFreeSpace() {
  const freeBytes = Paths.availableDiskSpace;
  if (freeBytes < MIN_FREE_BYTES) {
    const message = `free disk space must be at least ${MIN_FREE_BYTES} bytes, got ${freeBytes}`;
    throw Object.assign(new Error(message), { code: "storage_full" });
  }
}

function resetCacheDirectory(name) {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) {
    directory.delete();
  }
  return directory;
}

/**
 * Moves photos between files and the network without passing them through JavaScript. Each method
 * resolves for any HTTP status, and rejects when no response arrives or `signal` aborts.
 */
export function createPhotoTransfer() {
  let downloadDirectory = null;

  return {
    /** Posts the stored file at `path` and `fields` as a multipart form. Returns { status, text }. */
    async uploadFile({ url, headers, path, fields, signal }) {
      const { status, body } = await new File(photoStorage.resolveUri(path)).upload(url, {
        uploadType: UploadType.MULTIPART,
        fieldName: "file",
        mimeType: "image/jpeg",
        parameters: fields,
        // An iOS background session waits for a connection instead of reporting its absence.
        sessionType: "foreground",
        headers,
        signal
      });
      return { status, text: body };
    },

    /** Returns { status, uri }. `uri` is a temporary file, which the caller moves or deletes. */
    async downloadFile({ url, headers, signal }) {
      checkFreeSpace();
      // The first download discards the files of a process that was killed during a transfer.
      downloadDirectory ??= resetCacheDirectory("downloads");
      // The system may clear the cache at any time.
      downloadDirectory.create({ intermediates: true, idempotent: true });
      const { uri } = new File(downloadDirectory, `${randomUUID()}.jpg`);
      try {
        await File.downloadFileAsync(url, new File(uri), { headers, signal });
        return { status: 200, uri };
      } catch (error) {
        // Android leaves a partial file.
        await photoStorage.deleteTemporaryFile(uri);
        const statusMatch = HTTP_STATUS_PATTERN.exec(error.message);
        if (statusMatch) {
          return { status: Number(statusMatch[1]) };
        }
        throw error;
      }
    }
  };
}
