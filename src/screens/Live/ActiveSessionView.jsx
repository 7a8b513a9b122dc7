import { useSelector } from 'react-redux';
import { Screen } from '../../components/layout/Screen';
import { HeroMessage } from '../../components/layout/HeroMessage';
import { SetupSteps } from '../../components/live/SetupSteps';
import { getStatusPhase } from '../../domain/session/sessionState';
import {
  selectCanStop,
  selectCurrentRecord,
  selectIsStale,
  selectSessionNumber,
} from '../../store/selectors/sessionSelectors';
import { selectAdapterStatus } from '../../store/slices/sessionSlice';
import { AutoChargeSuccessLine } from '../AutoCharge/AutoChargeSuccessLine';
import { useAttemptView } from '../AutoCharge/useAttemptView';
import {
  LiveChart,
  LiveGauges,
  LiveLimits,
  LiveMetrics,
  LiveRing,
  LiveSetupMetrics,
  LiveStatusLine,
} from './LiveReadings';
import { LocationPrompt } from './LocationPrompt';
import { SETUP_MESSAGES, STALE_SETUP_MESSAGE } from './phaseMessages';
import { StartControl } from './StartControl';
import { StopControl } from './StopControl';

/** Unlike `selectPhase`, it does not change when the connection is lost. */
function selectReportedPhase(state) {
  const status = selectAdapterStatus(state);
  return status ? getStatusPhase(status) : 'handshake';
}

/** The adapter also reports 'handshake' between two later steps. */
function selectFurthestPhase(state) {
  const lastStep = selectCurrentRecord(state)?.lastStep ?? 'connection';
  return lastStep === 'connection' ? 'handshake' : lastStep;
}

/** A session from plugging in until it ends. It selects no reading itself. */
export function ActiveSessionView({ phase, ribbon, header }) {
  const sessionNumber = useSelector(selectSessionNumber);
  const canStop = useSelector(selectCanStop);
  const isStale = useSelector(selectIsStale);
  const reportedPhase = useSelector(selectReportedPhase);
  const furthestPhase = useSelector(selectFurthestPhase);
  const attemptView = useAttemptView();
  const isInSetup = reportedPhase in SETUP_MESSAGES;
  const setupMessage = isStale
    ? STALE_SETUP_MESSAGE
    : (attemptView?.message ?? SETUP_MESSAGES[reportedPhase]);

  function renderFooter() {
    if (phase === 'readyToStart') {
      return <StartControl sessionNumber={sessionNumber} />;
    }
    if (canStop || phase === 'stopping') {
      // The key closes a Stop dialog that was opened for another session.
      return (
        <StopControl
          key={sessionNumber}
          sessionNumber={sessionNumber}
          phase={phase}
          canStop={canStop}
        />
      );
    }
    return attemptView?.action;
  }

  return (
    <Screen
      header={ribbon}
      hero={
        <>
          {header}
          {isInSetup ? <HeroMessage {...setupMessage} /> : <LiveRing />}
        </>
      }
      metrics={
        isInSetup ? <LiveSetupMetrics phase={furthestPhase} /> : <LiveMetrics />
      }
      footer={renderFooter()}
    >
      <LiveStatusLine />
      {attemptView?.progress}
      {isInSetup && <SetupSteps phase={furthestPhase} />}
      {(!isInSetup || reportedPhase === 'precharge') && <LiveGauges />}
      <AutoChargeSuccessLine />
      {!isInSetup && <LocationPrompt />}
      {!isInSetup && <LiveChart />}
      <LiveLimits />
    </Screen>
  );
}
