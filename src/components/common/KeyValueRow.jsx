import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { AppText } from './AppText';

export function KeyValueRow({ label, value, isDimmed }) {
  return (
    <View accessible style={styles.row}>
      <AppText color="textSecondary" style={styles.text}>
        {label}
      </AppText>
      <AppText weight="semiBold" isDimmed={isDimmed} style={styles.text}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingVertical: 11,
  },
  text: { maxWidth: '100%' },
});
