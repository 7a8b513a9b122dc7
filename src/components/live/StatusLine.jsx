import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

export function StatusLine({ icon, title, detail, isWarning }) {
  const textColor = isWarning ? 'warning' : 'text';
  return (
    <View style={styles.line}>
      <Icon name={icon} size={18} color={isWarning ? 'warning' : 'powerLine'} />
      <AppText variant="label" color={textColor} style={styles.text}>
        <AppText variant="label" color={textColor} weight="semiBold">
          {title}
        </AppText>{' '}
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  text: { flex: 1 },
});
