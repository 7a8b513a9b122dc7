import { createSite } from '../../src/domain/history/chargerSites';
import { buildSessionKey } from '../../src/domain/session/sessionKey';
import { seedHistory } from './seedHistory';

const EARLIER_SERIAL = 'VS25-000001';
const SESSION_INTERVAL_MS = 17 * 60 * 60 * 1000;
const VISITS_PER_SITE = 25;

/**
 * Stores `sessionCount` sessions quickly: one real one, and copies of it from an
 * earlier adapter, which share its log file.
 */
export async function seedLongHistory(environment, sessionCount) {
  const [original] = await seedHistory(environment, [{}]);
  const { sessionRepository, siteRepository } = environment.launchServices();
  const siteCount = Math.ceil(sessionCount / VISITS_PER_SITE);

  for (let sessionNumber = 1; sessionNumber < sessionCount; sessionNumber++) {
    const identity = { serial: EARLIER_SERIAL, sessionNumber };
    const siteIndex = sessionNumber % siteCount;
    const location = {
      lat: 47 + ((siteIndex * 2.37) % 6),
      lon: 6 + ((siteIndex * 4.51) % 12),
    };
    const site = createSite(`site-${siteIndex}`, location);
    await siteRepository.writeSite(site);
    await sessionRepository.writeSession({
      ...original,
      ...identity,
      key: buildSessionKey(identity),
      startedAt:
        original.startedAt -
        (sessionCount - sessionNumber) * SESSION_INTERVAL_MS,
      location,
      siteId: site.id,
    });
  }
}
