import { MetricsCard } from '../layout/MetricsCard';
import { describeReading } from './describeReading';

/** A MetricsCard for readings that can become stale. */
export function ReadingsCard({ metrics, isStale }) {
  const spokenMetrics = metrics.map(({ label, value }) => ({
    label,
    value,
    spokenText: describeReading(`${label} ${value}`, isStale),
  }));
  return <MetricsCard metrics={spokenMetrics} isDimmed={isStale} />;
}
