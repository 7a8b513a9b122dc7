import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../config/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { describeReading } from './describeReading';

// Keeps the marker inside the track when the car requests its maximum.
const SCALE_HEADROOM_RATIO = 1.08;

/** An actual value as a bar, with a marker at the value that the car requests. */
export function ReadingGauge({
  label,
  actualValue,
  requestedValue,
  maxValue,
  formatValue,
  isStale,
}) {
  const { colors } = useAppTheme();
  const actualText = formatValue(actualValue);
  const requestedText =
    requestedValue === null
      ? 'Request unknown'
      : `Car asks ${formatValue(requestedValue)}`;
  const scaleMaximum =
    Math.max(1, actualValue, requestedValue, maxValue) * SCALE_HEADROOM_RATIO;
  const formatTrackPercent = value => `${(100 * value) / scaleMaximum}%`;

  return (
    <Card
      accessible
      role="group"
      aria-label={describeReading(
        `${label} ${actualText}. ${requestedText}`,
        isStale,
      )}
      style={styles.card}
    >
      <View style={styles.heading}>
        <AppText variant="label" color="textSecondary">
          {label}
        </AppText>
        <AppText variant="title" isDimmed={isStale} isTabular>
          {actualText}
        </AppText>
      </View>
      <View style={[styles.track, { backgroundColor: colors.divider }]}>
        <View
          style={[
            styles.track,
            {
              width: formatTrackPercent(actualValue ?? 0),
              backgroundColor: isStale ? colors.outline : colors.powerLine,
            },
          ]}
        />
        {requestedValue !== null && (
          <View
            style={[
              styles.marker,
              {
                left: formatTrackPercent(requestedValue),
                backgroundColor: isStale ? colors.outline : colors.text,
              },
            ]}
          />
        )}
      </View>
      <AppText variant="label" color="textSecondary" isTabular>
        {requestedText}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, paddingHorizontal: 14, paddingVertical: spacing.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  track: { height: 6, borderRadius: radii.round },
  marker: {
    position: 'absolute',
    top: -4,
    width: 2,
    height: 14,
    borderRadius: 1,
  },
});
