import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '../../config/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';

const TONE_ICONS = {
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

/**
 * An inline message. Errors and successes are announced to screen readers.
 *
 * @param tone `info`, `success`, `warning` or `error`.
 * @param children Actions, shown below the message.
 */
export function Notice({
  tone = 'info',
  icon = TONE_ICONS[tone],
  title,
  message,
  children,
}) {
  const { colors } = useAppTheme();
  const { fill, content } = tones[tone];
  const isOutcome = tone === 'error' || tone === 'success';
  useAnnouncement(isOutcome ? [title, message].join(' ').trim() : null);

  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: colors[fill] }]}
    >
      <Icon name={icon} size={20} color={content} />
      <View style={styles.content}>
        {Boolean(title) && (
          <AppText weight="semiBold" color={content}>
            {title}
          </AppText>
        )}
        {Boolean(message) && (
          <AppText variant="label" color={content}>
            {message}
          </AppText>
        )}
        {children && <View style={styles.actions}>{children}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  content: { flex: 1, justifyContent: 'center', gap: 2 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
});
