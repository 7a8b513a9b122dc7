import { PHASE_LABELS } from '../../config/sessionTexts';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Badge } from '../common/Badge';

const BADGE_STYLES = {
  idle: { icon: 'bluetooth' },
  handshake: { icon: 'swap-horizontal' },
  readyToStart: { icon: 'play' },
  payment: { icon: 'credit-card-outline' },
  autoCharge: { icon: 'flash-auto' },
  cableCheck: { icon: 'shield-search' },
  precharge: { icon: 'lightning-bolt-outline' },
  charging: { icon: 'lightning-bolt', tone: 'accent' },
  stopping: { icon: 'timer-sand' },
  reconnecting: { icon: 'bluetooth-connect', tone: 'caution' },
  ended: { icon: 'flag-checkered' },
  fault: { icon: 'alert-circle-outline', tone: 'danger' },
};

export function PhaseBadge({ phase }) {
  const label = PHASE_LABELS[phase];
  useAnnouncement(label);
  return <Badge label={label} {...BADGE_STYLES[phase]} />;
}
