// Builds GB/T 27930-2015 messages as `[canId, dataHex]` frames. On this bus the
// adapter is the charger. Names are the standard's three-letter abbreviations.
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

export const CAN_IDS = {
  CHM: 0x1826f456,
  BHM: 0x182756f4,
  CRM: 0x1801f456,
  CML: 0x1808f456,
  BRO: 0x100956f4,
  CRO: 0x100af456,
  BCL: 0x181056f4,
  CCS: 0x1812f456,
  BSM: 0x181356f4,
  BST: 0x101956f4,
  CST: 0x101af456,
  BSD: 0x181c56f4,
  CSD: 0x181df456,
  BEM: 0x081e56f4,
  CEM: 0x081ff456,
  carTransportControl: 0x1cec56f4,
  chargerTransportControl: 0x1cecf456,
  transportData: 0x1ceb56f4,
};

const PGNS = { BRM: 0x0200, BCP: 0x0600, BCS: 0x1100 };
const PROTOCOL_VERSION = [0x01, 0x01, 0x00];
const CHARGER_NUMBER = [0x01, 0x00, 0x00, 0x00];
const NOT_READY = 0x00;
const READY = 0xaa;
const TERNARY_CHEMISTRY = 0x06;
const CONSTANT_CURRENT_MODE = 0x02;
const CHARGING_PERMITTED = 0xfd;
const NO_BATTERY_ALARM = [0x00, 0xd0];
const RATED_VOLTS = 390;
const MIN_OUTPUT_VOLTS = 200;
const MAX_CURRENT_AMPS = 400;
const CELL_COUNT = 104;
const TRANSPORT_PACKET_BYTES = 7;

function encodeUint16(value) {
  const integer = Math.round(value);
  return [integer & 0xff, (integer >> 8) & 0xff];
}

function encodeVolts(volts) {
  return encodeUint16(volts * 10);
}

function encodeAmps(amps) {
  return encodeUint16(Math.max(0, MAX_CURRENT_AMPS - amps) * 10);
}

function encodeCellVolts(packVolts) {
  return encodeUint16((packVolts / CELL_COUNT) * 100);
}

function encodeCelsius(celsius) {
  return celsius + 50;
}

function padBytes(bytes, length) {
  return Array.from({ length }, (_, index) => bytes[index] ?? 0xff);
}

function buildFrame(name, ...fields) {
  return [CAN_IDS[name], bytesToHex(Uint8Array.from(fields.flat()))];
}

/** J1939 transport: request to send, clear to send, data, acknowledgment. */
function buildTransportFrames(name, ...fields) {
  const bytes = fields.flat();
  const size = encodeUint16(bytes.length);
  const pgn = [...encodeUint16(PGNS[name]), 0x00];
  const packetCount = Math.ceil(bytes.length / TRANSPORT_PACKET_BYTES);
  const dataFrames = Array.from({ length: packetCount }, (_, index) => {
    const data = bytes.slice(index * TRANSPORT_PACKET_BYTES);
    const packet = padBytes(data, TRANSPORT_PACKET_BYTES);
    return buildFrame('transportData', index + 1, packet);
  });
  return [
    buildFrame('carTransportControl', 0x10, size, packetCount, 0xff, pgn),
    buildFrame(
      'chargerTransportControl',
      [0x11, packetCount, 1, 0xff, 0xff],
      pgn,
    ),
    ...dataFrames,
    buildFrame('chargerTransportControl', 0x13, size, packetCount, 0xff, pgn),
  ];
}

export function buildHandshakeFrames({ carMaxV }) {
  return [
    buildFrame('CHM', PROTOCOL_VERSION),
    buildFrame('BHM', encodeVolts(carMaxV)),
  ];
}

export function buildIdentificationFrames({ capacityWh, carVin }) {
  const battery = [
    ...PROTOCOL_VERSION,
    TERNARY_CHEMISTRY,
    ...encodeUint16((capacityWh / RATED_VOLTS) * 10),
    ...encodeVolts(RATED_VOLTS),
  ];
  const vin = utf8ToBytes(carVin ?? '');
  return [
    buildFrame('CRM', padBytes([NOT_READY, ...CHARGER_NUMBER], 8)),
    ...buildTransportFrames('BRM', padBytes(battery, 24), padBytes(vin, 25)),
    buildFrame('CRM', padBytes([READY, ...CHARGER_NUMBER], 8)),
  ];
}

export function buildParameterFrames(session) {
  return [
    ...buildTransportFrames(
      'BCP',
      encodeCellVolts(session.carMaxV),
      encodeAmps(session.carMaxA),
      encodeUint16(session.capacityWh / 100),
      encodeVolts(session.carMaxV),
      encodeCelsius(55),
      encodeUint16(session.socPercent * 10),
      encodeVolts(RATED_VOLTS),
    ),
    buildFrame(
      'CML',
      encodeVolts(session.chargerMaxV),
      encodeVolts(MIN_OUTPUT_VOLTS),
      encodeAmps(session.chargerMaxA),
      encodeAmps(0),
    ),
    buildFrame('BRO', NOT_READY),
  ];
}

export function buildReadinessFrames({ isChargerReady }) {
  return [
    buildFrame('BRO', READY),
    buildFrame('CRO', isChargerReady ? READY : NOT_READY),
  ];
}

/** BCL and CCS, which repeat every 50 ms while charging. */
export function buildDemandFrames({ t, v, a, vReq, aReq }) {
  const demand = [...encodeVolts(vReq ?? v), ...encodeAmps(aReq ?? a)];
  const output = [...encodeVolts(v), ...encodeAmps(a)];
  const minutes = encodeUint16(Math.floor(t / 60_000));
  return [
    buildFrame('BCL', demand, CONSTANT_CURRENT_MODE),
    buildFrame('CCS', output, minutes, CHARGING_PERMITTED),
  ];
}

/** BCS and BSM, which repeat every 250 ms while charging. */
export function buildBatteryFrames({ v, a, soc, remMin }) {
  const temperatures = [encodeCelsius(38), 6, encodeCelsius(33), 15];
  return [
    ...buildTransportFrames(
      'BCS',
      encodeVolts(v),
      encodeAmps(a),
      encodeCellVolts(v),
      soc ?? 0xff,
      encodeUint16(remMin ?? 0),
    ),
    buildFrame('BSM', 30, temperatures, NO_BATTERY_ALARM),
  ];
}

export function buildStatisticsFrames(session) {
  const { t, socPercent, startSoc, capacityWh, recentSamples } = session;
  const cellVolts = encodeCellVolts(recentSamples.at(-1).v);
  const temperatures = [encodeCelsius(33), encodeCelsius(38)];
  const minutes = encodeUint16(Math.floor(t / 60_000));
  const energyWh = ((socPercent - startSoc) / 100) * capacityWh;
  return [
    buildFrame('BSD', socPercent, cellVolts, cellVolts, temperatures),
    buildFrame('CSD', minutes, encodeUint16(energyWh / 100), CHARGER_NUMBER),
  ];
}
