import { createRoot } from 'react-dom/client';
import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { createApp } from '../../src/createApp';
import { fakeViewLibraries } from '../phone/fakeViewLibraries';
import { loadEnvironment } from './loadEnvironment';
import { ControlPanel } from './panel/ControlPanel';
import { SystemBrowser } from './SystemBrowser';

const environment = await loadEnvironment();
const Root = createApp(environment.launchServices(fakeViewLibraries));

AppRegistry.registerComponent(appName, () => Root);
AppRegistry.runApplication(appName, {
  rootTag: document.getElementById('app'),
});
createRoot(document.getElementById('system-browser')).render(
  <SystemBrowser environment={environment} />,
);
createRoot(document.getElementById('panel')).render(
  <ControlPanel environment={environment} />,
);

window.devControls = environment.controls;
