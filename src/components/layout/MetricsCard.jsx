import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

// Keeps three metrics in one row on a phone of regular width.
const MAX_FONT_SCALE = 1.2;

/** @param metrics `[{label, value, spokenText?}]` */
export function MetricsCard({ metrics, isDimmed }) {
  const { colors } = useAppTheme();
  const isNarrow = useIsNarrow();
  return (
    <Card isRaised style={styles.card}>
      <View style={styles.row}>
        {metrics.map(({ label, value, spokenText }) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={spokenText}
            style={[styles.metric, { borderColor: colors.divider }]}
          >
            <AppText
              variant="title"
              isDimmed={isDimmed}
              isCentered
              isTabular
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={isNarrow && styles.narrowValue}
            >
              {value}
            </AppText>
            <AppText
              variant="label"
              color="textSecondary"
              isCentered
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: spacing.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
    overflow: 'hidden',
  },
  // As wide as its text at least, so a value never wraps apart from its unit.
  metric: {
    flexGrow: 1,
    gap: 1,
    paddingHorizontal: spacing.xs,
    borderLeftWidth: 1,
    // Moves the border of each row's first metric out of view.
    marginLeft: -1,
  },
  narrowValue: { fontSize: 16 },
});
