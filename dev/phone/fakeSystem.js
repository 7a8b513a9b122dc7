export function createFakeBackgroundTimer(appProcess) {
  const { signal, timeoutIds } = appProcess;

  function removeTimeout(timeoutId) {
    clearTimeout(timeoutId);
    timeoutIds.delete(timeoutId);
  }

  signal.addEventListener('abort', () => timeoutIds.forEach(removeTimeout));

  return {
    clearTimeout: removeTimeout,

    setTimeout(callback, delayMs) {
      if (signal.aborted) {
        return null;
      }
      const timeoutId = setTimeout(() => {
        timeoutIds.delete(timeoutId);
        callback();
      }, delayMs);
      timeoutIds.add(timeoutId);
      return timeoutId;
    },

    start() {
      appProcess.hasWakeLock = true;
    },

    stop() {
      appProcess.hasWakeLock = false;
    },
  };
}

function subscribeToState(appProcess, key, listener) {
  return appProcess.subscribe('change', changes => {
    if (key in changes) {
      listener(changes[key]);
    }
  });
}

export function createFakeAppState(phone, appProcess) {
  return {
    get currentState() {
      return phone.state.appState;
    },
    addEventListener: (eventName, listener) =>
      subscribeToState(appProcess, 'appState', listener),
  };
}

export function createFakeNetInfo(phone, appProcess) {
  return {
    configure() {},

    addEventListener(listener) {
      const notifyListener = isConnected => listener({ isConnected });
      appProcess
        .waitIfTerminated()
        .then(() => notifyListener(phone.state.isOnline));
      return subscribeToState(appProcess, 'isOnline', notifyListener).remove;
    },
  };
}

export function createFakeLinking(phone, appProcess) {
  return {
    getInitialURL: async () => phone.state.initialUrl,

    addEventListener: (eventName, listener) =>
      appProcess.subscribe('deepLink', url => listener({ url })),

    async openURL(url) {
      phone.calls.openedUrls.push(url);
      phone.events.emit('urlOpened', url);
    },
  };
}
