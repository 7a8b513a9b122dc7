import { buildSampleHistory } from '../history/sampleHistory';
import { seedHistory } from '../history/seedHistory';
import { paired } from './baseScenarios';

/** Paired and idle, with nine stored sessions at five chargers. */
export async function withHistory(environment) {
  await paired(environment);
  await seedHistory(environment, buildSampleHistory());
}

export async function unpairedWithHistory(environment) {
  await seedHistory(environment, buildSampleHistory());
}
