import { StatusLine } from '../common/StatusLine';

export function SafetyNote({ runningVersion }) {
  return (
    <StatusLine
      icon="shield-check-outline"
      color="textSecondary"
      detail={`Keep your phone near the adapter. If the transfer breaks, version ${runningVersion} keeps running.`}
    />
  );
}
