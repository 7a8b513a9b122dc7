const FORMAT_VERSION = 1;

/** JSON records in AsyncStorage, one key each, tagged with a format version. */
export function createRecordStore(AsyncStorage) {
  return {
    async readRecord(key) {
      const text = await AsyncStorage.getItem(key);
      if (text === null) {
        return null;
      }
      const { version, value } = JSON.parse(text);
      if (version !== FORMAT_VERSION) {
        throw new Error(
          `record ${key} has version ${version}, expected ${FORMAT_VERSION}`,
        );
      }
      return value;
    },

    writeRecord(key, value) {
      const text = JSON.stringify({ version: FORMAT_VERSION, value });
      return AsyncStorage.setItem(key, text);
    },

    deleteRecord: key => AsyncStorage.removeItem(key),

    async listKeys(prefix) {
      const keys = await AsyncStorage.getAllKeys();
      return keys.filter(key => key.startsWith(prefix));
    },
  };
}
