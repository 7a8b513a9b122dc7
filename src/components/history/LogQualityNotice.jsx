import { formatDuration } from '../../utils/formatTime';
import { Notice } from '../common/Notice';

/** Says what a session's log lacks, if anything. */
export function LogQualityNotice({
  session: { logStatus, hasCharged, gapMs },
}) {
  if (logStatus === 'corrupt') {
    return (
      <Notice
        tone="warning"
        icon="file-alert-outline"
        title="Part of this log is damaged"
        message="You’re seeing everything that could be read."
      />
    );
  }
  if (hasCharged && gapMs > 0) {
    return (
      <Notice
        title={`${formatDuration(gapMs)} without readings`}
        message="The adapter recorded nothing for that time, so your car may have received more energy than shown."
      />
    );
  }
  return null;
}
