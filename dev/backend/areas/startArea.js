import mitt from 'mitt';
import { v4 as createUuid } from 'uuid';
import { isAwaitingResult } from '../../../src/domain/autoCharge';
import { computeDistanceMeters } from '../../../src/domain/locationFix';
import { getBehavior } from '../../network/behaviors';
import { OUTLETS } from '../../network/locations';
import networkData from '../../network/networkData.json';
import { buildErrorResponse } from '../responses';

const NEARBY_RADIUS_METERS = 300;
const RESPONSE_DELAY_MS = 500;

function serializeOutlet(outlet) {
  const { label, chargerId, maxPowerKw, site } = outlet;
  const names = { siteName: site.name, networkName: networkData.name };
  const id = OUTLETS.indexOf(outlet) + 1;
  return { id, label, chargerId, maxPowerKw, ...names };
}

function serializeStart({ id, status, outlet, deadline }) {
  const remainingSeconds = Math.max(0, deadline - Date.now()) / 1000;
  const isTimedOut = isAwaitingResult(status) && remainingSeconds === 0;
  return {
    id,
    status: isTimedOut ? 'timedOut' : status,
    networkName: networkData.name,
    evseLabel: outlet.label,
    remainingSeconds,
  };
}

/** EVSE search and start requests, with the outcomes of the test network. */
export function createStartArea({ state, saveState }) {
  state.startRequests ??= [];
  const events = mitt();

  function findStart({ serial, sessionNumber }) {
    return state.startRequests.find(
      start => start.serial === serial && start.sessionNumber === sessionNumber,
    );
  }

  function findEnabledLink(accountId) {
    return state.networkLinks.find(
      row => row.accountId === accountId && row.link.enabled,
    )?.link;
  }

  function requireLinkedAdapter(handleRequest) {
    return ({ account, body }) =>
      state.adapterLinks.some(
        link => link.accountId === account.id && link.serial === body.serial,
      )
        ? handleRequest(account.id, body)
        : buildErrorResponse(403, 'adapterNotLinked');
  }

  function searchEvses(accountId, { chargerId, location, ...plugIn }) {
    const outlets = OUTLETS.filter(
      ({ site }) =>
        findEnabledLink(accountId) &&
        computeDistanceMeters(site, location ?? site) <= NEARBY_RADIUS_METERS,
    ).map(serializeOutlet);
    const match = outlets.find(evse => evse.chargerId === chargerId) ?? null;
    const candidates = location && !match ? outlets : [];
    const start = findStart(plugIn) ? serializeStart(findStart(plugIn)) : null;
    return { status: 200, body: { match, candidates, start } };
  }

  function scheduleStatus(start, status, delayMs) {
    setTimeout(() => {
      start.status = status;
      saveState();
      events.emit(start.id);
      events.emit(status, start.outlet.uid);
    }, delayMs);
  }

  function createStart(accountId, { evseId, ...plugIn }) {
    const behavior = getBehavior(state.testNetwork.behaviorName);
    const [responseStatus, resultStatus] = behavior.startStatuses;
    const start = {
      ...plugIn,
      id: createUuid(),
      accountId,
      outlet: OUTLETS[evseId - 1],
      status: 'pending',
      deadline: Date.now() + behavior.timeoutSeconds * 1000,
    };
    state.startRequests.push(start);
    scheduleStatus(start, responseStatus, RESPONSE_DELAY_MS);
    if (resultStatus) {
      scheduleStatus(start, resultStatus, behavior.resultDelayMs);
    }
    if (responseStatus === 'relinkRequired') {
      findEnabledLink(accountId).needsRelinking = true;
    }
    return start;
  }

  function requestStart(accountId, body) {
    if (!findEnabledLink(accountId)) {
      return buildErrorResponse(403, 'linkDisabled');
    }
    const start = findStart(body) ?? createStart(accountId, body);
    return { status: 200, body: serializeStart(start) };
  }

  return {
    handlers: {
      searchEvses: requireLinkedAdapter(searchEvses),
      requestStart: requireLinkedAdapter(requestStart),
    },

    controls: {
      /** Calls `listener` with the uid of each outlet that accepts a start. */
      onStartAccepted: listener => events.on('accepted', listener),

      /** The WebSocket's server side. Returns null for another account's token. */
      subscribeToStart({ startId, token }, listener) {
        const start = state.startRequests.find(({ id }) => id === startId);
        if (!start || start.accountId !== state.tokens[token]) {
          return null;
        }
        const sendState = () => listener(serializeStart(start));
        events.on(startId, sendState);
        setTimeout(sendState);
        return () => events.off(startId, sendState);
      },
    },
  };
}
