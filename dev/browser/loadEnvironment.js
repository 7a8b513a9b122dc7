import { get, set } from 'idb-keyval';
// eslint-disable-next-line import/no-unresolved -- Vite resolves `?raw`.
import openApiText from '../../server/openapi.yaml?raw';
import { createDevEnvironment } from '../createDevEnvironment';

const STATE_KEY = 'voltspanPreview';

export const scenarios = Object.assign(
  {},
  ...Object.values(
    import.meta.glob('../scenarios/*Scenarios.js', { eager: true }),
  ),
);

function saveOnChange(environment) {
  let isSavePending = false;

  function scheduleSave() {
    if (!isSavePending) {
      isSavePending = true;
      setTimeout(() => {
        isSavePending = false;
        set(STATE_KEY, environment.getSavedState());
      });
    }
  }

  environment.onStateChange(scheduleSave);
  scheduleSave();
}

/** Without a proxy for /api, Vite answers with the preview's own page. */
async function detectRealServer() {
  const { headers } = await fetch('/api/health', { cache: 'no-store' });
  return !headers.get('Content-Type')?.startsWith('text/html');
}

/**
 * Builds the environment of `?scenario=NAME`, or else restores the last one, as
 * a phone keeps its data over a restart of the app.
 */
export async function loadEnvironment() {
  const url = new URL(location.href);
  const scenarioName = url.searchParams.get('scenario');
  if (scenarioName && !scenarios[scenarioName]) {
    throw new Error(
      `scenario ${scenarioName} is not one of ${Object.keys(scenarios).join(', ')}`,
    );
  }

  const environment = createDevEnvironment({
    platform: url.searchParams.get('platform') ?? 'ios',
    savedState: scenarioName ? undefined : await get(STATE_KEY),
    openApiText,
    hasRealServer: await detectRealServer(),
  });
  if (scenarioName) {
    await scenarios[scenarioName](environment);
    url.searchParams.delete('scenario');
    history.replaceState(null, '', url);
  }
  saveOnChange(environment);
  return environment;
}
