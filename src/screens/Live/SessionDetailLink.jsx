import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { describeProgress } from '../../domain/history/sessionOutcome';
import { buildSessionKey } from '../../domain/session/sessionKey';
import { useOpenSession } from '../../hooks/useOpenSession';
import { useStoredSession } from '../../hooks/useStoredSession';

/** Appears once the session that `summary` describes is stored. */
export function SessionDetailLink({ summary }) {
  const { session } = useStoredSession(buildSessionKey(summary));
  const openSession = useOpenSession();
  if (!session) {
    return null;
  }
  return (
    <ListCard>
      <ListRow
        icon="history"
        title="Session details"
        subtitle={describeProgress(session)}
        onPress={() => openSession(session.key)}
      />
    </ListCard>
  );
}
