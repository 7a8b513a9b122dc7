import { useState } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { formatAge } from '../../utils/formatTime';
import { StatusLine } from './StatusLine';

// Well under a second, because the interval is not aligned with the sample.
const REFRESH_INTERVAL_MS = 250;

export function StaleLine({ lastSampleAt }) {
  const nowMs = useCurrentTime(REFRESH_INTERVAL_MS);
  const ageText =
    lastSampleAt === null
      ? 'No readings yet.'
      : `Last update ${formatAge(nowMs - lastSampleAt)}.`;
  // Announcing every change of the age would interrupt all other speech.
  const [initialAgeText] = useState(ageText);
  useAnnouncement(`Readings are not live. ${initialAgeText}`);

  return (
    <StatusLine
      icon="information-outline"
      title={ageText}
      detail="The adapter stays in control."
      isWarning
    />
  );
}
