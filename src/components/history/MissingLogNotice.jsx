import { Notice } from '../common/Notice';

export function MissingLogNotice() {
  return (
    <Notice
      tone="warning"
      icon="file-alert-outline"
      title="This session’s log is missing"
      message="Its file is no longer on this phone, so the chart and the messages can’t be shown. The totals are still correct."
    />
  );
}
