import { extent } from 'd3-array';

// About 2 km. Without it, a map fitted to one pin zooms in to its limit.
const MARGIN_DEGREES = 0.02;

export function convertToLatLng({ lat, lon }) {
  return { latitude: lat, longitude: lon };
}

/** Two opposite corners of the area that shows all `sites`. */
export function computeBoundingCorners(sites) {
  const [south, north] = extent(sites, site => site.lat);
  const [west, east] = extent(sites, site => site.lon);
  return [
    { lat: south - MARGIN_DEGREES, lon: west - MARGIN_DEGREES },
    { lat: north + MARGIN_DEGREES, lon: east + MARGIN_DEGREES },
  ].map(convertToLatLng);
}
