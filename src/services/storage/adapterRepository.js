const RECORD_KEY = 'pairedAdapter';
const SECRET_NAME = 'adapterCredentials';

/** The paired adapter, and its `{publicKey, token}` in the keychain. */
export function createAdapterRepository({ recordStore, secretStore }) {
  return {
    readAdapter: () => recordStore.readRecord(RECORD_KEY),
    writeAdapter: adapter => recordStore.writeRecord(RECORD_KEY, adapter),
    deleteAdapter: () => recordStore.deleteRecord(RECORD_KEY),

    readCredentials: () => secretStore.readSecret(SECRET_NAME),
    writeCredentials: ({ publicKey, token }) =>
      secretStore.writeSecret(SECRET_NAME, { publicKey, token }),
    deleteCredentials: () => secretStore.deleteSecret(SECRET_NAME),
  };
}
