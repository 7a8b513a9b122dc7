import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { AdviceNotice } from '../../components/common/AdviceNotice';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/layout/Screen';
import { HeroMessage } from '../../components/layout/HeroMessage';
import { SetupSteps } from '../../components/live/SetupSteps';
import { StopWarning } from '../../components/live/StopWarning';
import { spacing } from '../../config/theme';
import { useConnectionAction } from '../../hooks/useConnectionAction';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { selectLastUnobservedSession } from '../../store/selectors/historySelectors';
import {
  selectMayBeCharging,
  selectSessionSummary,
  selectStopStatus,
} from '../../store/selectors/sessionSelectors';
import { ReportButton } from '../Reports/ReportButton';
import { LastSession } from './LastSession';
import { STANDBY_MESSAGES } from './phaseMessages';

/** Live without a connection, or with an idle adapter. */
export function StandbyView({ phase, header }) {
  const action = useConnectionAction(phase);
  const summary = useSelector(selectSessionSummary);
  const unobservedSession = useSelector(selectLastUnobservedSession);
  const nowMs = useCurrentTime();
  const mayBeCharging = useSelector(state => selectMayBeCharging(state, nowMs));
  const stopStatus = useSelector(selectStopStatus);
  const lastSession = unobservedSession ?? summary;
  const isAfterFault =
    lastSession?.state === 'fault' || lastSession?.endReason === 'fault';

  return (
    <Screen
      hero={
        <>
          {header}
          <HeroMessage {...STANDBY_MESSAGES[phase]} />
        </>
      }
      footer={action && <Button {...action} />}
    >
      <StopWarning stopStatus={stopStatus} />
      {mayBeCharging && (
        <Notice
          tone="warning"
          title="Your car may still be charging"
          message="The adapter stays in control. To stop now, use the charger’s stop button."
        />
      )}
      {phase === 'unsupportedAdapter' && (
        <AdviceNotice message="If your adapter was replaced, unpair it in Settings and connect the new one." />
      )}
      <AppText role="heading" variant="title" style={styles.heading}>
        {lastSession ? 'Last session' : 'How a charge starts'}
      </AppText>
      {lastSession ? (
        <LastSession summary={summary} unobservedSession={unobservedSession} />
      ) : (
        <SetupSteps />
      )}
      {isAfterFault && <ReportButton session={lastSession} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.sm },
});
