// Wording that several screens share.

export const STORAGE_FULL_MESSAGE =
  'Your phone may be out of storage. Free up some space and try again.';

export const STORAGE_UNREADABLE_MESSAGE =
  'Your phone’s storage didn’t respond. Nothing was deleted.';
