import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { IconButton } from '../../components/common/IconButton';
import { describeSocChange } from '../../components/history/describeSession';
import { EndExplanation } from '../../components/history/EndExplanation';
import { LogQualityNotice } from '../../components/history/LogQualityNotice';
import { SessionFacts } from '../../components/history/SessionFacts';
import { MetricsCard } from '../../components/layout/MetricsCard';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { buildEnergyMetric } from '../../components/live/sessionMetrics';
import { ROUTES } from '../../config/routeNames';
import { spacing } from '../../config/theme';
import { formatSiteName } from '../../domain/history/chargerSites';
import {
  hasReadableLog,
  isFailedAttempt,
} from '../../domain/history/storedSession';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useStoredSession } from '../../hooks/useStoredSession';
import { formatTimeRange } from '../../utils/formatHistory';
import { formatPower } from '../../utils/formatReadings';
import { joinDetails } from '../../utils/formatText';
import { formatDuration } from '../../utils/formatTime';
import { RenameSiteDialog } from '../Map/RenameSiteDialog';
import { ReportButton } from '../Reports/ReportButton';
import { StoredSessionChart } from './StoredSessionChart';

function listMetrics(session) {
  return [
    buildEnergyMetric(session),
    { label: 'Peak', value: formatPower(session.peakPowerKw) },
    { label: 'Duration', value: formatDuration(session.durationMs) },
  ];
}

function SessionHeader({ session, site, onBack }) {
  const nowMs = useCurrentTime();
  const [isRenaming, setIsRenaming] = useState(false);
  const name = formatSiteName(site);

  return (
    <>
      <ScreenHeader
        onBack={onBack}
        trailing={
          site && (
            <IconButton
              icon="pencil-outline"
              label={`Rename ${name}`}
              onPress={() => setIsRenaming(true)}
              style={styles.renameButton}
            />
          )
        }
      />
      <View style={styles.title}>
        <AppText role="heading" variant="headline">
          {name}
        </AppText>
        <AppText
          variant="label"
          color="textSecondary"
          maxFontSizeMultiplier={1.5}
        >
          {joinDetails(
            formatTimeRange(session, nowMs),
            describeSocChange(session),
            isFailedAttempt(session) && 'Didn’t start',
          )}
        </AppText>
      </View>
      {isRenaming && (
        <RenameSiteDialog site={site} onClose={() => setIsRenaming(false)} />
      )}
    </>
  );
}

export function SessionDetailScreen({ navigation, route }) {
  const { sessionKey } = route.params;
  const { session, site } = useStoredSession(sessionKey);
  const { hasCharged, endReason } = session;
  // An ordinary end takes one row. Any other is what the driver came to read.
  const isOrdinaryEnd = hasCharged && ['user', 'car'].includes(endReason);

  return (
    <Screen
      hero={
        <SessionHeader
          session={session}
          site={site}
          onBack={navigation.goBack}
        />
      }
      metrics={hasCharged && <MetricsCard metrics={listMetrics(session)} />}
      footer={<ReportButton session={session} />}
    >
      {!isOrdinaryEnd && <EndExplanation session={session} />}
      {hasCharged && <StoredSessionChart session={session} />}
      <LogQualityNotice session={session} />
      {hasReadableLog(session) && (
        <SessionFacts
          session={session}
          hasEndRow={isOrdinaryEnd}
          onOpenConversation={() =>
            navigation.navigate(ROUTES.conversation, { sessionKey })
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { gap: 2, paddingHorizontal: spacing.xs },
  renameButton: { marginRight: -10 },
});
