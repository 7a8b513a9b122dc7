const DEFAULT_BEHAVIOR = {
  accessTokenLifetimeMs: 3_600_000,
  response: 'ACCEPTED',
  timeoutSeconds: 15,
  result: 'ACCEPTED',
  resultDelayMs: 2000,
  // What the server reports after the response and after the result. The
  // in-memory backend replays these instead of calling the network.
  startStatuses: ['forwarded', 'accepted'],
};

const INVALID_RESPONSE = { result: null, startStatuses: ['networkError'] };

const OVERRIDES = {
  accept: {},
  resultBeforeResponse: { isResultFirst: true, startStatuses: ['accepted'] },
  resultAfterTimeout: { resultDelayMs: 25_000 },
  noResult: { result: null, timeoutSeconds: 45, startStatuses: ['forwarded'] },
  occupied: {
    result: 'EVSE_OCCUPIED',
    startStatuses: ['forwarded', 'occupied'],
  },
  inoperative: {
    result: 'EVSE_INOPERATIVE',
    startStatuses: ['forwarded', 'inoperative'],
  },
  reject: { response: 'REJECTED', result: null, startStatuses: ['rejected'] },
  noResponse: { isHanging: true, result: null, startStatuses: ['pending'] },
  malformedResponse: { ...INVALID_RESPONSE, rawBody: '<h1>Maintenance</h1>' },
  emptyResponse: { ...INVALID_RESPONSE, rawBody: '' },
  expiredAccessToken: { accessTokenLifetimeMs: 2000 },
  revokedTokens: {
    accessTokenLifetimeMs: 0,
    isRefreshRejected: true,
    startStatuses: ['relinkRequired'],
  },
  tokenEndpointDown: { isTokenEndpointDown: true },
};

export const BEHAVIOR_NAMES = Object.keys(OVERRIDES);

export function getBehavior(name) {
  return { ...DEFAULT_BEHAVIOR, ...OVERRIDES[name] };
}
