import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';

const MIN_HEIGHT_WITH_NOTCH = 700;
const NOTCH_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const HOME_BUTTON_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };

/** Provides the safe-area insets of a phone of this view's size. */
export function FakeSafeAreaProvider({ children }) {
  const [frame, setFrame] = useState({ x: 0, y: 0, width: 390, height: 844 });
  const hasNotch = frame.height >= MIN_HEIGHT_WITH_NOTCH;

  return (
    <View
      style={styles.root}
      onLayout={event => setFrame(event.nativeEvent.layout)}
    >
      <SafeAreaFrameContext value={frame}>
        <SafeAreaInsetsContext
          value={hasNotch ? NOTCH_INSETS : HOME_BUTTON_INSETS}
        >
          {children}
        </SafeAreaInsetsContext>
      </SafeAreaFrameContext>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
