import { useSelector } from 'react-redux';
import { KeyValueRow } from '../../components/common/KeyValueRow';
import { ListCard } from '../../components/common/ListCard';
import { AdviceNotice } from '../../components/common/AdviceNotice';
import { MetricsCard } from '../../components/layout/MetricsCard';
import { Screen } from '../../components/layout/Screen';
import { HeroMessage } from '../../components/layout/HeroMessage';
import { listSummaryMetrics } from '../../components/live/sessionMetrics';
import { formatChargerId } from '../../domain/session/chargerId';
import { explainSessionEnd } from '../../domain/session/endExplanations';
import { summarizeAdapterFault } from '../../domain/uploads/sessionSnapshot';
import {
  selectSession,
  selectSessionSummary,
} from '../../store/selectors/sessionSelectors';
import { selectPairedAdapter } from '../../store/slices/adapterSlice';
import { MISSING_VALUE } from '../../utils/formatReadings';
import { formatDuration } from '../../utils/formatTime';
import { ReportButton } from '../Reports/ReportButton';
import { LiveChart, LiveLimits } from './LiveReadings';
import { SessionDetailLink } from './SessionDetailLink';

const SUCCESS_SYMBOL = { icon: 'check-bold', tone: 'accent' };
const NEUTRAL_SYMBOL = { icon: 'flag-checkered' };
const PROBLEM_SYMBOLS = {
  charger: { icon: 'ev-station', tone: 'caution' },
  fault: { icon: 'alert-outline', tone: 'danger' },
};

/** @param summary Null for a fault outside a session. */
function FaultReportButton({ summary }) {
  const adapter = useSelector(selectPairedAdapter);
  return <ReportButton session={summary ?? summarizeAdapterFault(adapter)} />;
}

export function EndedSessionView({ phase, ribbon, header, footer }) {
  // Null for a fault outside a session, when the summary is of an earlier one.
  const session = useSelector(selectSession);
  const summary = useSelector(selectSessionSummary);
  const hasCharged = session !== null && summary.hasCharged;
  const endReason = phase === 'fault' ? 'fault' : session.endReason;
  const symbol =
    PROBLEM_SYMBOLS[endReason] ??
    (hasCharged ? SUCCESS_SYMBOL : NEUTRAL_SYMBOL);
  const { title, description, advice } = explainSessionEnd({
    ...session,
    endReason,
  });

  return (
    <Screen
      header={ribbon}
      hero={
        <>
          {header}
          <HeroMessage {...symbol} title={title} message={description} />
        </>
      }
      metrics={
        hasCharged && <MetricsCard metrics={listSummaryMetrics(summary)} />
      }
      footer={
        phase === 'fault' ? (
          <FaultReportButton summary={session && summary} />
        ) : (
          footer
        )
      }
    >
      {advice && !summary?.isSimulated && (
        <AdviceNotice message={advice} isTip={endReason === 'car'} />
      )}
      {hasCharged && <LiveChart />}
      {session && <SessionDetailLink summary={summary} />}
      {session && (
        <ListCard>
          <KeyValueRow
            label="Duration"
            value={
              summary.isTailMissing
                ? MISSING_VALUE
                : formatDuration(summary.durationMs)
            }
          />
          {!summary.isSimulated && (
            <KeyValueRow
              label="Charger ID"
              value={formatChargerId(session.chargerId)}
            />
          )}
        </ListCard>
      )}
      {session && <LiveLimits />}
    </Screen>
  );
}
