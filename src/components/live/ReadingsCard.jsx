import { StyleSheet } from 'react-native';
import { typography } from '../../config/theme';
import { AppText } from '../common/AppText';
import { MetricsCard } from '../layout/MetricsCard';
import { describeReading } from './describeReading';

/** Shrinks a word before the number, so that "about 25 min" fits on one line. */
function renderValue(value) {
  const numberIndex = value.search(/\d/);
  if (numberIndex <= 0) {
    return value;
  }
  return (
    <>
      <AppText variant="caption" color="textSecondary" style={styles.qualifier}>
        {value.slice(0, numberIndex)}
      </AppText>
      {value.slice(numberIndex)}
    </>
  );
}

/** A MetricsCard for readings that can become stale. */
export function ReadingsCard({ metrics, isStale }) {
  const cardMetrics = metrics.map(({ label, value }) => ({
    label,
    value: renderValue(value),
    spokenText: describeReading(`${label} ${value}`, isStale),
  }));
  return <MetricsCard metrics={cardMetrics} isDimmed={isStale} />;
}

const styles = StyleSheet.create({
  qualifier: { lineHeight: typography.title.lineHeight },
});
