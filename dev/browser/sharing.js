// The browser has no share sheet, so a shared file is downloaded. Each URI is an object URL.
const fileNamesByUri = new Map();

function registerFile(uri, fileName) {
  fileNamesByUri.set(uri, fileName);
  return uri;
}

export const sharing = {
  async getFreeBytes() {
    const { quota, usage } = await navigator.storage.estimate();
    return quota - usage;
  },
  createFile(fileName) {
    const parts = [];
    return {
      writeBytes: (bytes) => parts.push(new Blob([bytes])),
      finish: () => registerFile(URL.createObjectURL(new Blob(parts)), fileName),
      discard: () => parts.splice(0)
    };
  },
  // The `createPdf` stand-in produces HTML, which the browser's Print command turns into the PDF.
  importFile: async (uri, fileName) => registerFile(uri, fileName.replace(/\.pdf$/, ".html")),
  async shareFile(uri) {
    const link = document.createElement("a");
    link.href = uri;
    link.download = fileNamesByUri.get(uri);
    link.click();
  },
  // As on Android, the receiver may still be reading the file.
  releaseFile: async () => {},
  async deleteFilesBefore() {
    fileNamesByUri.forEach((fileName, uri) => URL.revokeObjectURL(uri));
    fileNamesByUri.clear();
  }
};
