/** Returns JSON storage for the settings of `userId`, kept apart from other accounts' settings. */
export function createAccountStorage(keyValueStorage, userId) {
  const keyPrefix = `account.${userId}.`;
  return {
    /** Resolves to null if `key` has no value. */
    async getValue(key) {
      return JSON.parse(await keyValueStorage.getItem(keyPrefix + key));
    },
    setValue(key, value) {
      return keyValueStorage.setItem(keyPrefix + key, JSON.stringify(value));
    },
    async removeAllValues() {
      const keys = await keyValueStorage.getAllKeys();
      await keyValueStorage.multiRemove(keys.filter((key) => key.startsWith(keyPrefix)));
    }
  };
}
