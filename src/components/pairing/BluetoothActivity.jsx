import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { LiveRegion } from '../common/LiveRegion';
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
      <LiveRegion>
        <MessageHeading title={title} message={message} />
      </LiveRegion>
    </View>
  );
});

const styles = StyleSheet.create({
  activity: { gap: spacing.xl, paddingVertical: spacing.md },
});
