import { hasCharged } from '../../domain/session/sessionRecord';
import { selectIsForeground } from '../slices/phoneSlice';
import { selectPreferences } from '../slices/preferencesSlice';
import { selectIsSimulated, selectSessionRecord } from '../slices/sessionSlice';
import { selectPhase } from './sessionSelectors';

/** Unix milliseconds, or null while the driver is not in the program. */
export function selectDiagnosticsJoinedAt(state) {
  const { diagnosticsOptIn, diagnosticsJoinedAt } = selectPreferences(state);
  return diagnosticsOptIn ? diagnosticsJoinedAt : null;
}

/**
 * Whether the latest session is a real charge that ended without a fault. A new
 * session replaces that record, so the prompt can never cover Stop.
 */
export function selectCanShowDiagnosticsPrompt(state) {
  const record = selectSessionRecord(state);
  return (
    record?.state === 'ended' &&
    hasCharged(record) &&
    selectPhase(state) !== 'fault' &&
    !selectIsSimulated(state) &&
    selectIsForeground(state)
  );
}
