import { paired } from './baseScenarios';

/** Not paired, with the Bluetooth permission granted. */
export async function readyToPair({ controls }) {
  controls.setPermission('bluetooth', 'granted');
}

export async function bluetoothDenied({ controls }) {
  controls.setPermission('bluetooth', 'blocked');
}

export async function twoAdapters(environment) {
  await readyToPair(environment);
  environment.controls.setSecondAdapterInRange(true);
}

export async function counterfeitAdapter(environment) {
  await readyToPair(environment);
  environment.controls.setFault('counterfeitCertificate');
}

export async function pinChangedElsewhere(environment) {
  await paired(environment);
  environment.controls.changePinFromAnotherPhone();
}

/** Paired, with a 120 kW limit on an adapter that supports 200 kW. */
export async function customSettings(environment) {
  await paired(environment);
  environment.controls.setAdapterSettings({
    powerLimitKw: 120,
    features: { statusLight: false },
  });
}
