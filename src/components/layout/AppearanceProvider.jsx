import { useEffect, useState } from 'react';
import { AccessibilityInfo, StatusBar, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { darkTheme, lightTheme } from '../../config/theme';
import { ReducedMotionContext } from '../../hooks/useReducedMotion';
import { DialogBackground } from '../common/DialogBackground';

/** Provides the theme and the motion setting of the system. */
export function AppearanceProvider({ children }) {
  const isDark = useColorScheme() === 'dark';
  const [isMotionReduced, setIsMotionReduced] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);

  return (
    <ReducedMotionContext value={isMotionReduced}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <PaperProvider theme={isDark ? darkTheme : lightTheme}>
        <DialogBackground>{children}</DialogBackground>
      </PaperProvider>
    </ReducedMotionContext>
  );
}
