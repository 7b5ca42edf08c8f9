import { Directory, File, Paths } from "expo-file-system";
import { deleteIfPresent, getTransferDirectory } from "./fileSystem";

// The subdirectories of the cache that expo-image-picker and expo-image-manipulator write to, on
// both platforms.
const TEMPORARY_PHOTO_DIRECTORIES = ["ImagePicker", "ImageManipulator"];

function getFile(path) {
  return new File(Paths.document, path);
}

function prepareFile(path) {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** Stores photo files. Each `path` is relative to the document directory. */
export const photoStorage = {
  /** Returns the URI that an image component or a native module can open. */
  resolveUri: (path) => getFile(path).uri,
  hasFile: async (path) => getFile(path).exists,
  getFileSize: async (path) => getFile(path).size,
  readBytes: (path) => getFile(path).bytes(),
  /** Writes through a temporary file, so that a crash leaves no truncated file at `path`. */
  async writeBytes(path, bytes) {
    const temporaryFile = new File(getTransferDirectory(), path.replaceAll("/", "_"));
    temporaryFile.write(bytes);
    await temporaryFile.move(prepareFile(path), { overwrite: true });
  },
  /** Moves the temporary file at `sourceUri` to `path`. */
  importFile: async (sourceUri, path) =>
    new File(sourceUri).move(prepareFile(path), { overwrite: true }),
  deleteFile: async (path) => deleteIfPresent(getFile(path)),
  deleteDirectory: async (path) => deleteIfPresent(new Directory(Paths.document, path)),
  /** Deletes a file that a picker or another native module left in the cache directory. */
  deleteTemporaryFile: async (uri) => deleteIfPresent(new File(uri)),
  /** Deletes the picked and rendered photos last written before `instant`, in epoch milliseconds. */
  async deleteTemporaryPhotosBefore(instant) {
    TEMPORARY_PHOTO_DIRECTORIES.map((name) => new Directory(Paths.cache, name))
      .filter((directory) => directory.exists)
      .flatMap((directory) => directory.list())
      .filter((file) => file.lastModified < instant)
      .forEach((file) => file.delete());
  }
};
