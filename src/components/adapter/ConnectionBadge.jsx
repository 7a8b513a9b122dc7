import { Badge } from '../common/Badge';

export function ConnectionBadge({ isConnected }) {
  return isConnected ? (
    <Badge label="Connected" icon="bluetooth" tone="success" />
  ) : (
    <Badge label="Not connected" icon="bluetooth-off" tone="neutral" />
  );
}
