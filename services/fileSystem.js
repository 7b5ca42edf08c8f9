import { Directory, Paths } from "expo-file-system";

/** `entry` is a File or a Directory, whose own `delete()` throws if it does not exist. */
export function deleteIfPresent(entry) {
  if (entry.exists) {
    entry.delete();
  }
}

/** `sharing.deleteFilesBefore` empties this directory, also of files that a crash left behind. */
export function getTransferDirectory() {
  const directory = new Directory(Paths.cache, "transfers");
  directory.create({ idempotent: true });
  return directory;
}
