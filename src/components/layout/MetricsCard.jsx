import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

// The metrics share one row of fixed width.
const MAX_FONT_SCALE = 1.25;

/** @param metrics `[{label, value, spokenText?}]` */
export function MetricsCard({ metrics, isDimmed }) {
  const { colors } = useAppTheme();
  const isNarrow = useIsNarrow();
  return (
    <Card isRaised style={styles.card}>
      {metrics.map(({ label, value, spokenText }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={spokenText}
          style={[
            styles.metric,
            index > 0 && styles.divided,
            { borderColor: colors.divider },
          ]}
        >
          <AppText
            variant="title"
            color={isDimmed ? 'textSecondary' : 'text'}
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
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
  },
  metric: {
    flex: 1,
    justifyContent: 'space-between',
    gap: 1,
    paddingHorizontal: 2,
  },
  narrowValue: { fontSize: 16 },
  divided: { borderLeftWidth: 1 },
});
