// The phone entry for development: real device libraries, an emulated adapter.
import '../src/polyfills';
import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { createApp } from '../src/createApp';
import { createEmulatedDeviceServices } from './device/createEmulatedDeviceServices';

const Root = createApp(createEmulatedDeviceServices());

AppRegistry.registerComponent(appName, () => Root);
