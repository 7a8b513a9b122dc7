import { StyleSheet, View } from 'react-native';
import { spacing, typography } from '../../config/theme';
import { formatPower, MISSING_VALUE } from '../../utils/formatReadings';
import { AppText } from '../common/AppText';
import { ProgressRing } from '../common/ProgressRing';
import { describeReading } from './describeReading';

// The readings must fit inside the ring.
const MAX_FONT_SCALE = 1.1;

export function ChargeRing({ soc, powerKw, isStale }) {
  const socColor = isStale ? 'textSecondary' : 'text';
  const powerText = formatPower(powerKw);
  return (
    <View style={styles.ring}>
      <ProgressRing
        progress={(soc ?? 0) / 100}
        label={describeReading(
          soc === null ? 'Battery not reported' : 'Battery',
          isStale,
        )}
        color={isStale ? 'outline' : 'accent'}
      >
        <View style={[styles.readings, isStale && styles.dimmed]}>
          <AppText variant="reading" color={socColor} isTabular>
            {soc ?? MISSING_VALUE}
            {soc !== null && (
              <AppText
                variant="headline"
                style={styles.percentSign}
                color={socColor}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                %
              </AppText>
            )}
          </AppText>
          <View
            accessible
            role="group"
            aria-label={describeReading(`Power ${powerText}`, isStale)}
          >
            <AppText
              variant="title"
              weight="semiBold"
              color={isStale ? 'textSecondary' : 'accent'}
              isTabular
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.power}
            >
              {powerText}
            </AppText>
          </View>
        </View>
      </ProgressRing>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { marginTop: spacing.xs },
  readings: { alignItems: 'center', marginTop: -4 },
  // On Android, the lineHeight of nested text applies to its whole line.
  percentSign: { lineHeight: typography.reading.lineHeight },
  dimmed: { opacity: 0.8 },
  power: { fontSize: 21, lineHeight: 26 },
});
