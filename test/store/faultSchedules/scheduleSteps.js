import { selectSessionNumber } from '../../../src/store/selectors/sessionSelectors';
import {
  startCharging,
  stopCharging,
} from '../../../src/store/thunks/sessionThunks';
import { shiftSystemTime } from '../../support/sessionSupport';

const HOUR_MS = 3_600_000;
const SUSPENSION_MS = 7 * 60_000;

function openStopDialog(run) {
  run.dialogSessionNumber = selectSessionNumber(run.store.getState());
}

function confirmStopDialog({
  store,
  monitor,
  dialogSessionNumber: sessionNumber,
}) {
  monitor.recordStop(
    sessionNumber,
    store.dispatch(stopCharging({ sessionNumber })),
  );
}

function requestStop(run) {
  openStopDialog(run);
  confirmStopDialog(run);
}

function requestStopWithFault(run, faultName, value) {
  run.controls.setFault(faultName, value);
  requestStop(run);
}

/** Changes the phone's clock, and not the adapter's. */
function changePhoneClock({ environment: { adapter }, monitor }, offsetMs) {
  const adapterTime = adapter.clock.getTime();
  shiftSystemTime(offsetMs);
  monitor.addClockOffset(offsetMs);
  adapter.clock.setTime(adapterTime);
}

export function clearFaults({ controls }) {
  for (const faultName of controls.getAdapterState().activeFaults) {
    controls.setFault(faultName, false);
  }
  controls.setInRange(true);
  controls.setBluetoothState('PoweredOn');
  controls.setKeychainLocked(false);
  controls.setSpeed(1);
}

/** What the driver, the adapter, the radio and the phone can do to a run. */
export const STEPS = {
  openStopDialog,
  confirmStopDialog,
  requestStop,
  requestIgnoredStop: run => requestStopWithFault(run, 'ignoreStop', 3),
  requestIneffectiveStop: run =>
    requestStopWithFault(run, 'keepChargingAfterStop', 1),
  requestUnacknowledgedStop: run =>
    requestStopWithFault(run, 'loseResponse', 'stopCharging'),
  requestStart: ({ store }) => {
    store.dispatch(startCharging());
  },

  plugIn: ({ controls }) => controls.plugIn(),
  plugInAndWaitForStart: ({ controls }) => controls.plugIn({ holdAt: 'start' }),
  replugAndCharge({ controls }) {
    controls.unplug();
    controls.plugIn();
    controls.fastForward(8);
  },
  unplug: ({ controls }) => controls.unplug(),
  raiseFault({ controls, environment: { adapter } }) {
    if (adapter.sessions.isActive()) {
      controls.endSession({ faultCode: 'insulation' });
    }
  },
  rebootAdapter: ({ controls }) => controls.rebootAdapter(),
  stopMeasuring: ({ controls }) => controls.setSpeed(0),
  stopSamples: ({ controls }) => controls.setFault('stopSamples'),
  stopNotifying: ({ controls }) => controls.setFault('stopNotifying'),
  loseResponse: ({ controls }) => controls.setFault('loseResponse', 1),
  losePacket: ({ controls }) => controls.setFault('losePacket', 1),

  dropConnection: ({ controls }) => controls.dropConnection(),
  failConnection: ({ controls }) => controls.setFault('connectionFailure', 1),
  leaveRange: ({ controls }) => controls.setInRange(false),
  disableBluetooth: ({ controls }) => controls.setBluetoothState('PoweredOff'),
  clearFaults,

  enterBackground: ({ controls }) => controls.setForeground(false),
  enterForeground: ({ controls }) => controls.setForeground(true),
  resumeFromSuspension({ controls, monitor }) {
    controls.setForeground(false);
    // Nothing is presented until the foreground event has been handled.
    monitor.runSuspension(() => {
      shiftSystemTime(SUSPENSION_MS);
      controls.setForeground(true);
    });
  },
  setClockBack: run => changePhoneClock(run, -HOUR_MS),
  setClockForward: run => changePhoneClock(run, HOUR_MS),
  lockKeychain: ({ controls }) => controls.setKeychainLocked(true),
  async restartApp(run) {
    run.store = await run.restartApp({ startupMs: 0 });
    run.monitor.observeStore(run.store);
  },
};
