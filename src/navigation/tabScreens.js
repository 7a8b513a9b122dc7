import { ROUTES } from '../config/routeNames';
import { AdapterScreen } from '../screens/Adapter/AdapterScreen';
import { HistoryScreen } from '../screens/History/HistoryScreen';
import { LiveScreen } from '../screens/Live/LiveScreen';
import { MapScreen } from '../screens/Map/MapScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';

/** The tabs in display order. The route name is also the label. */
export const TAB_SCREENS = [
  { name: ROUTES.live, component: LiveScreen, iconName: 'lightning-bolt' },
  { name: ROUTES.history, component: HistoryScreen, iconName: 'history' },
  { name: ROUTES.map, component: MapScreen, iconName: 'map-marker-radius' },
  { name: ROUTES.adapter, component: AdapterScreen, iconName: 'tune-variant' },
  { name: ROUTES.settings, component: SettingsScreen, iconName: 'cog' },
];
