import { paired } from '../../../dev/scenarios/baseScenarios';
import { selectLogDownload } from '../../../src/store/slices/logDownloadSlice';
import { stopCharging } from '../../../src/store/thunks/sessionThunks';
import { advanceTimers, launchStore } from '../../support/launchStore';

test('stops a charge while a log download saturates the slowest link', async () => {
  const { store, controls } = await launchStore({
    async scenario(environment) {
      await paired(environment);
      environment.controls.addLogEntry();
      environment.controls.setLinkModel({
        intervalMs: 45,
        packetsPerEvent: 1,
        mtu: 23,
      });
    },
    startupMs: 10_000,
  });
  const sessionNumber = controls.plugIn();
  await advanceTimers(15_000);

  const outcome = store.dispatch(stopCharging({ sessionNumber }));
  await advanceTimers(10_000);

  expect(selectLogDownload(store.getState()).status).toBe('downloading');
  expect(await outcome).toBe('ended');
});
