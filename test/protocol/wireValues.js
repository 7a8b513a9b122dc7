import fc from 'fast-check';

/** A sample as the adapter sends it: 100 kW at 400 V and 250 A. */
export function buildWireSample(overrides) {
  return {
    t: 1000,
    soc: 42,
    pkw: 1000,
    v: 4000,
    a: 2500,
    vReq: 4261,
    aReq: 2502,
    remMin: 18,
    state: 'charging',
    ...overrides,
  };
}

export function buildWireStatus({ session, ...overrides } = {}) {
  return {
    state: 'charging',
    pendingStep: null,
    session: {
      sessionNumber: 7,
      startedAt: Date.UTC(2026, 5, 1),
      firmwareVersion: '1.4.0',
      chargerId: 'DE*ABC*E123',
      carVin: 'LGXCE4CB0N0123456',
      capacityWh: 55_400,
      carMaxV: 426.1,
      carMaxA: 250,
      chargerMaxV: 950,
      chargerMaxA: 250,
      chargerMaxKw: 150,
      endReason: null,
      faultCode: null,
      ...session,
    },
    ...overrides,
  };
}

/** Any CBOR value, with a bias to numbers near the valid ranges. */
export const fieldValueArbitrary = fc.oneof(
  fc.integer({ min: -20_000, max: 20_000 }),
  fc.double(),
  fc.bigInt({ min: 2n ** 53n, max: 2n ** 64n - 1n }),
  fc.uint8Array(),
  fc.jsonValue({ maxDepth: 1 }),
);
