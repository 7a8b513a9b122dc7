import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A remark between cards. `title` is an optional emphasized first sentence. */
export function StatusLine({
  icon,
  title,
  detail,
  color = 'text',
  iconColor = color,
}) {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={18} color={iconColor} />
      <AppText variant="label" color={color} style={styles.text}>
        {Boolean(title) && (
          <AppText variant="label" color={color} weight="semiBold">
            {title}{' '}
          </AppText>
        )}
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
