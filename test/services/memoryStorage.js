export function createMemoryKeyValueStorage() {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key))
  };
}

export function createMemoryTokenStorage() {
  let storedToken = null;
  return {
    getToken: async () => storedToken,
    async setToken(token) {
      storedToken = token;
    },
    async removeToken() {
      storedToken = null;
    }
  };
}

/** `files` maps each stored path to its bytes, and `temporaryFiles` each cache URI. */
export function createMemoryPhotoStorage() {
  const files = new Map();
  const temporaryFiles = new Map();

  function getBytes(fileMap, key) {
    if (!fileMap.has(key)) {
      throw new Error(`file does not exist: ${key}`);
    }
    return fileMap.get(key);
  }

  return {
    files,
    temporaryFiles,
    resolveUri: (path) => `file:///documents/${path}`,
    hasFile: async (path) => files.has(path),
    getFileSize: async (path) => getBytes(files, path).length,
    readBytes: async (path) => getBytes(files, path),
    writeBytes: async (path, bytes) => void files.set(path, bytes),
    async importFile(sourceUri, path) {
      files.set(path, getBytes(temporaryFiles, sourceUri));
      temporaryFiles.delete(sourceUri);
    },
    deleteFile: async (path) => void files.delete(path),
    async deleteDirectory(directoryPath) {
      const paths = [...files.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
      paths.forEach((path) => files.delete(path));
    },
    deleteTemporaryFile: async (uri) => void temporaryFiles.delete(uri),
    // Memory files have no modification time.
    async deleteTemporaryPhotosBefore() {}
  };
}
