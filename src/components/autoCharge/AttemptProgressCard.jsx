import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ProgressBar } from '../common/ProgressBar';

/** Renders nothing unless the attempt is in progress. */
export function AttemptProgressCard({ attempt: { status, networkName } }) {
  const stage = {
    searching: { progress: 0.15, text: 'Looking up the charger' },
    pending: { progress: 0.4, text: `Asking ${networkName}` },
    forwarded: { progress: 0.65, text: 'Waiting for the charger to answer' },
    accepted: { progress: 0.9, text: 'Accepted. Waiting for it to begin' },
  }[status];

  return (
    stage && (
      <Card>
        <AppText weight="semiBold">{stage.text}</AppText>
        <ProgressBar progress={stage.progress} label="Auto Charge progress" />
      </Card>
    )
  );
}
