import { hexToBytes } from '@noble/hashes/utils.js';
import { ATT_HEADER_BYTES } from '../src/protocol/gattProfile';
import { createBluetoothAdapterLink } from '../src/services/adapter/bluetoothAdapterLink';
import { createBluetoothRadio } from './bluetooth/bluetoothRadio';
import { createAdapterControls } from './controls/adapterControls';
import { createAdapterEmulator } from './emulator/adapterEmulator';
import developmentRoot from './keys/developmentRoot.json';

/**
 * The Bluetooth AdapterLink and an emulated adapter, without the rest of the
 * app. `launchLink()` ends the previous app process and returns a new link.
 */
export function createEmulatedLink({ clock, platform, packetSize = 244 }) {
  const adapter = createAdapterEmulator();
  const radio = createBluetoothRadio({ adapters: [adapter], platform });
  const controls = createAdapterControls({ adapter, radio });
  const { deviceId, serial, publicKey, token } = controls.issuePairing();
  const rootPublicKeys = [hexToBytes(developmentRoot.publicKey)];
  let processController = null;

  function getManager(options) {
    return radio.createBleManager(options, processController.signal);
  }

  function launchLink() {
    processController?.abort();
    processController = new AbortController();
    return createBluetoothAdapterLink({
      createBleManager: getManager,
      clock,
      rootPublicKeys,
    });
  }

  radio.setLinkModel({ mtu: packetSize + ATT_HEADER_BYTES });
  return {
    adapter,
    controls,
    target: { deviceId, serial, publicKey },
    token,
    rootPublicKeys,
    link: launchLink(),
    launchLink,
    getManager,
  };
}
