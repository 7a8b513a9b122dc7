import { screen } from '@testing-library/react-native';
import { seedHistory } from '../../../dev/history/seedHistory';
import { paired } from '../../../dev/scenarios/baseScenarios';
import { longHistory } from '../../../dev/scenarios/historyScenarios';
import { outOfRange } from '../../../dev/scenarios/liveScenarios';
import {
  DOWNLOAD_MS,
  LEIPZIG,
  SHORT_ENTRY,
  buildConstantCurve,
  buildHistoryScenario,
  buildLogScenario,
} from '../../support/historySupport';
import {
  advanceTimers,
  pressControl,
  renderApp,
} from '../../support/renderApp';

const LEIPZIG_ENTRY = {
  startedAt: '2027-01-07T17:10:00Z',
  csvText: buildConstantCurve({ durationSeconds: 180, amps: 250 }),
  site: { ...LEIPZIG, label: 'Leipzig Messe' },
};

async function openHistory(scenario) {
  const app = await renderApp({ scenario });
  await pressControl('History', 'tab');
  return app;
}

test('shows the month, site, date, energy and peak of a session', async () => {
  await openHistory(buildHistoryScenario([LEIPZIG_ENTRY]));

  expect(
    screen.getByRole('heading', { name: 'January 2027' }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: /Leipzig Messe/ }),
  ).toHaveTextContent(/7 Jan, 18:10.*5\.0 kWh.*100\.0 kW/);
});

test('lists two sessions of an unset clock in log order, with an unknown date', async () => {
  await openHistory(
    buildLogScenario(
      [40, 60].map(peakPowerKw => ({
        ...SHORT_ENTRY,
        startedAt: null,
        peakPowerKw,
      })),
    ),
  );

  const rows = screen.getAllByRole('button', { name: /Date unknown/ });
  expect(rows).toHaveLength(2);
  expect(rows[0]).toHaveTextContent(/60\.0 kW/);
  expect(rows[1]).toHaveTextContent(/40\.0 kW/);
});

test('shows the progress of a download, then its result', async () => {
  const { controls } = await openHistory(paired);
  controls.addLogEntry();
  controls.addLogEntry();

  await pressControl('Download log');
  expect(
    screen.getByRole('progressbar', { name: 'Downloading session 1 of 2' }),
  ).toBeOnTheScreen();
  await advanceTimers(DOWNLOAD_MS);

  expect(screen.getByText('Up to date · 2 new sessions')).toBeOnTheScreen();
});

test('answers Download log without a connection', async () => {
  await openHistory(outOfRange);

  await pressControl('Download log');

  expect(screen.getByText('Adapter not connected')).toBeOnTheScreen();
});

test('says what to do when the disk is full', async () => {
  const { controls } = await openHistory(paired);
  controls.addLogEntry(SHORT_ENTRY);
  controls.setDiskFull(true);

  await pressControl('Download log');

  expect(screen.getByText(/Free up some space/)).toBeOnTheScreen();
});

test('opens a long history without reading storage or rendering every row', async () => {
  const { environment } = await renderApp({ scenario: longHistory });
  await advanceTimers(DOWNLOAD_MS);
  const handleRead = jest.fn();
  environment.phone.events.on('storageRead', handleRead);

  await pressControl('History', 'tab');

  expect(screen.getByText('2,000')).toBeOnTheScreen();
  expect(screen.getAllByText(/→/).length).toBeLessThan(50);
  expect(handleRead).not.toHaveBeenCalled();
});

test('has no History link on Welcome without sessions', async () => {
  await renderApp();

  expect(screen.queryByRole('button', { name: 'History' })).toBeNull();
});

test('leads from Welcome through History and the map to a session while unpaired', async () => {
  await renderApp({
    scenario: environment => seedHistory(environment, [LEIPZIG_ENTRY]),
  });

  await pressControl('History');
  await pressControl('Map');
  await pressControl(/Leipzig Messe, peak/);
  await pressControl(/Thu 7 Jan, 18:10/);

  expect(screen.getByText('Charger–car conversation')).toBeOnTheScreen();
});
