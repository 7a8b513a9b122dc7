import { useState } from 'react';
import { useAgeText } from '../../hooks/useAgeText';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { StatusLine } from '../common/StatusLine';

export function StaleLine({ lastSampleAt }) {
  const ageText = useAgeText(lastSampleAt);
  const title = ageText ? `Last update ${ageText}.` : 'No readings yet.';
  // Announcing every change of the age would interrupt all other speech.
  const [initialTitle] = useState(title);
  useAnnouncement(`Readings are not live. ${initialTitle}`);

  return (
    <StatusLine
      icon="information-outline"
      title={title}
      detail="The adapter stays in control."
      color="warning"
    />
  );
}
