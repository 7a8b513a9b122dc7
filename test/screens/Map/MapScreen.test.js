import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import {
  HAMBURG,
  LEIPZIG,
  SHORT_ENTRY,
  buildHistoryScenario,
} from '../../support/historySupport';
import {
  advanceTimers,
  pressControl,
  renderApp,
} from '../../support/renderApp';

const MAP_SIZE = { width: 390, height: 760 };
const LEIPZIG_ENTRY = {
  ...SHORT_ENTRY,
  startedAt: '2027-01-07T17:10:00Z',
  peakPowerKw: 80,
  site: { ...LEIPZIG, label: 'Leipzig Messe' },
};
const HAMBURG_ENTRY = { ...SHORT_ENTRY, site: HAMBURG };

async function openMap({
  entries = [LEIPZIG_ENTRY],
  permission = 'granted',
  isMapAvailable = true,
} = {}) {
  const app = await renderApp({
    async scenario(environment) {
      await buildHistoryScenario(entries)(environment);
      environment.controls.setPermission('location', permission);
      environment.config.isMapAvailable = isMapAvailable;
    },
  });
  await pressControl('Map', 'tab');
  return app;
}

function listPins() {
  return screen.queryAllByRole('button', { name: /, peak/ });
}

test('lists the date and peak of each visit for a selected pin', async () => {
  await openMap({ entries: [LEIPZIG_ENTRY, HAMBURG_ENTRY] });

  await pressControl('Leipzig Messe, peak 80 kW');

  expect(
    screen.getByRole('heading', { name: 'Leipzig Messe' }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: /Thu 7 Jan, 18:10/ }),
  ).toHaveTextContent(/80\.0 kW/);
});

test.each([
  ['one pin', [LEIPZIG_ENTRY]],
  ['distant pins', [LEIPZIG_ENTRY, HAMBURG_ENTRY]],
])('fits %s into the view', async (description, entries) => {
  await openMap({ entries });

  fireEvent(screen.getByTestId('map'), 'layout', {
    nativeEvent: { layout: MAP_SIZE },
  });
  await advanceTimers(100);

  expect(listPins()).toHaveLength(entries.length);
  for (const pin of listPins()) {
    const { left, top } = StyleSheet.flatten(pin.props.style);
    expect(Math.abs(left / MAP_SIZE.width - 0.5)).toBeLessThan(0.4);
    expect(Math.abs(top / MAP_SIZE.height - 0.5)).toBeLessThan(0.4);
  }
});

test('gives a session without a location no pin', async () => {
  await openMap({ entries: [LEIPZIG_ENTRY, SHORT_ENTRY] });

  expect(listPins()).toHaveLength(1);
});

test('keeps the pins after the permission is revoked', async () => {
  await openMap({ permission: 'blocked' });

  expect(listPins()).toHaveLength(1);
});

test.each([
  [
    'no session has a location',
    { entries: [SHORT_ENTRY] },
    'No place recorded',
  ],
  ['the build has no map', { isMapAvailable: false }, 'Leipzig Messe'],
])('shows the list when %s', async (description, options, expectedHeading) => {
  await openMap(options);

  expect(screen.queryByTestId('map')).toBeNull();
  expect(
    screen.getByRole('heading', { name: expectedHeading }),
  ).toBeOnTheScreen();
});

test('asks for the permission on the empty map', async () => {
  const { controls } = await openMap({
    entries: [],
    permission: 'requestable',
  });

  await pressControl('Allow location');

  expect(controls.getPermission('location')).toBe('granted');
});

test('opens the system settings when the permission is blocked', async () => {
  const { environment } = await openMap({ entries: [], permission: 'blocked' });

  await pressControl('Open settings');

  expect(environment.phone.calls.openSettingsCount).toBe(1);
});

describe('renaming a site', () => {
  async function submitName(text) {
    await pressControl(/, peak/);
    await pressControl('Rename Leipzig Messe');
    fireEvent.changeText(screen.getByLabelText('Name'), text);
    await pressControl('Save');
  }

  test('stores the name without surplus spaces', async () => {
    const { restartApp } = await openMap();

    await submitName('  Messe   Nord ');
    await restartApp();
    await pressControl('History', 'tab');

    expect(screen.getByText(/Messe/).props.children).toBe('Messe Nord');
  });

  test('restores the coordinates for an empty name', async () => {
    await openMap();

    await submitName(' ');

    expect(
      screen.getByRole('heading', { name: '51.397° N, 12.403° E' }),
    ).toBeOnTheScreen();
  });

  test('refuses more than 60 characters', async () => {
    await openMap();

    await submitName('x'.repeat(61));

    expect(screen.getByText('Use 60 characters or fewer.')).toBeOnTheScreen();
  });

  test('keeps the typed name when it cannot be stored', async () => {
    const { controls } = await openMap();
    controls.setDiskFull(true);

    await submitName('Messe Nord');

    expect(screen.getByText(/Couldn’t save the name/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Messe Nord')).toBeOnTheScreen();
  });
});
