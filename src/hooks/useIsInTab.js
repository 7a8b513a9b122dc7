import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';

/** Returns whether the calling screen is shown above the tab bar. */
export function useIsInTab() {
  return useContext(BottomTabBarHeightContext) !== undefined;
}
