import { explainStoredSession } from '../../domain/history/sessionOutcome';
import { hasReadableLog } from '../../domain/history/storedSession';
import { AdviceNotice } from '../common/AdviceNotice';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { MessageState } from '../common/MessageState';

const SYMBOLS_BY_END_REASON = {
  user: { icon: 'stop-circle-outline' },
  car: { icon: 'car-electric' },
  charger: { icon: 'ev-station', iconTone: 'warning' },
  fault: { icon: 'alert-circle-outline', iconTone: 'error' },
};
const UNKNOWN_END_SYMBOL = { icon: 'help-circle-outline', iconTone: 'warning' };

/** Who ended a stored session, why, and what to try. */
export function EndExplanation({ session }) {
  const { title, description, advice } = explainStoredSession(session);
  if (!hasReadableLog(session)) {
    return (
      <MessageState
        icon="file-alert-outline"
        tone="warning"
        title={title}
        message={description}
      />
    );
  }
  const symbol = SYMBOLS_BY_END_REASON[session.endReason] ?? UNKNOWN_END_SYMBOL;
  return (
    <>
      <ListCard>
        <ListRow {...symbol} title={title} subtitle={description} />
      </ListCard>
      {advice && (
        <AdviceNotice message={advice} isTip={session.endReason === 'car'} />
      )}
    </>
  );
}
