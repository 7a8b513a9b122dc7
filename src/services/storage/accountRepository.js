const ACCOUNT_KEY = 'account';
const LINKED_ADAPTERS_KEY = 'linkedAdapters';
const SECRET_NAME = 'accountToken';

/**
 * The account's `{id, email}`, its linked adapters, and its token in the
 * keychain. The last two carry the account's id, so that an interrupted
 * sign-in or sign-out cannot attribute them to another account.
 */
export function createAccountRepository({ recordStore, secretStore }) {
  return {
    readAccount: () => recordStore.readRecord(ACCOUNT_KEY),

    /** The record is what signs in, so it is written last. */
    async writeSignIn({ account, token }) {
      await secretStore.writeSecret(SECRET_NAME, {
        accountId: account.id,
        token,
      });
      await recordStore.writeRecord(ACCOUNT_KEY, account);
    },

    async deleteAccount() {
      await recordStore.deleteRecord(LINKED_ADAPTERS_KEY);
      await recordStore.deleteRecord(ACCOUNT_KEY);
    },

    /** Resolves null when there is none; rejects when it is inaccessible. */
    async readToken(accountId) {
      const secret = await secretStore.readSecret(SECRET_NAME);
      return secret?.accountId === accountId ? secret.token : null;
    },

    deleteToken: () => secretStore.deleteSecret(SECRET_NAME),

    async readLinkedAdapters(accountId) {
      const record = await recordStore.readRecord(LINKED_ADAPTERS_KEY);
      return record?.accountId === accountId ? record.links : null;
    },

    writeLinkedAdapters: (accountId, links) =>
      recordStore.writeRecord(LINKED_ADAPTERS_KEY, { accountId, links }),
  };
}
