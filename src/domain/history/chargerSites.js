import { group, least, max } from 'd3-array';
import { object, string } from 'yup';
import { computeDistanceMeters } from '../locationFix';

// Most chargers send a placeholder id, so only distance identifies a site.
const SITE_RADIUS_METERS = 150;

const MAX_LABEL_LENGTH = 60;

export const siteLabelSchema = object({
  label: string()
    .transform(text => text.replace(/\s+/g, ' ').trim())
    .max(MAX_LABEL_LENGTH, `Use ${MAX_LABEL_LENGTH} characters or fewer.`),
});

/**
 * @typedef {object} ChargerSite
 * @property {string} id The key of the first session that was stored there.
 * @property {number} lat
 * @property {number} lon
 * @property {?string} label Null until the driver names it.
 */

/** @returns {ChargerSite} */
export function createSite(id, { lat, lon }) {
  return { id, lat, lon, label: null };
}

/** The nearest of `sites` within SITE_RADIUS_METERS of `location`, or null. */
export function findSiteAt(sites, location) {
  const site = least(sites, entry => computeDistanceMeters(entry, location));
  return site && computeDistanceMeters(site, location) <= SITE_RADIUS_METERS
    ? site
    : null;
}

/** The driver's label, else short coordinates. `site` is null without a location. */
export function formatSiteName(site) {
  if (!site) {
    return 'No place recorded';
  }
  return site.label ?? formatCoordinates(site);
}

export function formatCoordinates({ lat, lon }) {
  const latitude = `${Math.abs(lat).toFixed(3)}°\u00a0${lat < 0 ? 'S' : 'N'}`;
  const longitude = `${Math.abs(lon).toFixed(3)}°\u00a0${lon < 0 ? 'W' : 'E'}`;
  return `${latitude}, ${longitude}`;
}

/**
 * Groups the sessions that charged by site, in the order of `sortedSessions`.
 * Those without a location form the group whose `site` is null.
 *
 * @returns {{site: ?ChargerSite, visits: object[], peakPowerKw: number}[]}
 */
export function groupVisitsBySite(sortedSessions, sitesById) {
  const visitsBySiteId = group(
    sortedSessions.filter(session => session.hasCharged),
    session => session.siteId,
  );
  return Array.from(visitsBySiteId, ([siteId, visits]) => ({
    site: sitesById[siteId] ?? null,
    visits,
    peakPowerKw: max(visits, visit => visit.peakPowerKw),
  }));
}
