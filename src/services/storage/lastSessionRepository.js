const RECORD_KEY = 'lastSession';

/** The SessionRecord of the latest real session. */
export function createLastSessionRepository({ recordStore }) {
  return {
    readLastSession: () => recordStore.readRecord(RECORD_KEY),
    writeLastSession: record => recordStore.writeRecord(RECORD_KEY, record),
  };
}
