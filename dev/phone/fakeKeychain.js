import { createStorageAccess } from './storageAccess';

export function createFakeKeychain(phone, appProcess) {
  const secrets = createStorageAccess(phone, appProcess, 'secrets');

  function assertUnlocked() {
    if (phone.state.isKeychainLocked) {
      throw Object.assign(new Error('User interaction is not allowed.'), {
        code: 'E_AUTH_INTERACTION_NOT_ALLOWED',
      });
    }
  }

  return {
    ACCESSIBLE: {
      AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
        'AccessibleAfterFirstUnlockThisDeviceOnly',
    },

    async getGenericPassword({ service }) {
      assertUnlocked();
      return (await secrets.readValue(service)) ?? false;
    },

    async setGenericPassword(username, password, { service, accessible }) {
      assertUnlocked();
      await secrets.writeValue(service, { username, password, accessible });
      return { service };
    },

    async resetGenericPassword({ service }) {
      await secrets.deleteValue(service);
      return true;
    },
  };
}
