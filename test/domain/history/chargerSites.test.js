import {
  createSite,
  findSiteAt,
  formatSiteName,
} from '../../../src/domain/history/chargerSites';
import {
  computeDistanceMeters,
  isFreshFix,
} from '../../../src/domain/locationFix';

const METERS_PER_DEGREE_OF_LATITUDE = 111_195;

function buildLocation(metersNorth) {
  return { lat: 51 + metersNorth / METERS_PER_DEGREE_OF_LATITUDE, lon: 12 };
}

test('shortens a degree of longitude with the latitude', () => {
  const distanceMeters = computeDistanceMeters(
    { lat: 60, lon: 10 },
    { lat: 60, lon: 10.01 },
  );

  expect(distanceMeters).toBeCloseTo(556, 0);
});

test.each([
  [59_999, true],
  [60_000, false],
])('a fix that is %i ms old has freshness %s', (ageMs, expected) => {
  expect(isFreshFix({ takenAt: 0 }, ageMs)).toBe(expected);
});

test.each([
  [149, 'A'],
  [151, undefined],
])('a location %i m from a site belongs to %s', (meters, expectedId) => {
  const sites = [createSite('A', buildLocation(0))];

  expect(findSiteAt(sites, buildLocation(meters))?.id).toBe(expectedId);
});

test('selects the nearer of two sites in range', () => {
  const sites = [
    createSite('A', buildLocation(0)),
    createSite('B', buildLocation(200)),
  ];

  expect(findSiteAt(sites, buildLocation(120)).id).toBe('B');
});

test('names a site without a label by its coordinates', () => {
  const site = createSite('A', { lat: 38.72231, lon: -9.13934 });

  expect(formatSiteName(site)).toBe('38.722°\u00a0N, 9.139°\u00a0W');
});
