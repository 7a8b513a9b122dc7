import { buildRedirectUrl } from '../../dev/network/signInPage';

/** Enough fake time for a search and a start request. */
export const REQUEST_MS = 1000;
/** From plugging in until the test network's result has arrived. */
export const RESULT_MS = 3000;
/** From plugging in until an accepted start is charging. */
export const CHARGING_MS = 10_000;

/** The label of the outlet of each start request that the backend holds. */
export function listStartedLabels(controls) {
  const { startRequests } = controls.getBackendState();
  return startRequests.map(({ outlet }) => outlet.label);
}

/** The redirect of the last opened sign-in page. A null `code` denies access. */
export function buildLastRedirect({ phone }, code = 'code-1') {
  const [, state] = phone.calls.openedUrls.at(-1).split('state=');
  return buildRedirectUrl({ state, code });
}
