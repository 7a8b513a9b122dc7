import seedData from '../server/seedData.json';
import { signedIn } from './accountScenarios';

const SMALL_IMAGE_BYTES = 64 * 1024;
const SLOW_CHECKSUM_MS = 30_000;

/** As `signedIn`, with an image that transfers in about one second. */
export async function smallFirmwareUpdate(environment) {
  await signedIn(environment);
  environment.controls.publishFirmware({ sizeBytes: SMALL_IMAGE_BYTES });
}

export async function firmwareUpToDate(environment) {
  environment.controls.setFirmwareVersion(seedData.firmware.version);
  await signedIn(environment);
}

/** An update whose checksum step lasts long enough to see. */
export async function slowFirmwareChecksum(environment) {
  await smallFirmwareUpdate(environment);
  const { launchServices } = environment;

  environment.launchServices = libraries => {
    const services = launchServices(libraries);
    const { hasImage } = services.firmwareRepository;
    services.firmwareRepository.hasImage = async release => {
      const isCached = await hasImage(release);
      const delayMs = isCached ? SLOW_CHECKSUM_MS : 0;
      await new Promise(resolve => services.clock.setTimeout(resolve, delayMs));
      return isCached;
    };
    return services;
  };
}
