import { useSelector } from 'react-redux';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { PhaseBadge } from '../../components/live/PhaseBadge';
import { PHASE_LABELS } from '../../config/sessionTexts';
import { decodeChargerId } from '../../domain/session/chargerId';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { selectLabeledPhase } from '../../store/selectors/autoChargeSelectors';
import {
  selectIsStale,
  selectSession,
} from '../../store/selectors/sessionSelectors';
import { selectPairedAdapter } from '../../store/slices/adapterSlice';
import { formatInlineDateTime } from '../../utils/formatTime';

export function AdapterHeader() {
  const adapter = useSelector(selectPairedAdapter);
  const phase = useSelector(selectLabeledPhase);
  const isStale = useSelector(selectIsStale);
  const chargerId = useSelector(state => selectSession(state)?.chargerId);
  const nowMs = useCurrentTime();

  if (!(phase in PHASE_LABELS)) {
    const lastSeenText = formatInlineDateTime(adapter.lastSeenAt, nowMs);
    return (
      <ScreenHeader
        title={adapter.name}
        subtitle={`Last seen ${lastSeenText}`}
      />
    );
  }
  return (
    <ScreenHeader
      title={adapter.name}
      subtitle={decodeChargerId(chargerId) ?? adapter.serial}
      trailing={<PhaseBadge phase={isStale ? 'reconnecting' : phase} />}
    />
  );
}
