import { readRecordBatches } from './readRecordBatches';

const SITE_PREFIX = 'site/';

function isSite({ id, lat, lon }) {
  return typeof id === 'string' && Number.isFinite(lat) && Number.isFinite(lon);
}

/** The position and label of each charger site. Visits derive from sessions. */
export function createSiteRepository({ recordStore }, clock) {
  return {
    readSites: () =>
      readRecordBatches({
        recordStore,
        clock,
        prefix: SITE_PREFIX,
        isValid: isSite,
      }),
    writeSite: site => recordStore.writeRecord(SITE_PREFIX + site.id, site),
  };
}
