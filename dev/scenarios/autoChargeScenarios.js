import { addLinkedAdapter, addSignIn } from './accountSetup';
import { signedIn } from './accountScenarios';
import { paired } from './baseScenarios';

/** Resolves to the account, which has a link with `linkFields` to the test network. */
async function addLinkedNetwork(environment, linkFields) {
  await paired(environment);
  const account = await addSignIn(environment);
  const networks = environment.controls.setNetworkLink(account.id, linkFields);
  const { networkRepository } = environment.launchServices();
  await networkRepository.writeNetworks(account.id, networks);
  return account;
}

/** Signed in, with the adapter and the test network linked. */
export async function autoCharge(environment) {
  await addLinkedAdapter(environment, await addLinkedNetwork(environment));
}

export async function autoChargeAdapterNotLinked(environment) {
  await addLinkedNetwork(environment);
}

export async function autoChargeLinkExpired(environment) {
  const account = await addLinkedNetwork(environment, { needsRelinking: true });
  await addLinkedAdapter(environment, account);
  environment.controls.updateTestNetwork({ behaviorName: 'revokedTokens' });
}

export async function autoChargeNoNetworks(environment) {
  await signedIn(environment);
  environment.controls.updateTestNetwork({ isConfigured: false });
}

/** Offline before the networks were ever loaded. */
export async function autoChargeOffline(environment) {
  await signedIn(environment);
  environment.controls.setOnline(false);
}
