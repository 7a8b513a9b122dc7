import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TabBar } from '../components/layout/TabBar';
import { TAB_SCREENS } from './tabScreens';
import { useUnsavedSettingsGuard } from './useUnsavedSettingsGuard';

const Tab = createBottomTabNavigator();

function renderTabBar(props) {
  return <TabBar {...props} />;
}

export function TabNavigator() {
  const screenListeners = useUnsavedSettingsGuard();
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenListeners={screenListeners}
      screenOptions={{ headerShown: false }}
    >
      {TAB_SCREENS.map(({ iconName, ...screen }) => (
        <Tab.Screen key={screen.name} {...screen} options={{ iconName }} />
      ))}
    </Tab.Navigator>
  );
}
