import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '../../config/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';

// Keeps the pill beside the title that it qualifies.
const MAX_FONT_SCALE = 1.5;

export function Badge({ label, icon, tone = 'info' }) {
  const { colors } = useAppTheme();
  const { fill, content } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} size={15} color={content} />}
      <AppText
        variant="label"
        weight="semiBold"
        color={content}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
    borderRadius: radii.round,
  },
  label: { flexShrink: 1 },
});
