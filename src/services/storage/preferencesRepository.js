const RECORD_KEY = 'preferences';

export function createPreferencesRepository({ recordStore }) {
  return {
    readPreferences: () => recordStore.readRecord(RECORD_KEY),
    writePreferences: preferences =>
      recordStore.writeRecord(RECORD_KEY, preferences),
  };
}
