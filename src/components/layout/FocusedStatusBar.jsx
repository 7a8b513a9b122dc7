import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';
import { useAppTheme } from '../../hooks/useAppTheme';

/** Sets the status bar style while its screen is focused; other screens stay mounted. */
export function FocusedStatusBar({ isOnHero }) {
  const { isDark } = useAppTheme();
  const isFocused = useIsFocused();
  const barStyle = isOnHero || isDark ? 'light-content' : 'dark-content';
  return isFocused ? <StatusBar barStyle={barStyle} /> : null;
}
