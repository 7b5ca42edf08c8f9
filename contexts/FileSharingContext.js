import { createContext, useContext } from "react";

/** Provided by FileSharingHost. */
export const FileSharingContext = createContext(null);

/**
 * Returns `prepareAndShareFile(noun, createFile)`. It shows progress while
 * `createFile({ signal, capturePicture })` resolves to a temporary file { uri, fileName, mimeType },
 * or to null if there is nothing to share, and then opens the share sheet. It reports its own errors.
 */
export function useFileSharing() {
  return useContext(FileSharingContext);
}
