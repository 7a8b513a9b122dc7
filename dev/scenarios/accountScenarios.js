import { addLinkedAdapter, addSignIn } from './accountSetup';
import { paired } from './baseScenarios';

/** Paired and signed in. The adapter is not linked to the account. */
export async function signedInNotLinked(environment) {
  await paired(environment);
  await addSignIn(environment);
}

/** Paired, signed in and linked, with a firmware update available. */
export async function signedIn(environment) {
  await paired(environment);
  await addLinkedAdapter(environment, await addSignIn(environment));
}

/** As `signedIn`, but the first request gets a 401. */
export async function signInExpired(environment) {
  await signedIn(environment);
  environment.controls.expireTokens();
}
