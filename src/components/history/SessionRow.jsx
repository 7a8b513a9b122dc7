import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { formatSiteName } from '../../domain/history/chargerSites';
import { isFailedAttempt } from '../../domain/history/storedSession';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { formatShortDateTime } from '../../utils/formatHistory';
import { formatPower } from '../../utils/formatReadings';
import { joinDetails } from '../../utils/formatText';
import { Sparkline } from '../charts/Sparkline';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { ScalePressable } from '../common/ScalePressable';
import { describeEnergy, describeSocChange } from './describeSession';

function SessionResult({ session }) {
  const isNarrow = useIsNarrow();
  if (session.hasCharged) {
    return (
      <View style={styles.result}>
        {!isNarrow && <Sparkline powersKw={session.sparkline} />}
        <View style={styles.totals}>
          <AppText weight="semiBold">{describeEnergy(session)}</AppText>
          <AppText variant="label" color="textSecondary">
            {formatPower(session.peakPowerKw)}
          </AppText>
        </View>
      </View>
    );
  }
  return isFailedAttempt(session) ? (
    <Badge label="Didn’t start" icon="alert-circle-outline" tone="error" />
  ) : (
    <Badge label="Unreadable" icon="file-alert-outline" tone="warning" />
  );
}

/** `onPress` receives the session's key. */
export const SessionRow = memo(function SessionRow({ session, site, onPress }) {
  return (
    <ScalePressable onPress={() => onPress(session.key)} style={styles.row}>
      <Card style={styles.card}>
        <View style={styles.text}>
          <AppText weight="semiBold" numberOfLines={2}>
            {formatSiteName(site)}
          </AppText>
          <AppText variant="label" color="textSecondary">
            {joinDetails(
              formatShortDateTime(session.startedAt),
              describeSocChange(session),
            )}
          </AppText>
          {session.hasCharged && session.endReason === 'fault' && (
            <AppText variant="label" weight="medium" color="error">
              Stopped by a fault
            </AppText>
          )}
        </View>
        <SessionResult session={session} />
      </Card>
    </ScalePressable>
  );
});

const styles = StyleSheet.create({
  row: { marginHorizontal: spacing.lg, marginBottom: 10 },
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: 13,
  },
  // With large text the result wraps, and only then does it grow.
  text: { flexGrow: 1000, flexBasis: '45%' },
  result: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  totals: { alignItems: 'flex-end', minWidth: 76 },
});
