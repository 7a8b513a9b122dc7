import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_REGULAR_HEIGHT = 700;

/** Whether illustrations should give way to content and the keyboard. */
export function useIsShortScreen() {
  return useSafeAreaFrame().height < MIN_REGULAR_HEIGHT;
}
