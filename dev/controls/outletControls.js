import { OUTLETS } from '../network/locations';

/** Connects the emulator's charger to the outlets of the test network. */
export function createOutletControls(environment) {
  let pluggedOutlet = OUTLETS[0];

  /** Ends the payment step if the car is plugged into the outlet `uid`. */
  function authorizeOutlet(uid) {
    const { getAdapterState, releaseHold } = environment.controls;
    if (
      uid === pluggedOutlet.uid &&
      getAdapterState().pendingStep === 'payment'
    ) {
      releaseHold();
    }
  }

  environment.backend.controls.onStartAccepted(authorizeOutlet);

  return {
    authorizeOutlet,

    /** Plugs in at the first site. The charger waits for the network. */
    plugInAtOutlet({ label = 'A1', hasChargerId = true } = {}) {
      pluggedOutlet = OUTLETS.find(outlet => outlet.label === label);
      if (environment.usesRealServer()) {
        // The server outlives a reset of the emulator and never starts one
        // session number twice.
        environment.adapter.log.skipSessionNumbers(
          Math.floor(Date.now() / 1000),
        );
      }
      return environment.controls.plugIn({
        chargerId: hasChargerId ? pluggedOutlet.chargerId : '00',
        holdAt: 'payment',
      });
    },
  };
}
