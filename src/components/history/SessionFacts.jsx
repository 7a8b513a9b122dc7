import {
  describeProgress,
  explainStoredSession,
} from '../../domain/history/sessionOutcome';
import { formatChargerId } from '../../domain/session/chargerId';
import { formatIdentifier } from '../../utils/formatIdentifier';
import { formatLimits } from '../../utils/formatReadings';
import { KeyValueRow } from '../common/KeyValueRow';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';

/** @param hasEndRow False when the screen explains the end elsewhere. */
export function SessionFacts({ session, hasEndRow, onOpenConversation }) {
  const { carMaxV, carMaxA, chargerMaxV, chargerMaxA } = session.limits;
  return (
    <ListCard>
      {hasEndRow && (
        <KeyValueRow
          label="End reason"
          value={explainStoredSession(session).title}
        />
      )}
      {session.faultCode && (
        <KeyValueRow
          label="Fault code"
          value={formatIdentifier(session.faultCode)}
        />
      )}
      <KeyValueRow
        label="Charger ID"
        value={formatChargerId(session.chargerId)}
      />
      <KeyValueRow label="Car maximum" value={formatLimits(carMaxV, carMaxA)} />
      <KeyValueRow
        label="Charger maximum"
        value={formatLimits(chargerMaxV, chargerMaxA)}
      />
      <ListRow
        title="Charger–car conversation"
        subtitle={describeProgress(session)}
        onPress={onOpenConversation}
      />
    </ListCard>
  );
}
