import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { explainSessionEnd } from '../../domain/session/endExplanations';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { joinDetails } from '../../utils/formatText';
import { formatDateTime, formatDuration } from '../../utils/formatTime';
import { SessionChart } from '../charts/SessionChart';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { listSummaryMetrics } from './sessionMetrics';

function describeOutcome(summary) {
  if (summary.isEndKnown) {
    return explainSessionEnd(summary).title;
  }
  return summary.hasCharged ? 'Last known readings' : 'End unknown';
}

export function LastSessionCard({ summary, siteName, onPress }) {
  const nowMs = useCurrentTime();
  const isNarrow = useIsNarrow();

  const isFault = summary.state === 'fault';
  const startText = formatDateTime(summary.startedAt, nowMs);
  const durationText =
    !summary.isTailMissing && formatDuration(summary.durationMs);
  const detail = siteName ? startText : durationText;

  return (
    <Card style={styles.card}>
      <ListRow
        icon={isFault ? 'alert-circle-outline' : 'ev-station'}
        iconTone={isFault ? 'error' : 'info'}
        title={siteName ?? startText}
        subtitle={joinDetails(detail, describeOutcome(summary))}
        onPress={onPress}
      />
      {summary.hasCharged && (
        <View style={styles.details}>
          <View style={styles.metrics}>
            {listSummaryMetrics(summary).map(({ label, value }) => (
              <View key={label} accessible>
                <AppText
                  variant={isNarrow ? 'body' : 'title'}
                  weight="semiBold"
                >
                  {value}
                </AppText>
                <AppText variant="label" color="textSecondary">
                  {label}
                </AppText>
              </View>
            ))}
          </View>
          <SessionChart series={summary.chartSeries} height={136} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 2 },
  details: { gap: spacing.lg, paddingBottom: spacing.sm },
  metrics: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
