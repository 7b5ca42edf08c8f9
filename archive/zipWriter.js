import { Zip, ZipDeflate, ZipPassThrough } from "fflate";

/** Writes a ZIP file through `writeBytes(bytes)`, holding at most one chunk in memory. */
export function createZipWriter(writeBytes, modifiedAt) {
  const pendingChunks = [];
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    pendingChunks.push(chunk);
  });

  // Writing outside fflate's callback keeps its error handling from catching a failed write.
  function flushChunks() {
    pendingChunks.splice(0).forEach((chunk) => writeBytes(chunk));
  }

  function startEntry(entry) {
    entry.mtime = modifiedAt;
    zip.add(entry);
    return (bytes, isFinal) => {
      entry.push(bytes, isFinal);
      flushChunks();
    };
  }

  return {
    /** Adds already compressed content as it is. */
    addStoredEntry: (path, bytes) => startEntry(new ZipPassThrough(path))(bytes, true),

    /**
     * Adds the text that `writeContent(writeText)` produces, compressed. `writeText` returns the
     * entry's uncompressed size so far.
     */
    async addTextEntry(path, writeContent) {
      const pushBytes = startEntry(new ZipDeflate(path, { level: 1 }));
      const textEncoder = new TextEncoder();
      let size = 0;
      await writeContent((text) => {
        const bytes = textEncoder.encode(text);
        pushBytes(bytes, false);
        size += bytes.length;
        return size;
      });
      pushBytes(new Uint8Array(0), true);
    },

    finish() {
      zip.end();
      flushChunks();
    }
  };
}
