import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { formatDateTime } from '../../utils/formatTime';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ScalePressable } from '../common/ScalePressable';

const STATUS_BADGES = {
  queued: { label: 'Queued', icon: 'clock-outline', tone: 'warning' },
  sent: { label: 'Sent', icon: 'check', tone: 'success' },
  failed: { label: 'Failed', icon: 'alert-circle-outline', tone: 'error' },
};

export function ReportRow({ report, nowMs, onOpen, onRetry }) {
  return (
    <Card style={styles.card}>
      <ScalePressable onPress={onOpen} style={styles.summary}>
        <View style={styles.heading}>
          <AppText weight="semiBold">
            {formatDateTime(report.createdAt, nowMs)}
          </AppText>
          <Badge {...STATUS_BADGES[report.status]} />
        </View>
        <AppText color="textSecondary" numberOfLines={2}>
          {report.description}
        </AppText>
      </ScalePressable>
      {report.status === 'failed' && (
        <Button
          label="Retry"
          variant="tonal"
          isCompact
          onPress={onRetry}
          style={styles.retryButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 0,
    marginHorizontal: spacing.lg,
    marginBottom: 10,
    paddingHorizontal: 0,
    paddingVertical: 0,
  },
  summary: { gap: 6, paddingHorizontal: spacing.lg, paddingVertical: 14 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  retryButton: { marginHorizontal: spacing.lg, marginBottom: 14 },
});
