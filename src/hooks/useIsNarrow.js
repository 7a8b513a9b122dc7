import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_REGULAR_WIDTH = 360;

export function useIsNarrow() {
  return useSafeAreaFrame().width < MIN_REGULAR_WIDTH;
}
