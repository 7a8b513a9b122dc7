const DENIED_STATUSES = ['refused', 'blocked'];

/**
 * On Android only a request reveals a denial, and a later check reports it as
 * 'requestable'. Returns `checkedStatus` unless it would hide a known denial.
 */
export function mergePermissionCheck(knownStatus, checkedStatus) {
  return checkedStatus === 'requestable' &&
    DENIED_STATUSES.includes(knownStatus)
    ? knownStatus
    : checkedStatus;
}
