import {
  buildDisplay,
  flushPromises,
  PROMPT,
  SESSION_KEY,
  setUpNotifier,
  UPDATED_AT,
} from './notifierSupport';

describe('on Android', () => {
  test('the charging display is a public notification of the foreground service', async () => {
    const { notifier, getLastPayload, AndroidStyle, AndroidVisibility } =
      setUpNotifier('android');

    await notifier.show(buildDisplay());

    expect(getLastPayload()).toMatchObject({
      title: 'Charging · 62%',
      body: '100.0 kW · 13 min left',
      android: {
        asForegroundService: true,
        autoCancel: false,
        visibility: AndroidVisibility.PUBLIC,
        style: { type: AndroidStyle.BIGTEXT },
        progress: { current: 62, max: 100 },
        actions: [{ title: 'Stop', pressAction: { id: 'stop' } }],
      },
    });
  });

  test('no foreground service starts without the Bluetooth permission', async () => {
    const { notifier, permissions, getLastPayload } = setUpNotifier('android');
    permissions.checkPermission.mockResolvedValue('requestable');

    await notifier.show(buildDisplay());

    expect(getLastPayload().android.asForegroundService).toBe(false);
  });

  test.each([0, 100, null])(
    'Notifee accepts a battery level of %s',
    async socPercent => {
      const { notifier, getLastPayload } = setUpNotifier('android');

      await notifier.show(buildDisplay({ socPercent, canStop: false }));

      expect(getLastPayload().android.asForegroundService).toBe(true);
    },
  );

  test('only the charging channel is silent', async () => {
    const { notifier, NotifeeApiModule, AndroidImportance } =
      setUpNotifier('android');

    await notifier.show(PROMPT);

    const [channels] = NotifeeApiModule.createChannels.mock.lastCall;
    const isAudible = ({ sound, importance }) =>
      sound && importance === AndroidImportance.HIGH;
    expect(channels.filter(channel => !isAudible(channel))).toMatchObject([
      {
        id: 'charging',
        importance: AndroidImportance.DEFAULT,
        vibration: false,
      },
    ]);
  });

  test('the end stops the service and shows a dismissible notification', async () => {
    const { notifier, NotifeeApiModule, getLastPayload } =
      setUpNotifier('android');

    await notifier.show(buildDisplay({ phase: 'ended', canStop: false }));

    expect(NotifeeApiModule.stopForegroundService).toHaveBeenCalled();
    expect(getLastPayload().android).toMatchObject({
      asForegroundService: false,
      ongoing: false,
    });
  });

  test.each([
    ['start', [[{ type: 'start', sessionKey: SESSION_KEY }]]],
    ['stop', []],
    ['default', []],
  ])(
    'the initial notification with action %s yields %j',
    async (id, expectedCalls) => {
      const { notifier, NotifeeApiModule } = setUpNotifier('android');
      NotifeeApiModule.getInitialNotification.mockResolvedValue({
        pressAction: { id },
        notification: { data: { sessionKey: SESSION_KEY } },
      });
      const handleAction = jest.fn();

      notifier.onAction(handleAction);
      await flushPromises();

      expect(handleAction.mock.calls).toEqual(expectedCalls);
    },
  );
});

describe('on iOS', () => {
  test("the prompt's category has Start, which opens the app, and Dismiss", async () => {
    const { notifier, NotifeeApiModule, getLastPayload } = setUpNotifier('ios');

    await notifier.show(PROMPT);

    const [categories] =
      NotifeeApiModule.setNotificationCategories.mock.lastCall;
    expect(
      categories.find(({ id }) => id === getLastPayload().ios.categoryId)
        .actions,
    ).toMatchObject([
      { id: 'start', foreground: true },
      { id: 'dismiss', foreground: false },
    ]);
  });

  test('the Live Activity turns stale 30 s after its readings', async () => {
    const { notifier, LiveActivity, NotifeeApiModule } = setUpNotifier('ios');

    await notifier.show(buildDisplay());

    expect(LiveActivity.showActivity).toHaveBeenCalledWith(
      SESSION_KEY,
      expect.any(String),
      UPDATED_AT + 30_000,
    );
    expect(NotifeeApiModule.displayNotification).not.toHaveBeenCalled();
  });

  test('a refused Live Activity becomes a passive notification', async () => {
    const { notifier, LiveActivity, getLastPayload } = setUpNotifier('ios');
    LiveActivity.showActivity.mockRejectedValue(
      new Error('Target is not foreground'),
    );

    await notifier.show(buildDisplay());

    expect(getLastPayload()).toMatchObject({
      body: '100.0 kW · 13 min left · as of 14:32',
      ios: { categoryId: 'stop', interruptionLevel: 'passive' },
    });
  });

  test('cancel waits for the update before it', async () => {
    const { notifier, LiveActivity } = setUpNotifier('ios');
    LiveActivity.showActivity.mockReturnValue(new Promise(() => {}));

    notifier.show(buildDisplay());
    notifier.cancel('charging');
    await flushPromises();

    expect(LiveActivity.removeActivities).not.toHaveBeenCalled();
  });

  test('a failed operation does not block the next one', async () => {
    const { notifier, NotifeeApiModule } = setUpNotifier('ios');
    NotifeeApiModule.displayNotification.mockRejectedValueOnce(
      new Error('Notifications are not allowed'),
    );
    console.warn.mockImplementationOnce(() => {});

    await notifier.show(PROMPT);
    await notifier.show(PROMPT);

    expect(NotifeeApiModule.displayNotification).toHaveBeenCalledTimes(2);
  });

  test('the Stop intent is completed only after the handler has resolved', async () => {
    const waitForStopRequest = jest
      .fn(() => new Promise(() => {}))
      .mockResolvedValueOnce({ requestId: 'request', sessionKey: SESSION_KEY });
    const { notifier, LiveActivity } = setUpNotifier('ios', {
      LiveActivity: { waitForStopRequest },
    });
    let resolveHandler;

    notifier.onAction(() => new Promise(resolve => (resolveHandler = resolve)));
    await flushPromises();
    expect(LiveActivity.completeStopRequest).not.toHaveBeenCalled();

    resolveHandler();
    await flushPromises();
    expect(LiveActivity.completeStopRequest).toHaveBeenCalledWith('request');
  });

  test('a press on the body or on an action reaches the handler', async () => {
    const { notifier, default: Notifee, EventType } = setUpNotifier('ios');
    const onBackgroundEvent = jest.spyOn(Notifee, 'onBackgroundEvent');
    const handleAction = jest.fn();
    notifier.onAction(handleAction);
    const [emitEvent] = onBackgroundEvent.mock.lastCall;
    const notification = { data: { sessionKey: SESSION_KEY } };

    await emitEvent({
      type: EventType.PRESS,
      detail: { notification, pressAction: { id: 'default' } },
    });
    await emitEvent({
      type: EventType.ACTION_PRESS,
      detail: { notification, pressAction: { id: 'stop' } },
    });

    expect(handleAction.mock.calls).toEqual([
      [{ type: 'open' }],
      [{ type: 'stop', sessionKey: SESSION_KEY }],
    ]);
  });
});
