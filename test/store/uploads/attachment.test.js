import { selectSessionSummary } from '../../../src/store/selectors/sessionSelectors';
import { RESPONSE_MS } from '../../support/accountSupport';
import { LEIPZIG, SHORT_ENTRY } from '../../support/historySupport';
import { advanceTimers, launchStore } from '../../support/launchStore';
import { RECONNECTION_MS } from '../../support/sessionSupport';
import {
  buildReportScenario,
  DESCRIPTION,
  getLogHex,
  getUpload,
  listRequestBodies,
  reportSession,
} from '../../support/uploadSupport';

test('sends the description, the summary and the adapter’s bytes', async () => {
  const entry = {
    ...SHORT_ENTRY,
    site: LEIPZIG,
    startedAt: '2027-01-07T17:10:00.000Z',
    chargerId: 'DE*ABC*E7*1',
    carVin: 'LGXC74C41N0123456',
    endReason: 'adapterButton',
  };
  const { store, controls } = await launchStore({
    scenario: buildReportScenario([entry]),
  });

  await reportSession(store);

  const [body] = listRequestBodies(controls, 'sendReport');
  const { startedAt, chargerId, carVin, endReason } = entry;
  expect(body).toMatchObject({
    description: DESCRIPTION,
    contactBack: true,
    session: {
      serial: 'VS26-004F2A',
      sessionNumber: 1,
      startedAt,
      chargerId,
      carVin,
      endReason,
      ...LEIPZIG,
    },
  });
  expect(getLogHex(body)).toBe(controls.getLogEntryHex(1));
});

test('sends the summary alone when the log file is missing', async () => {
  const { store, controls, environment } = await launchStore({
    scenario: buildReportScenario(),
  });
  environment.phone.updateState({ files: {} });

  const id = await reportSession(store);

  expect(listRequestBodies(controls, 'sendReport')).toMatchObject([
    { log: '', session: LEIPZIG },
  ]);
  expect(getUpload(store, id)).toMatchObject({ status: 'sent', hasLog: false });
});

describe('for a fault whose log is not downloaded', () => {
  async function launchToFault() {
    const app = await launchStore({ scenario: buildReportScenario([]) });
    const { controls, store } = app;
    controls.setLocation(LEIPZIG);
    controls.plugIn();
    await advanceTimers(10_000);
    controls.setFault('ignoreRequest', { method: 'listLogEntries' });
    controls.endSession({ endReason: 'fault', faultCode: 'overTemperature' });
    await advanceTimers(RESPONSE_MS);
    const reportFault = () =>
      reportSession(store, selectSessionSummary(store.getState()));
    return { ...app, reportFault };
  }

  test('waits for the connected adapter to deliver it', async () => {
    const { controls, reportFault } = await launchToFault();
    await reportFault();

    controls.setFault('ignoreRequest', false);
    await advanceTimers(30_000);

    expect(listRequestBodies(controls, 'sendReport').map(getLogHex)).toEqual([
      controls.getLogEntryHex(1),
    ]);
  });

  test('stops waiting after 2 minutes', async () => {
    const { controls, reportFault } = await launchToFault();
    await reportFault();

    await advanceTimers(120_000);

    expect(listRequestBodies(controls, 'sendReport')).toMatchObject([
      { log: '' },
    ]);
  });

  test('sends what the phone saw when the adapter is gone', async () => {
    const { controls, reportFault } = await launchToFault();
    controls.cutPower();
    await advanceTimers(RECONNECTION_MS);

    await reportFault();

    expect(listRequestBodies(controls, 'sendReport')).toMatchObject([
      {
        log: '',
        session: {
          sessionNumber: 1,
          endReason: 'fault',
          faultCode: 'overTemperature',
          ...LEIPZIG,
        },
      },
    ]);
  });
});
