import { randomUUID } from "node:crypto";

/** Returns a file in the form that `archivePicker.openArchive` resolves to. */
export function openBytes(bytes) {
  return {
    size: bytes.length,
    readBytes: async (offset, length) => bytes.subarray(offset, offset + length),
    close() {}
  };
}

/** `sentFiles` lists { fileName, mimeType, bytes } for each opening of the share sheet. */
function createTestSharing(temporaryFiles) {
  const sentFiles = [];
  const directoryUri = "file:///cache/shared/";
  return {
    sentFiles,
    getFreeBytes: jest.fn(async () => 64e9),
    createFile(fileName) {
      const uri = directoryUri + fileName;
      const chunks = [];
      temporaryFiles.set(uri, Buffer.alloc(0));
      return {
        writeBytes: (bytes) => chunks.push(Buffer.from(bytes)),
        finish() {
          temporaryFiles.set(uri, Buffer.concat(chunks));
          return uri;
        },
        discard: () => temporaryFiles.delete(uri)
      };
    },
    async importFile(sourceUri, fileName) {
      temporaryFiles.set(directoryUri + fileName, temporaryFiles.get(sourceUri));
      temporaryFiles.delete(sourceUri);
      return directoryUri + fileName;
    },
    shareFile: jest.fn(async (uri, mimeType) => {
      const fileName = uri.slice(directoryUri.length);
      sentFiles.push({ fileName, mimeType, bytes: temporaryFiles.get(uri) });
    }),
    releaseFile: async (uri) => void temporaryFiles.delete(uri),
    deleteFilesBefore: jest.fn(async () => {})
  };
}

/** The services behind sharing, printing, export and import. A PDF's content is its HTML. */
export function createTestFileServices({ temporaryFiles }) {
  function storeTemporaryFile(content) {
    const uri = `file:///cache/${randomUUID()}`;
    temporaryFiles.set(uri, Buffer.from(content));
    return uri;
  }
  const pickArchive = jest.fn(async () => null);

  return {
    archivePicker: {
      pickArchive,
      /** Makes the user pick a file with the content `bytes` the next time the picker opens. */
      queueFile: (bytes) => pickArchive.mockResolvedValueOnce(storeTemporaryFile(bytes)),
      openArchive: async (uri) => ({
        ...openBytes(temporaryFiles.get(uri)),
        close: () => temporaryFiles.delete(uri)
      })
    },
    readFontBase64: async (fontName) => btoa(fontName),
    renderer: {
      captureView: jest.fn(async (view, format) => storeTemporaryFile(format)),
      createPdf: jest.fn(async (html) => storeTemporaryFile(html))
    },
    runWhileAwake: (task) => task(),
    sharing: createTestSharing(temporaryFiles)
  };
}
