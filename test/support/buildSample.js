/** A charging sample of 100 kW, unless `fields` say otherwise. */
export function buildSample({ v = 400, a = 250, ...fields } = {}) {
  return {
    t: 0,
    soc: 50,
    pkw: Math.round((v * a) / 100) / 10,
    v,
    a,
    vReq: 450,
    aReq: 300,
    remMin: null,
    state: 'charging',
    ...fields,
  };
}

/** One sample a second, from `fromSeconds` through `toSeconds`. */
export function buildSamples(fromSeconds, toSeconds, fields) {
  return Array.from({ length: toSeconds - fromSeconds + 1 }, (_, index) =>
    buildSample({ t: (fromSeconds + index) * 1000, ...fields }),
  );
}
