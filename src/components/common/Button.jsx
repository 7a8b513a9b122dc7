import { ActivityIndicator, StyleSheet } from 'react-native';
import { sizes, spacing, tones } from '../../config/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { ScalePressable } from './ScalePressable';

const VARIANTS = {
  primary: tones.primary,
  danger: tones.danger,
  tonal: tones.info,
  outline: { border: 'border', content: 'primary' },
  text: { content: 'primary' },
};

/** Inside a Hero, the `tonal` variant is translucent white. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isLoading = false,
  isDisabled = false,
  style,
  ...pressableProps
}) {
  const { colors } = useAppTheme();
  const { fill, border, content } = isDisabled
    ? tones.neutral
    : VARIANTS[variant];

  return (
    <ScalePressable
      aria-label={label}
      aria-busy={isLoading}
      {...pressableProps}
      isDisabled={isDisabled || isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        border && [styles.outlined, { borderColor: colors[border] }],
        fill && { backgroundColor: colors[fill] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isLoading && (
        <Icon name={icon} size={isCompact ? 18 : 22} color={content} />
      )}
      <AppText
        variant={isCompact ? 'body' : 'button'}
        weight={isCompact ? 'semiBold' : 'bold'}
        color={content}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    maxWidth: '100%',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: sizes.button / 2,
  },
  compact: {
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  outlined: { borderWidth: 1.5 },
  label: { flexShrink: 1 },
});
