import { useSelector } from 'react-redux';
import { selectPhase } from '../../store/selectors/sessionSelectors';
import { ActiveSessionView } from './ActiveSessionView';
import { AdapterHeader } from './AdapterHeader';
import { EndedSessionView } from './EndedSessionView';
import { STANDBY_MESSAGES } from './phaseMessages';
import { StandbyView } from './StandbyView';

export function LiveScreen() {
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
