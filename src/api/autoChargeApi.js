/** @typedef {import('./schema').components['schemas']} Schemas */

/** The routes of Auto Charge, bound to an account's bearer `token`. */
export function createAutoChargeApi({ client, baseUrl, token, WebSocket }) {
  return {
    /** @type {() => Promise<Schemas['Network'][]>} */
    listNetworks: () => client.get('/autocharge/links'),

    /** @type {(body: Schemas['NetworkSelectionRequest']) => Promise<Schemas['Authorization']>} */
    createNetworkAuthorization: body =>
      client.post('/autocharge/authorizations', body),

    /** @type {(body: Schemas['LinkCompletionRequest']) => Promise<Schemas['Network'][]>} */
    completeNetworkLink: body => client.post('/autocharge/links', body),

    /** @type {(body: Schemas['LinkUpdateRequest']) => Promise<Schemas['Network'][]>} */
    updateNetworkLink: body => client.put('/autocharge/links', body),

    /** @type {(networkId: string) => Promise<Schemas['Network'][]>} */
    unlinkNetwork: networkId => client.delete(`/autocharge/links/${networkId}`),

    /** @type {(body: Schemas['EvseSearchRequest']) => Promise<Schemas['EvseSearchResult']>} */
    searchEvses: body => client.post('/autocharge/evse-search', body),

    /** @type {(body: Schemas['StartRequest']) => Promise<Schemas['StartState']>} */
    requestStart: body => client.post('/autocharge/starts', body),

    /**
     * Calls `onState` with the current StartState and with each change.
     * Resolves when the socket closes or `signal` aborts.
     */
    async followStart({ startId, onState, signal }) {
      if (signal.aborted) {
        return;
      }
      // As a subprotocol, the token travels in a header and not in the URL.
      const socket = new WebSocket(
        `${baseUrl.replace(/^http/, 'ws')}/autocharge/starts/${startId}`,
        ['bearer', token],
      );
      const closeSocket = () => socket.close();
      socket.onmessage = ({ data }) => onState(JSON.parse(data));
      // Android ignores close() on a socket that is still connecting.
      socket.onopen = () => signal.aborted && closeSocket();
      signal.addEventListener('abort', closeSocket);
      await new Promise(resolve => {
        socket.onclose = resolve;
      });
      signal.removeEventListener('abort', closeSocket);
    },
  };
}
