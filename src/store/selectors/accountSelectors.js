import { selectIsSignedIn, selectLinkedAdapters } from '../slices/accountSlice';
import { selectPairedAdapter } from '../slices/adapterSlice';
import { selectIsConnected } from '../slices/connectionSlice';
import {
  selectIsForeground,
  selectIsOnline,
  selectIsStarted,
} from '../slices/phoneSlice';

/**
 * Whether the paired adapter is linked to the account.
 *
 * @returns {'linked'|'notLinked'|'unknown'}
 */
export function selectAccountLinkStatus(state) {
  const links = selectLinkedAdapters(state);
  if (links === null) {
    return 'unknown';
  }
  const serial = selectPairedAdapter(state)?.serial;
  return links.some(link => link.serial === serial) ? 'linked' : 'notLinked';
}

export function selectCanLinkAdapter(state) {
  return selectIsOnline(state) && selectIsConnected(state);
}

/** Data that only screens show is requested each time that this turns true. */
export function selectCanRefreshAccountData(state) {
  return (
    selectIsStarted(state) &&
    selectIsSignedIn(state) &&
    selectIsOnline(state) &&
    selectIsForeground(state)
  );
}
