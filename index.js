import './src/polyfills';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { createApp } from './src/createApp';
import { createDeviceServices } from './src/services/native/createDeviceServices';

// The store starts here, because a background launch mounts no component.
const Root = createApp(createDeviceServices());

AppRegistry.registerComponent(appName, () => Root);
