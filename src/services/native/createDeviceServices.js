import { getBuildConfig } from '../../config/buildConfig';
import { createServices } from '../createServices';
import { deviceLibraries } from './deviceLibraries';

export function createDeviceServices() {
  return createServices({
    libraries: deviceLibraries,
    config: getBuildConfig(deviceLibraries.Platform.OS),
  });
}
