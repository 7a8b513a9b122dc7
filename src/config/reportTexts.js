const QUEUED = { title: 'Report queued', tone: 'caution' };

/** By the result of `selectReportProgress`. */
export const PROGRESS_MESSAGES = {
  sending: {
    icon: 'cloud-upload-outline',
    title: 'Sending your report…',
    message: 'It’s saved on your phone. You can leave this screen.',
  },
  awaitingLog: {
    ...QUEUED,
    icon: 'bluetooth-transfer',
    message:
      'Stay near the adapter. The report will be sent once the log is downloaded.',
  },
  offline: {
    ...QUEUED,
    icon: 'cloud-off-outline',
    message:
      'It’s saved on your phone and will be sent when you’re back online.',
  },
  retrying: {
    ...QUEUED,
    icon: 'cloud-refresh-outline',
    message:
      'It hasn’t reached us yet. It’s saved, and the app tries again by itself.',
  },
  rateLimited: {
    ...QUEUED,
    icon: 'clock-outline',
    message:
      'You’ve sent a lot of reports in a short time. This one is saved and will be sent later.',
  },
  signInRequired: {
    ...QUEUED,
    icon: 'account-clock-outline',
    message:
      'It’s saved on your phone. To send it, sign in again with the same email.',
  },
  sent: {
    icon: 'check-bold',
    tone: 'accent',
    title: 'Report sent',
    message:
      'Thank you. Our support team has it and will look into what happened.',
  },
  failed: {
    icon: 'cloud-alert-outline',
    tone: 'danger',
    title: 'Couldn’t send your report',
    message:
      'It didn’t get through after 3 tries. It’s still saved, so you can retry any time.',
  },
};

export const REJECTED_MESSAGE =
  'Voltspan didn’t accept it. It’s still saved. Check for an app update, then retry.';

/** By the `logState` of `useAttachedSession`. */
export const LOG_TEXTS = {
  included: { value: 'Included' },
  downloading: { value: 'Downloading…' },
  omitted: { value: 'Not included' },
  onAdapter: {
    value: 'Not included',
    title: 'The log is still on the adapter',
    message:
      'Plug the adapter in and stay nearby to add it. Or send now with what your phone saw.',
  },
  missing: {
    value: 'Not included',
    title: 'The log isn’t on this phone',
    message: 'You can still send your description and the session’s totals.',
  },
};
