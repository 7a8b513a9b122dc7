import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { isAdapterFault } from '../../domain/uploads/sessionSnapshot';
import { useServices } from '../../hooks/useServices';
import { useStoredSession } from '../../hooks/useStoredSession';
import { selectIsLogPending } from '../../store/selectors/uploadSelectors';

function useIsLogFileMissing(logBlobRef) {
  const { sessionRepository } = useServices();
  const [isMissing, setIsMissing] = useState(false);
  useEffect(() => {
    if (logBlobRef) {
      sessionRepository.hasLog(logBlobRef).then(
        hasLog => setIsMissing(!hasLog),
        () => setIsMissing(true),
      );
    }
  }, [logBlobRef, sessionRepository]);
  return !logBlobRef || isMissing;
}

/**
 * What a report would attach if it were sent now. The stored session replaces
 * the snapshot as soon as History has it.
 *
 * @returns {{session: object, site: ?object, logState: 'included'|'missing'|'downloading'|'onAdapter'|'omitted'}}
 */
export function useAttachedSession(sessionSnapshot) {
  const { session, site } = useStoredSession(sessionSnapshot.key);
  const isFileMissing = useIsLogFileMissing(session?.logBlobRef);
  const isPending = useSelector(state =>
    selectIsLogPending(state, sessionSnapshot),
  );

  function getLogState() {
    if (session) {
      return isFileMissing ? 'missing' : 'included';
    }
    if (isAdapterFault(sessionSnapshot)) {
      return 'omitted';
    }
    return isPending ? 'downloading' : 'onAdapter';
  }

  return { session: session ?? sessionSnapshot, site, logState: getLogState() };
}
