const CHARGING_ELAPSED_SECONDS = 18 * 60;

/** A new installation beside an adapter that has never been paired. */
export async function firstLaunch() {}

/** Paired, with every permission granted. The adapter is in range and idle. */
export async function paired({ controls, launchServices }) {
  for (const name of ['bluetooth', 'location', 'notifications']) {
    controls.setPermission(name, 'granted');
  }
  const { publicKey, token, ...adapter } = controls.issuePairing();
  const { adapterRepository } = launchServices();
  await adapterRepository.writeCredentials({ publicKey, token });
  await adapterRepository.writeAdapter({ ...adapter, lastSeenAt: Date.now() });
}

export async function charging(environment) {
  await paired(environment);
  environment.controls.plugIn();
  environment.controls.fastForward(CHARGING_ELAPSED_SECONDS);
}
