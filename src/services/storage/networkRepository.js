const KEY = 'chargingNetworks';

/**
 * The last list of charging networks and the account's links to them. It tells
 * a plug-in whether Auto Charge is on without a request.
 */
export function createNetworkRepository({ recordStore }) {
  return {
    async readNetworks(accountId) {
      const record = await recordStore.readRecord(KEY);
      return record?.accountId === accountId ? record.networks : null;
    },

    writeNetworks: (accountId, networks) =>
      recordStore.writeRecord(KEY, { accountId, networks }),

    deleteNetworks: () => recordStore.deleteRecord(KEY),
  };
}
