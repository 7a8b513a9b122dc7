import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Makes Android's Back call `onBack` instead of navigating. Inactive while `onBack` is null. */
export function useAndroidBack(onBack) {
  useEffect(() => {
    if (Platform.OS !== 'android' || !onBack) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onBack]);
}
