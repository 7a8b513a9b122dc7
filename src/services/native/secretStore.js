// The service name carries the format version.
const SERVICE_PREFIX = 'com.voltspan.app.v1.';

/** JSON values in the keychain, readable while the phone is locked. */
export function createSecretStore(Keychain) {
  return {
    /** Resolves null when `name` is absent; rejects when it is inaccessible. */
    async readSecret(name) {
      const credentials = await Keychain.getGenericPassword({
        service: SERVICE_PREFIX + name,
      });
      return credentials ? JSON.parse(credentials.password) : null;
    },

    async writeSecret(name, value) {
      await Keychain.setGenericPassword(name, JSON.stringify(value), {
        service: SERVICE_PREFIX + name,
        accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
    },

    async deleteSecret(name) {
      await Keychain.resetGenericPassword({ service: SERVICE_PREFIX + name });
    },
  };
}
