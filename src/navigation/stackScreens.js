import { ROUTES } from '../config/routeNames';
import { AutoChargeScreen } from '../screens/AutoCharge/AutoChargeScreen';
import { EvsePickerScreen } from '../screens/AutoCharge/EvsePickerScreen';
import { ChangePinScreen } from '../screens/ChangePin/ChangePinScreen';
import { FirmwareScreen } from '../screens/Firmware/FirmwareScreen';
import { HistoryScreen } from '../screens/History/HistoryScreen';
import { SimulationScreen } from '../screens/Live/SimulationScreen';
import { MapScreen } from '../screens/Map/MapScreen';
import { PairingScreen } from '../screens/Pairing/PairingScreen';
import { PinScreen } from '../screens/Pairing/PinScreen';
import { PrivacyScreen } from '../screens/Privacy/PrivacyScreen';
import { MyReportsScreen } from '../screens/Reports/MyReportsScreen';
import { ProblemReportScreen } from '../screens/Reports/ProblemReportScreen';
import { ConversationScreen } from '../screens/SessionDetail/ConversationScreen';
import { RawMessagesScreen } from '../screens/SessionDetail/RawMessagesScreen';
import { SessionDetailScreen } from '../screens/SessionDetail/SessionDetailScreen';
import { AboutScreen } from '../screens/Settings/AboutScreen';
import { NotificationsScreen } from '../screens/Settings/NotificationsScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { WelcomeScreen } from '../screens/Welcome/WelcomeScreen';
import { TabNavigator } from './TabNavigator';

// Each entry holds the props of a Stack.Screen. The first is the initial route.

export const UNPAIRED_SCREENS = [
  { name: ROUTES.welcome, component: WelcomeScreen },
  { name: ROUTES.pairing, component: PairingScreen },
  { name: ROUTES.simulation, component: SimulationScreen },
  { name: ROUTES.history, component: HistoryScreen },
  { name: ROUTES.map, component: MapScreen },
  { name: ROUTES.settings, component: SettingsScreen },
];

export const PAIRED_SCREENS = [
  { name: ROUTES.tabs, component: TabNavigator },
  { name: ROUTES.changePin, component: ChangePinScreen },
  { name: ROUTES.firmware, component: FirmwareScreen },
  { name: ROUTES.evsePicker, component: EvsePickerScreen },
];

/** Available in both states. Pairing or unpairing closes them. */
export const SHARED_SCREENS = [
  { name: ROUTES.notifications, component: NotificationsScreen },
  { name: ROUTES.autoCharge, component: AutoChargeScreen },
  { name: ROUTES.privacy, component: PrivacyScreen },
  { name: ROUTES.myReports, component: MyReportsScreen },
  { name: ROUTES.problemReport, component: ProblemReportScreen },
  { name: ROUTES.about, component: AboutScreen },
  { name: ROUTES.signIn, component: SignInScreen },
  { name: ROUTES.adapterPin, component: PinScreen },
  {
    name: ROUTES.sessionDetail,
    component: SessionDetailScreen,
    // On iOS 26 a swipe anywhere goes back by default, also one that scrubs the chart.
    options: { fullScreenGestureEnabled: false },
  },
  { name: ROUTES.conversation, component: ConversationScreen },
  { name: ROUTES.rawMessages, component: RawMessagesScreen },
];
