import { buildSampleHistory } from '../history/sampleHistory';
import { seedHistory } from '../history/seedHistory';
import { seedLongHistory } from '../history/seedLongHistory';
import { createFakeAsyncStorage } from '../phone/fakeAsyncStorage';
import { charging, paired } from './baseScenarios';

/** Paired and idle, with nine stored sessions at five chargers. */
export async function withHistory(environment) {
  await paired(environment);
  await seedHistory(environment, buildSampleHistory());
}

export async function withOneSession(environment) {
  await paired(environment);
  await seedHistory(environment, buildSampleHistory().slice(-1));
}

export async function unpairedWithHistory(environment) {
  await seedHistory(environment, buildSampleHistory());
}

export async function longHistory(environment) {
  await paired(environment);
  await seedLongHistory(environment, 2000);
}

/** The adapter has three new entries, and the link is slow. */
export async function slowLogDownload(environment) {
  await withHistory(environment);
  const { controls } = environment;
  controls.addLogEntry({ endPhase: 'payment', faultCode: 'paymentTimeout' });
  controls.addLogEntry({ durationSeconds: 5400 });
  controls.addLogEntry({ durationSeconds: 60 });
  controls.setLinkModel({ intervalMs: 45, packetsPerEvent: 1 });
}

/** Every kind of damage at once: to entries, to a log file and to a record. */
export async function damagedHistory(environment) {
  await paired(environment);
  const { files, records } = environment.phone.state;
  const [lostFile, truncated, lostRecord] = buildSampleHistory().slice(2);
  const sessions = await seedHistory(environment, [
    lostFile,
    { ...truncated, isTruncated: true },
    lostRecord,
    { bytesHex: 'ff'.repeat(64) },
  ]);
  delete files[`/Documents/${sessions[0].logBlobRef}`];
  delete files[`/Documents/${sessions[2].logBlobRef}`];
  records[`session/${sessions[2].key}`] = '{';
}

/** The storage never lists its keys, so History stays in its loading state. */
export async function historyLoading(environment) {
  await paired(environment);
  const { launchServices, phone } = environment;
  const AsyncStorage = {
    ...createFakeAsyncStorage(phone, { async waitIfTerminated() {} }),
    getAllKeys: () => new Promise(() => {}),
  };
  environment.launchServices = libraries =>
    launchServices({ ...libraries, AsyncStorage });
}

export async function historyWithoutLocations(environment) {
  await paired(environment);
  environment.controls.setPermission('location', 'requestable');
  await seedHistory(
    environment,
    buildSampleHistory()
      .slice(-5)
      .map(entry => ({ ...entry, site: null })),
  );
}

/** As on Android without a Google Maps key. */
export async function mapUnavailable(environment) {
  await withHistory(environment);
  environment.config.isMapAvailable = false;
}

export async function locationNotAsked(environment) {
  await charging(environment);
  environment.controls.setPermission('location', 'requestable');
}
