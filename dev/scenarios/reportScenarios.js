import { v4 as createUuid } from 'uuid';
import { buildSessionSnapshot } from '../../src/domain/uploads/sessionSnapshot';
import { NEWLY_QUEUED } from '../../src/domain/uploads/upload';
import { buildSampleHistory } from '../history/sampleHistory';
import { seedHistory } from '../history/seedHistory';
import { addSignIn } from './accountSetup';
import { charging, paired } from './baseScenarios';

const HOUR_MS = 3_600_000;

const SAMPLE_REPORTS = [
  {
    description:
      'The charger showed “Error 308” during the cable check. The outlet next to it worked.',
    ageHours: 24,
    status: 'sent',
    hasLog: true,
    contactBack: true,
  },
  {
    description: 'Power dropped to 40 kW for a minute, twice.',
    ageHours: 3,
    status: 'failed',
    attemptCount: 3,
  },
  {
    description:
      'The cable stayed locked for about two minutes after I stopped charging, and the charger kept showing “Finishing”.',
    ageHours: 0.2,
  },
];

function writePreferences({ launchServices }, preferences) {
  return launchServices().preferencesRepository.writePreferences(preferences);
}

/** Resolves the stored sessions: a failed attempt and two charges. */
async function addRecentSessions(environment) {
  await paired(environment);
  return seedHistory(environment, buildSampleHistory().slice(-3));
}

export async function signedOutWithHistory(environment) {
  await addRecentSessions(environment);
}

export async function signedInWithHistory(environment) {
  await addRecentSessions(environment);
  await addSignIn(environment);
}

export async function logFilesMissing(environment) {
  await signedInWithHistory(environment);
  environment.phone.updateState({ files: {} });
}

/** Offline, with one report of each status. */
export async function withReports(environment) {
  const sessions = await addRecentSessions(environment);
  const account = await addSignIn(environment);
  const { uploadRepository } = environment.launchServices();
  for (const [index, { ageHours, ...fields }] of SAMPLE_REPORTS.entries()) {
    const session = sessions[index];
    await uploadRepository.writeUpload({
      ...NEWLY_QUEUED,
      id: createUuid(),
      kind: 'report',
      accountId: account.id,
      sessionKey: session.key,
      sessionSnapshot: buildSessionSnapshot(session, session.location),
      createdAt: Date.now() - ageHours * HOUR_MS,
      contactBack: false,
      ...fields,
    });
  }
  environment.controls.setOnline(false);
}

/** The storage fails to list its keys, so the reports cannot be loaded. */
export async function reportsUnreadable(environment) {
  await withReports(environment);
  environment.phone.events.on('storageRead', ({ tableName, key }) => {
    if (tableName === 'records' && key === null) {
      throw new Error('getAllKeys failed: database is locked');
    }
  });
}

/** Signed in, and in the diagnostics program since before the stored sessions. */
export async function sharingDiagnostics(environment) {
  await signedInWithHistory(environment);
  await writePreferences(environment, {
    diagnosticsAsked: true,
    diagnosticsOptIn: true,
    diagnosticsJoinedAt: Date.now() - 72 * HOUR_MS,
  });
}

/** As `charging`, but no diagnostics prompt follows the session. */
export async function chargingAfterPrompt(environment) {
  await charging(environment);
  await writePreferences(environment, { diagnosticsAsked: true });
}
