import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DOUBLE_TAP_INTERVAL_MS } from './ScalePressable';

/**
 * Covers its parent briefly, so that the second tap of a double tap cannot
 * reach a button that the first tap made appear at the same position.
 */
export function DoubleTapBlocker() {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timeoutId = setTimeout(
      () => setIsActive(false),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => clearTimeout(timeoutId);
  }, []);
  return isActive ? (
    <View collapsable={false} style={StyleSheet.absoluteFill} />
  ) : null;
}
