import { useSelector } from 'react-redux';
import { selectPhase } from '../../store/selectors/sessionSelectors';
import { DiagnosticsPrompt } from '../Privacy/DiagnosticsPrompt';
import { ActiveSessionView } from './ActiveSessionView';
import { AdapterHeader } from './AdapterHeader';
import { EndedSessionView } from './EndedSessionView';
import { STANDBY_MESSAGES } from './phaseMessages';
import { StandbyView } from './StandbyView';

function PhaseView() {
  const phase = useSelector(selectPhase);
  const header = <AdapterHeader />;

  if (phase in STANDBY_MESSAGES) {
    return <StandbyView phase={phase} header={header} />;
  }
  if (phase === 'ended' || phase === 'fault') {
    return <EndedSessionView phase={phase} header={header} />;
  }
  return <ActiveSessionView phase={phase} header={header} />;
}

export function LiveScreen() {
  return (
    <>
      <PhaseView />
      <DiagnosticsPrompt />
    </>
  );
}
