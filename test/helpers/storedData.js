export const NO_STORED_DATA = { databaseNames: [], filePaths: [], keys: [], token: null };

/** Returns everything that the phone of `services` stores. */
export async function listStoredData({ keyValueStorage, photoStorage, sqlite, tokenStorage }) {
  return {
    databaseNames: sqlite.listDatabaseNames(),
    filePaths: [...photoStorage.files.keys()],
    keys: await keyValueStorage.getAllKeys(),
    token: await tokenStorage.getToken()
  };
}
