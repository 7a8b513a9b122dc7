import { fireEvent, screen } from '@testing-library/react-native';
import { buildCurveCsv } from '../../../dev/history/buildCurveCsv';
import {
  SHORT_ENTRY,
  buildHistoryScenario,
} from '../../support/historySupport';
import {
  advanceTimers,
  pressControl,
  renderApp,
} from '../../support/renderApp';

// The plot then spans x = 32 to 332.
const CHART_WIDTH = 370;

const RAMP_ENTRY = {
  csvText: buildCurveCsv(120, second => ({
    soc: 20 + second / 10,
    v: 400,
    a: 2 * second,
  })),
};

async function openSession(entry, preparePhone) {
  const { environment } = await renderApp({
    scenario: buildHistoryScenario([entry]),
  });
  preparePhone?.(environment.phone);
  await pressControl('History', 'tab');
  await pressControl(/No place recorded/);
}

function getScrubber() {
  fireEvent(screen.getByRole('img', { name: /^Chart/ }), 'layout', {
    nativeEvent: { layout: { width: CHART_WIDTH } },
  });
  return screen.getByRole('adjustable');
}

test('shows the end, the charger id and both limits', async () => {
  await openSession({ ...SHORT_ENTRY, endReason: 'user' });

  for (const text of [
    'Stopped by you',
    'DE*ABC*E1042*1',
    '480 V · 320 A',
    '920 V · 250 A',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('shows charger id 00 as not provided', async () => {
  await openSession({ ...SHORT_ENTRY, chargerId: '00' });

  expect(screen.getByText('Not provided')).toBeOnTheScreen();
});

test('explains a failed attempt that the adapter’s button ended', async () => {
  await openSession({
    startSoc: 5,
    endPhase: 'payment',
    endReason: 'adapterButton',
  });

  expect(
    screen.getByText('Stop button on the adapter was pressed.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Ended at step 2 of 5: payment')).toBeOnTheScreen();
});

test('gives advice and the raw code for a fault', async () => {
  await openSession({ endPhase: 'cableCheck', faultCode: 'insulation' });

  expect(screen.getByText(/wet or damaged/)).toBeOnTheScreen();
  expect(screen.getByText('Insulation')).toBeOnTheScreen();
});

test('names a gap and shows the energy as a lower bound', async () => {
  await openSession({
    csvText: buildCurveCsv(600, second =>
      second > 60 && second < 540 ? null : { soc: 50, v: 400, a: 250 },
    ),
  });

  expect(screen.getByText('8 min without readings')).toBeOnTheScreen();
  expect(screen.getByText('Added, at least')).toBeOnTheScreen();
});

test('keeps the totals when the log file is missing', async () => {
  await openSession(RAMP_ENTRY, phone => phone.updateState({ files: {} }));

  expect(screen.getByText('This session’s log is missing')).toBeOnTheScreen();
  expect(screen.getByText('96.0 kW')).toBeOnTheScreen();
});

test('explains an unreadable entry', async () => {
  await openSession({ bytesHex: 'ffff' });

  expect(screen.getByText('This log can’t be read')).toBeOnTheScreen();
});

describe('the chart', () => {
  test.each(['Current', 'Voltage'])(
    'switches to %s against the car’s request',
    async name => {
      await openSession(SHORT_ENTRY);

      await pressControl(name, 'radio');

      expect(
        screen.getByRole('img', {
          name: new RegExp(`${name} peaked.*Car asks peaked`),
        }),
      ).toBeOnTheScreen();
    },
  );

  test('reads out the sample under a moving touch', async () => {
    await openSession(RAMP_ENTRY);
    const scrubber = getScrubber();

    fireEvent(scrubber, 'responderGrant', {
      nativeEvent: { pageX: 60, locationX: 32 },
    });
    fireEvent(scrubber, 'responderMove', { nativeEvent: { pageX: 210 } });

    expect(screen.getByText('1:00 · 48.0 kW · 26%')).toBeOnTheScreen();
  });

  test('steps through the samples with a screen reader', async () => {
    await openSession(RAMP_ENTRY);
    const scrubber = getScrubber();

    fireEvent(scrubber, 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(scrubber).toHaveAccessibilityValue({ text: '0:07 · 5.6 kW · 21%' });
  });
});

describe('the conversation', () => {
  async function openConversation(entry) {
    await openSession(entry);
    await pressControl(/Charger–car conversation/);
    await advanceTimers(100);
  }

  test('shows which step failed', async () => {
    await openConversation({ endPhase: 'cableCheck', faultCode: 'insulation' });

    expect(screen.getByLabelText(/^Payment, done/)).toBeOnTheScreen();
    expect(
      screen.getByLabelText(
        'Cable check, failed, The session ended here after 38 s',
      ),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Charging, not started/)).toBeOnTheScreen();
  });

  test('says why the car stopped', async () => {
    await openConversation(SHORT_ENTRY);

    expect(
      screen.getByText('The battery reached its charge limit.'),
    ).toBeOnTheScreen();
  });

  test('says so when the log gives no reason', async () => {
    await openConversation({ ...SHORT_ENTRY, isTruncated: true });

    expect(screen.getByText('No reason was given')).toBeOnTheScreen();
  });

  test('leads to the raw messages', async () => {
    await openConversation(SHORT_ENTRY);

    await pressControl(/Raw messages/);

    expect(screen.getByText('CHM · 1826F456#010100')).toBeOnTheScreen();
  });
});
