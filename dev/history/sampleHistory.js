import dayjs from 'dayjs';
import { buildCurveCsv } from './buildCurveCsv';

const SITES = {
  flaeming: { lat: 52.0712, lon: 12.7461, label: 'A9 Fläming East' },
  leipzig: { lat: 51.3966, lon: 12.4028, label: 'Leipzig Messe' },
  hamburg: {
    lat: 53.4084,
    lon: 9.9926,
    label: 'Autohof Harburger Berge West, behind the petrol station',
  },
  prague: { lat: 50.0755, lon: 14.4378 },
  szczecin: { lat: 53.3829, lon: 14.6621, label: 'Szczecin Słoneczne' },
};

function getStartTime(daysAgo, hour, minute) {
  return dayjs()
    .subtract(daysAgo, 'day')
    .startOf('day')
    .hour(hour)
    .minute(minute)
    .valueOf();
}

function buildCurveWithGap() {
  return buildCurveCsv(1080, second =>
    second > 320 && second < 700
      ? null
      : {
          soc: 27 + second / 27,
          v: 372 + second / 40,
          a: Math.min(second * 12, 320 - second / 8),
        },
  );
}

/** Entries for `seedHistory`, oldest first: one of each kind that History shows. */
export function buildSampleHistory() {
  return [
    { startedAt: null, startSoc: 48, targetSoc: 70, peakPowerKw: 74 },
    {
      startedAt: getStartTime(27, 11, 5),
      site: SITES.prague,
      chargerId: '00',
      csvText: buildCurveWithGap(),
    },
    {
      startedAt: getStartTime(19, 15, 48),
      site: SITES.szczecin,
      chargerId: 'PL*XYZ*E77*2',
      startSoc: 35,
      targetSoc: 52,
      peakPowerKw: 50,
      faultCode: 'chargerFault',
    },
    {
      startedAt: getStartTime(12, 20, 21),
      site: SITES.hamburg,
      startSoc: 9,
      targetSoc: 85,
      peakPowerKw: 131.2,
    },
    {
      startedAt: getStartTime(6, 16, 30),
      site: SITES.flaeming,
      startSoc: 33,
      peakPowerKw: 95,
    },
    {
      startedAt: getStartTime(5, 9, 2),
      chargerId: '00',
      startSoc: 61,
      targetSoc: 90,
      peakPowerKw: 49.7,
    },
    {
      startedAt: getStartTime(1, 12, 39),
      site: SITES.leipzig,
      chargerId: 'DE*ABC*E2210*1',
      startSoc: 14,
      endPhase: 'cableCheck',
      faultCode: 'insulation',
    },
    {
      startedAt: getStartTime(1, 12, 44),
      site: SITES.leipzig,
      chargerId: 'DE*ABC*E2210*2',
      startSoc: 14,
      targetSoc: 71,
      peakPowerKw: 142.6,
    },
    {
      startedAt: getStartTime(1, 18, 10),
      site: SITES.flaeming,
      peakPowerKw: 118.4,
      endReason: 'user',
    },
  ];
}
