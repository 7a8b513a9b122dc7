// Real DC fast charges from the "BEV energy dynamics dataset" (Yasko et al.,
// KU Leuven / EnergyVille, doi:10.48804/8KPDTW, CC BY 4.0).
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { autoType, csvParse } from 'd3-dsv';

export function readCurveFile(fileName) {
  const directory = path.join(process.env.REFERENCE_DATA_DIRECTORY, 'curves');
  return readFileSync(path.join(directory, fileName), 'utf8');
}

/** One row of expected totals for each curve. */
export const curves = csvParse(readCurveFile('expected_totals.csv'), autoType);
