import { ROUTES } from '../config/routeNames';
import { SimulationScreen } from '../screens/Live/SimulationScreen';
import { AboutScreen } from '../screens/Settings/AboutScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { WelcomeScreen } from '../screens/Welcome/WelcomeScreen';
import { TabNavigator } from './TabNavigator';

// Each entry holds the props of a Stack.Screen. The first is the initial route.

export const UNPAIRED_SCREENS = [
  { name: ROUTES.welcome, component: WelcomeScreen },
  { name: ROUTES.simulation, component: SimulationScreen },
  { name: ROUTES.settings, component: SettingsScreen },
];

export const PAIRED_SCREENS = [{ name: ROUTES.tabs, component: TabNavigator }];

/** Available in both states. Pairing or unpairing closes them. */
export const SHARED_SCREENS = [{ name: ROUTES.about, component: AboutScreen }];
