import { StyleSheet, View } from 'react-native';
import { spacing, typography } from '../../config/theme';
import { useAgeText } from '../../hooks/useAgeText';
import { formatPower, MISSING_VALUE } from '../../utils/formatReadings';
import { AppText } from '../common/AppText';
import { ProgressRing } from '../common/ProgressRing';
import { describeReading } from './describeReading';

// The readings must fit inside the ring.
const MAX_FONT_SCALE = 1.1;

/** Repeats StaleLine, which a pinned Stop warning can cover on a small screen. */
function ReadingAge({ sampleAt }) {
  const ageText = useAgeText(sampleAt);
  return (
    <AppText
      aria-hidden
      variant="label"
      weight="semiBold"
      color="warning"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
    >
      {ageText}
    </AppText>
  );
}

/** @param staleSampleAt The time of the last sample while `isStale`, otherwise null. */
export function ChargeRing({ soc, powerKw, isStale, staleSampleAt }) {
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
        <View style={styles.readings}>
          <AppText variant="reading" isDimmed={isStale} isTabular>
            {soc ?? MISSING_VALUE}
            {soc !== null && (
              <AppText
                variant="headline"
                style={styles.percentSign}
                isDimmed={isStale}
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
              color="accent"
              isDimmed={isStale}
              isTabular
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.power}
            >
              {powerText}
            </AppText>
          </View>
          {staleSampleAt !== null && <ReadingAge sampleAt={staleSampleAt} />}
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
  power: { fontSize: 21, lineHeight: 26 },
});
