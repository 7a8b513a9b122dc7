import { StyleSheet, Text } from 'react-native';
import { fontFamilies, typography } from '../../config/theme';
import { useAppTheme } from '../../hooks/useAppTheme';

// Variants that are pinned or already large grow less with the system's text size.
const MAX_FONT_SCALES = {
  button: 1.6,
  headline: 1.6,
  display: 1.4,
  reading: 1.1,
};

/**
 * @param variant A key of `typography`.
 * @param weight A key of `fontFamilies`; replaces the variant's weight.
 * @param color The name of a color token.
 * @param isDimmed Replaces `weight` and `color`, for a stale or missing value.
 * @param isTabular Gives all digits one width, for readings that change.
 */
export function AppText({
  variant = 'body',
  weight,
  color = 'text',
  isCentered,
  isDimmed,
  isTabular,
  style,
  ...textProps
}) {
  const { colors } = useAppTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[
        typography[variant],
        { color: isDimmed ? colors.textDimmed : colors[color] },
        weight && { fontFamily: fontFamilies[weight] },
        isCentered && styles.centered,
        isDimmed && styles.dimmed,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  dimmed: { fontFamily: fontFamilies.regular },
  tabular: { fontVariant: ['tabular-nums'] },
});
