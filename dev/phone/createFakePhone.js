import mitt from 'mitt';

function createInitialState() {
  return {
    records: {},
    secrets: {},
    files: {},
    directories: {},
    // Statuses of react-native-permissions; 'denied' means not yet asked.
    permissions: {
      bluetooth: 'denied',
      location: 'denied',
      notifications: 'denied',
    },
    permissionAnswers: {
      bluetooth: 'granted',
      location: 'granted',
      notifications: 'granted',
    },
    location: { lat: 52.0712, lon: 12.7461 },
    batteryLevel: 0.8,
    appState: 'active',
    isOnline: true,
    isDiskFull: false,
    isKeychainLocked: false,
    initialUrl: null,
  };
}

/**
 * One run of the app. After `terminate()`, as in a terminated process,
 * no library call completes and no callback fires.
 */
function createAppProcess(events) {
  const controller = new AbortController();
  const { signal } = controller;
  const subscriptions = new Set();

  signal.addEventListener('abort', () => {
    subscriptions.forEach(subscription => subscription.remove());
  });

  return {
    signal,
    subscriptions,
    timeoutIds: new Set(),
    hasWakeLock: false,

    terminate: () => controller.abort(),

    /** Resolves while the process runs; after termination it never settles. */
    waitIfTerminated: () =>
      signal.aborted ? new Promise(() => {}) : Promise.resolve(),

    subscribe(eventName, handler) {
      const subscription = {
        remove() {
          events.off(eventName, handler);
          subscriptions.delete(subscription);
        },
      };
      events.on(eventName, handler);
      subscriptions.add(subscription);
      return subscription;
    },
  };
}

/**
 * The state of a phone that outlives the app: storage, permissions, network.
 *
 * `events` emits 'change' after each change of `state`, 'storageRead' and
 * 'storageWrite' before each access, and 'urlOpened' for the system browser.
 * `calls` records what the app asked the system to do.
 */
export function createFakePhone({ platform, savedState }) {
  const events = mitt();
  const phone = {
    platform,
    events,
    state: { ...createInitialState(), ...savedState },
    calls: {
      haptics: [],
      openedUrls: [],
      permissionRequests: [],
      openSettingsCount: 0,
    },
    appProcess: null,

    updateState(changes) {
      Object.assign(phone.state, changes);
      events.emit('change', changes);
    },

    launchProcess() {
      phone.appProcess?.terminate();
      phone.appProcess = createAppProcess(events);
      return phone.appProcess;
    },
  };
  return phone;
}
