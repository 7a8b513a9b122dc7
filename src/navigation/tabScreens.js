import { ROUTES } from '../config/routeNames';
import { AdapterScreen } from '../screens/Adapter/AdapterScreen';
import { LiveScreen } from '../screens/Live/LiveScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';

/** The tabs in display order. The route name is also the label. */
export const TAB_SCREENS = [
  { name: ROUTES.live, component: LiveScreen, iconName: 'lightning-bolt' },
  { name: ROUTES.adapter, component: AdapterScreen, iconName: 'tune-variant' },
  { name: ROUTES.settings, component: SettingsScreen, iconName: 'cog' },
];
