import { useSelector } from 'react-redux';
import {
  selectSessionByKey,
  selectSiteById,
} from '../store/slices/historySlice';

/** Returns the stored session with `sessionKey` and its site. Each may be null. */
export function useStoredSession(sessionKey) {
  const session = useSelector(state => selectSessionByKey(state, sessionKey));
  const site = useSelector(state => selectSiteById(state, session?.siteId));
  return { session, site };
}
