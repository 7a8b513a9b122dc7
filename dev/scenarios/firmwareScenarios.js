import { signedIn } from './accountScenarios';

const SMALL_IMAGE_BYTES = 64 * 1024;

/** As `signedIn`, with an image that transfers in about one second. */
export async function smallFirmwareUpdate(environment) {
  await signedIn(environment);
  environment.controls.publishFirmware({ sizeBytes: SMALL_IMAGE_BYTES });
}
