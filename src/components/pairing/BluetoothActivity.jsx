import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { MessageHeading } from '../common/MessageHeading';
import { ScanRings } from './ScanRings';

/** Memoized, so that scan results do not rebuild the running animation. */
export const BluetoothActivity = memo(function BluetoothActivity({
  icon,
  title,
  message,
}) {
  return (
    <View style={styles.activity}>
      <ScanRings icon={icon} size={useIsShortScreen() ? 130 : 210} />
      <MessageHeading title={title} message={message} />
    </View>
  );
});

const styles = StyleSheet.create({
  activity: { gap: spacing.xl, paddingVertical: spacing.md },
});
