import { buildDisplay, setUpNotifier } from './notifierSupport';

test('on Android, an HTML line break separates a warning from the readings', async () => {
  const { notifier, getLastPayload } = setUpNotifier('android');

  await notifier.show(buildDisplay({ warningText: 'Not connected.' }));

  expect(getLastPayload().android.style.text).toBe(
    'Not connected.<br>100.0 kW · 13 min left',
  );
});
