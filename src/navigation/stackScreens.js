import { ROUTES } from '../config/routeNames';
import { ChangePinScreen } from '../screens/ChangePin/ChangePinScreen';
import { SimulationScreen } from '../screens/Live/SimulationScreen';
import { PairingScreen } from '../screens/Pairing/PairingScreen';
import { PinScreen } from '../screens/Pairing/PinScreen';
import { AboutScreen } from '../screens/Settings/AboutScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { WelcomeScreen } from '../screens/Welcome/WelcomeScreen';
import { TabNavigator } from './TabNavigator';

// Each entry holds the props of a Stack.Screen. The first is the initial route.

export const UNPAIRED_SCREENS = [
  { name: ROUTES.welcome, component: WelcomeScreen },
  { name: ROUTES.pairing, component: PairingScreen },
  { name: ROUTES.simulation, component: SimulationScreen },
  { name: ROUTES.settings, component: SettingsScreen },
];

export const PAIRED_SCREENS = [
  { name: ROUTES.tabs, component: TabNavigator },
  { name: ROUTES.changePin, component: ChangePinScreen },
];

/** Available in both states. Pairing or unpairing closes them. */
export const SHARED_SCREENS = [
  { name: ROUTES.about, component: AboutScreen },
  { name: ROUTES.signIn, component: SignInScreen },
  { name: ROUTES.adapterPin, component: PinScreen },
];
