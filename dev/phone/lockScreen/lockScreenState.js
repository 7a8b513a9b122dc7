const INITIAL_STATE = {
  /** Notifee payloads by id, each with its `postedAt`. */
  notifications: {},
  channels: [],
  categories: [],
  foregroundServiceId: null,
  /** `{sessionKey, content, staleAt}`, or with `dismissAt` once it has ended. */
  activity: null,
  /** Actions that wait for the app process that they launch. */
  pendingEvents: [],
  pendingStopRequests: [],
  detectionDeviceId: null,
  areActivitiesEnabled: true,
  isBatteryOptimized: true,
};

/** What the system holds for the app. It outlives the app process. */
export function getLockScreenState(phone) {
  return phone.state.lockScreen ?? INITIAL_STATE;
}

export function updateLockScreenState(phone, changes) {
  phone.updateState({
    lockScreen: { ...getLockScreenState(phone), ...changes },
  });
}

export function removeNotification(phone, id) {
  const notifications = { ...getLockScreenState(phone).notifications };
  if (id in notifications) {
    delete notifications[id];
    updateLockScreenState(phone, { notifications });
  }
}

/** Removes and returns the entries of the queue `queueName`. */
export function drainQueue(phone, queueName) {
  const entries = getLockScreenState(phone)[queueName];
  if (entries.length > 0) {
    updateLockScreenState(phone, { [queueName]: [] });
  }
  return entries;
}
