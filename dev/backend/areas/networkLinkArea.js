import { v4 as createUuid } from 'uuid';
import { getBehavior } from '../../network/behaviors';
import networkData from '../../network/networkData.json';
import { buildErrorResponse } from '../responses';

/** Links to the test network. The preview renders its sign-in page itself. */
export function createNetworkLinkArea({ state, saveState }) {
  state.testNetwork ??= { isConfigured: true, behaviorName: 'accept' };
  /** `[{accountId, link}]` */
  state.networkLinks ??= [];
  /** Maps an unused OAuth state to the id of the account that requested it. */
  state.oauthStates ??= {};

  function findLink(accountId) {
    return state.networkLinks.find(row => row.accountId === accountId)?.link;
  }

  function listNetworks(accountId) {
    const { id, name } = networkData;
    const network = { id, name, link: findLink(accountId) ?? null };
    return state.testNetwork.isConfigured ? [network] : [];
  }

  function removeLink(accountId) {
    state.networkLinks = state.networkLinks.filter(
      row => row.accountId !== accountId,
    );
    return listNetworks(accountId);
  }

  /** Replaces the account's link, and returns its list of networks. */
  function setNetworkLink(accountId, fields) {
    const linkedAt = new Date().toISOString();
    const link = { enabled: true, needsRelinking: false, linkedAt, ...fields };
    removeLink(accountId);
    state.networkLinks.push({ accountId, link });
    saveState();
    return listNetworks(accountId);
  }

  const handlers = {
    listNetworks: ({ account }) => ({
      status: 200,
      body: listNetworks(account.id),
    }),

    createNetworkAuthorization({ account }) {
      const oauthState = createUuid();
      state.oauthStates[oauthState] = account.id;
      const authorizationUrl = `https://network.test/oauth/authorize?state=${oauthState}`;
      return { status: 201, body: { authorizationUrl } };
    },

    completeNetworkLink({ account, body }) {
      if (state.oauthStates[body.state] !== account.id) {
        return buildErrorResponse(400, 'invalidState');
      }
      delete state.oauthStates[body.state];
      return getBehavior(state.testNetwork.behaviorName).isTokenEndpointDown
        ? buildErrorResponse(502, 'networkError')
        : { status: 200, body: setNetworkLink(account.id) };
    },

    updateNetworkLink({ account, body: { enabled } }) {
      const link = findLink(account.id);
      return link
        ? {
            status: 200,
            body: setNetworkLink(account.id, { ...link, enabled }),
          }
        : buildErrorResponse(404, 'notFound');
    },

    unlinkNetwork: ({ account }) => ({
      status: 200,
      body: removeLink(account.id),
    }),
  };

  return {
    handlers,
    controls: {
      setNetworkLink,

      /** @param changes `isConfigured`, or a `behaviorName` of BEHAVIOR_NAMES. */
      updateTestNetwork(changes) {
        Object.assign(state.testNetwork, changes);
        saveState();
      },
    },
  };
}
