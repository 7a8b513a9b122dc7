import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Badge } from '../common/Badge';

const BADGES = {
  idle: { label: 'Connected', icon: 'bluetooth' },
  handshake: { label: 'Preparing', icon: 'swap-horizontal' },
  readyToStart: { label: 'Ready to start', icon: 'play' },
  payment: { label: 'Pay at the charger', icon: 'credit-card-outline' },
  cableCheck: { label: 'Checking the cable', icon: 'shield-search' },
  precharge: { label: 'Starting', icon: 'lightning-bolt-outline' },
  charging: { label: 'Charging', icon: 'lightning-bolt', tone: 'accent' },
  stopping: { label: 'Stopping', icon: 'timer-sand' },
  reconnecting: {
    label: 'Reconnecting…',
    icon: 'bluetooth-connect',
    tone: 'caution',
  },
  ended: { label: 'Ended', icon: 'flag-checkered' },
  fault: { label: 'Fault', icon: 'alert-circle-outline', tone: 'danger' },
};

/** Renders nothing for a `phase` without a connection or a session. */
export function PhaseBadge({ phase }) {
  const badge = BADGES[phase];
  useAnnouncement(badge?.label);
  return badge ? <Badge {...badge} /> : null;
}
