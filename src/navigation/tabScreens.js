import { ROUTES } from '../config/routeNames';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';

/** The tabs in display order. The route name is also the label. */
export const TAB_SCREENS = [
  { name: ROUTES.settings, component: SettingsScreen, iconName: 'cog' },
];
