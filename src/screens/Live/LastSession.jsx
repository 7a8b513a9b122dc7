import { LastSessionCard } from '../../components/live/LastSessionCard';
import { formatSiteName } from '../../domain/history/chargerSites';
import { convertToLiveSummary } from '../../domain/history/storedSession';
import { buildSessionKey } from '../../domain/session/sessionKey';
import { useOpenSession } from '../../hooks/useOpenSession';
import { useSessionLog } from '../../hooks/useSessionLog';
import { useStoredSession } from '../../hooks/useStoredSession';
import { readSessionLog } from '../../store/thunks/sessionLogThunks';

/** Once the session is stored, its card names the site and opens Session Detail. */
function LinkedCard({ summary }) {
  const { session, site } = useStoredSession(buildSessionKey(summary));
  const openSession = useOpenSession();
  return (
    <LastSessionCard
      summary={summary}
      siteName={site && formatSiteName(site)}
      onPress={session ? () => openSession(session.key) : undefined}
    />
  );
}

function UnobservedSessionCard({ session }) {
  const { log } = useSessionLog(session, readSessionLog);
  return (
    <LinkedCard
      summary={convertToLiveSummary(session, log?.chartSeries ?? [])}
    />
  );
}

/** @param unobservedSession A session after `summary` that the phone knows only from the log. */
export function LastSession({ summary, unobservedSession }) {
  return unobservedSession ? (
    <UnobservedSessionCard session={unobservedSession} />
  ) : (
    <LinkedCard summary={summary} />
  );
}
