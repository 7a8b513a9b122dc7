const LAST_UPDATED = '2027-01-01T00:00:00Z';

// The fake phone's default position is at the first site.
const SITES = [
  { id: '1042', name: 'A9 Fläming East', lat: 52.0712, lon: 12.7461 },
  { id: '2017', name: 'Leipzig Messe', lat: 51.3969, lon: 12.4012 },
  { id: '3308', name: 'Dresden Elbepark', lat: 51.0836, lon: 13.6964 },
];
const POWER_KW_BY_LABEL = { A1: 300, A2: 300, B1: 150, B2: 150 };

export const OUTLETS = SITES.flatMap(site =>
  Object.entries(POWER_KW_BY_LABEL).map(([label, maxPowerKw], index) => ({
    uid: `${site.id}-${index + 1}`,
    chargerId: `DE*ABC*E${site.id}*${index + 1}`,
    label,
    maxPowerKw,
    site,
  })),
);

function buildEvse({ uid, chargerId, label, maxPowerKw }) {
  return {
    uid,
    evse_id: chargerId,
    physical_reference: label,
    status: 'AVAILABLE',
    capabilities: ['REMOTE_START_STOP_CAPABLE'],
    connectors: [
      {
        id: '1',
        standard: 'IEC_62196_T2_COMBO',
        format: 'CABLE',
        power_type: 'DC',
        max_voltage: 920,
        max_amperage: 500,
        max_electric_power: maxPowerKw * 1000,
        last_updated: LAST_UPDATED,
      },
    ],
    last_updated: LAST_UPDATED,
  };
}

/** OCPI Location objects. */
export const LOCATIONS = SITES.map(site => ({
  country_code: 'DE',
  party_id: 'ABC',
  id: site.id,
  publish: true,
  name: site.name,
  address: 'Teststraße 1',
  city: 'Teststadt',
  country: 'DEU',
  coordinates: {
    latitude: site.lat.toFixed(6),
    longitude: site.lon.toFixed(6),
  },
  evses: OUTLETS.filter(outlet => outlet.site === site).map(buildEvse),
  time_zone: 'Europe/Berlin',
  last_updated: LAST_UPDATED,
}));
