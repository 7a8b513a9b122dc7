import { buildCurveCsv } from '../history/buildCurveCsv';
import { charging, paired } from './baseScenarios';

// Longer than the emulator takes to reach precharge.
const SETUP_SECONDS = 8;

async function holdSessionAt(environment, holdAt) {
  await paired(environment);
  environment.controls.plugIn({ holdAt });
  environment.controls.fastForward(SETUP_SECONDS);
}

export async function outOfRange(environment) {
  await paired(environment);
  environment.controls.setInRange(false);
}

export async function pairedWithBluetoothOff(environment) {
  await paired(environment);
  environment.controls.setBluetoothState('PoweredOff');
}

export async function bluetoothRevoked(environment) {
  await paired(environment);
  environment.controls.setPermission('bluetooth', 'blocked');
  environment.controls.setBluetoothState('Unauthorized');
}

export async function pairedAdapterCounterfeited(environment) {
  await paired(environment);
  environment.controls.setFault('counterfeitCertificate');
}

export async function readyToStart(environment) {
  await paired(environment);
  environment.controls.setAdapterSettings({ chargingMode: 'manual' });
  environment.controls.plugIn();
}

export function awaitingPayment(environment) {
  return holdSessionAt(environment, 'payment');
}

export function cableCheck(environment) {
  return holdSessionAt(environment, 'cableCheck');
}

export function precharge(environment) {
  return holdSessionAt(environment, 'precharge');
}

export async function stopIgnored(environment) {
  await charging(environment);
  environment.controls.setFault('ignoreStop');
}

/** The adapter recorded nothing from minute 6 to minute 10. */
export async function chargingAfterGap(environment) {
  await paired(environment);
  const csvText = buildCurveCsv(1799, second =>
    second >= 360 && second < 600
      ? null
      : { soc: 15 + second / 28, v: 400, a: 330 - second / 9 },
  );
  environment.controls.replaySession({ csvText });
  environment.controls.fastForward(20 * 60);
}
