const DEFAULT_BEHAVIOR = {
  response: 'ACCEPTED',
  timeoutSeconds: 15,
  result: 'ACCEPTED',
  resultDelayMs: 2000,
  accessTokenLifetimeMs: 3_600_000,
};

const OVERRIDES = {
  accept: {},
  resultBeforeResponse: { isResultFirst: true },
  resultAfterTimeout: { resultDelayMs: 20_000 },
  noResult: { result: null },
  occupied: { result: 'EVSE_OCCUPIED' },
  inoperative: { result: 'EVSE_INOPERATIVE' },
  reject: { response: 'REJECTED', result: null },
  noResponse: { isHanging: true, result: null },
  malformedResponse: { rawBody: '<html>Maintenance</html>', result: null },
  emptyResponse: { rawBody: '', result: null },
  expiredAccessToken: { accessTokenLifetimeMs: 1000 },
  revokedTokens: { accessTokenLifetimeMs: 0, isRefreshRejected: true },
  tokenEndpointDown: { isTokenEndpointDown: true },
};

export const BEHAVIOR_NAMES = Object.keys(OVERRIDES);

export function getBehavior(name) {
  return { ...DEFAULT_BEHAVIOR, ...OVERRIDES[name] };
}
