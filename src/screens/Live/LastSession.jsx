import { LastSessionCard } from '../../components/live/LastSessionCard';
import { formatSiteName } from '../../domain/chargerSites';
import {
  buildSessionKey,
  convertToLiveSummary,
} from '../../domain/storedSession';
import { useOpenSession } from '../../hooks/useOpenSession';
import { useSessionLog } from '../../hooks/useSessionLog';
import { useStoredSession } from '../../hooks/useStoredSession';
import { readSessionLog } from '../../store/thunks/sessionLogThunks';

/** Once the session is stored, its card names the place and opens Session Detail. */
export function LastSession({ summary }) {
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

/** The last session, when the phone knows it only from the adapter's log. */
export function LastLoggedSession({ session }) {
  const { log } = useSessionLog(session, readSessionLog);
  return (
    <LastSession
      summary={convertToLiveSummary(session, log?.chartSeries ?? [])}
    />
  );
}
