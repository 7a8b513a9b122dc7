import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSelector } from 'react-redux';
import { useAppTheme } from '../hooks/useAppTheme';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { selectIsPaired } from '../store/slices/adapterSlice';
import { AutoChargeRedirects } from './AutoChargeRedirects';
import { LiveRedirect } from './LiveRedirect';
import {
  PAIRED_SCREENS,
  SHARED_SCREENS,
  UNPAIRED_SCREENS,
} from './stackScreens';

const Stack = createNativeStackNavigator();

function renderScreen(screen) {
  return <Stack.Screen key={screen.name} {...screen} />;
}

export function RootNavigator() {
  const { colors, isDark } = useAppTheme();
  const isPaired = useSelector(selectIsPaired);
  const animation = useReducedMotion() ? 'fade' : 'default';
  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        {(isPaired ? PAIRED_SCREENS : UNPAIRED_SCREENS).map(renderScreen)}
        <Stack.Group navigationKey={isPaired ? 'paired' : 'unpaired'}>
          {SHARED_SCREENS.map(renderScreen)}
        </Stack.Group>
      </Stack.Navigator>
      <LiveRedirect />
      <AutoChargeRedirects />
    </NavigationContainer>
  );
}
