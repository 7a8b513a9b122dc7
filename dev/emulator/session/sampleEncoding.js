/** Converts kW, V and A to the integer tenths of events and log records. */
export function encodeSample(sample) {
  return {
    ...sample,
    pkw: convertToTenths(sample.pkw),
    v: convertToTenths(sample.v),
    a: convertToTenths(sample.a),
    vReq: convertToTenths(sample.vReq),
    aReq: convertToTenths(sample.aReq),
  };
}

function convertToTenths(value) {
  return value === null ? null : Math.round(value * 10);
}
