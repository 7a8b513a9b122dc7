import { selectReports } from '../../../src/store/selectors/uploadSelectors';
import { RESPONSE_MS } from '../../support/accountSupport';
import { advanceTimers, launchStore } from '../../support/launchStore';
import {
  ALL_ATTEMPTS_MS,
  buildReportScenario,
  getUpload,
  reportSession,
  terminateAtWrite,
} from '../../support/uploadSupport';

const scenario = buildReportScenario();

// Write 0 is the report itself. Until it completes, the form keeps the text.
test.each([
  ['the deletion of the draft', 1],
  ['the failed attempt', 2],
  ['the sent status', 3],
])(
  'stores one report when the app ends before it writes %s',
  async (title, writeIndex) => {
    const { store, controls, environment, restartApp } = await launchStore({
      scenario,
    });
    controls.setBackendFault('sendReport', { status: 500, count: 1 });
    const processSignal = terminateAtWrite(environment, writeIndex);
    reportSession(store);
    await advanceTimers(ALL_ATTEMPTS_MS);
    expect(processSignal.aborted).toBe(true);

    const nextStore = await restartApp({ startupMs: ALL_ATTEMPTS_MS });

    expect(selectReports(nextStore.getState())).toMatchObject([
      { status: 'sent' },
    ]);
    expect(controls.getBackendState().reports).toHaveLength(1);
  },
);

test('counts attempts across a restart', async () => {
  const { store, controls, restartApp } = await launchStore({ scenario });
  controls.setBackendFault('sendReport', { status: 500 });
  const id = await reportSession(store);

  const nextStore = await restartApp({ startupMs: ALL_ATTEMPTS_MS });

  expect(getUpload(nextStore, id).status).toBe('failed');
  expect(controls.getBackendRequests('sendReport')).toHaveLength(3);
});

test('sends a queued report once when the disk is too full to record that', async () => {
  const { store, controls } = await launchStore({ scenario });
  controls.setOnline(false);
  const id = await reportSession(store);
  controls.setDiskFull(true);

  controls.setOnline(true);
  await advanceTimers(ALL_ATTEMPTS_MS);

  expect(getUpload(store, id).status).toBe('sent');
  expect(controls.getBackendRequests('sendReport')).toHaveLength(1);
});

test('an unreadable record does not block the others', async () => {
  const { store, controls, environment, restartApp } = await launchStore({
    scenario,
  });
  controls.setOnline(false);
  const corruptId = await reportSession(store);
  const id = await reportSession(store);
  environment.phone.state.records[`upload/${corruptId}`] = '{';

  await restartApp();
  controls.setOnline(true);
  await advanceTimers(RESPONSE_MS);

  expect(controls.getBackendState().reports).toMatchObject([{ id }]);
});
