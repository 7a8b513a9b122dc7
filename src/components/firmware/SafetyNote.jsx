import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

export function SafetyNote({ runningVersion }) {
  return (
    <View style={styles.note}>
      <Icon name="shield-check-outline" color="textSecondary" />
      <AppText variant="label" color="textSecondary" style={styles.text}>
        Keep your phone near the adapter. If the transfer breaks, version{' '}
        {runningVersion} keeps running.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  text: { flex: 1 },
});
