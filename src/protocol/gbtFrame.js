// Decodes single GB/T 27930-2015 CAN frames. On this bus the adapter has the
// charger's address.
import {
  BEM_REASONS,
  BST_REASONS,
  CEM_REASONS,
  CST_REASONS,
  decodeReasons,
} from './gbtReasons';

const SENDERS_BY_ADDRESSES = { 0x56f4: 'car', 0xf456: 'adapter' };
const FLAG_SET = 0xaa;
const CURRENT_OFFSET_TENTHS = 4000;

function defineField(label, offset, sizeBytes, formatValue) {
  return { label, offset, sizeBytes, formatValue };
}

function defineVoltage(label, offset) {
  return defineField(label, offset, 2, tenths => `${tenths / 10} V`);
}

function defineCurrent(label, offset) {
  return defineField(
    label,
    offset,
    2,
    tenths => `${(CURRENT_OFFSET_TENTHS - tenths) / 10} A`,
  );
}

function defineFlag(label) {
  return defineField(label, 0, 1, flag => (flag === FLAG_SET ? 'yes' : 'no'));
}

// By PDU format, the second byte of the id. `isPeriodic` marks the messages
// whose content changes with every measurement.
const MESSAGES = {
  0x26: { name: 'CHM', title: 'Handshake' },
  0x27: {
    name: 'BHM',
    title: 'Handshake',
    fields: [defineVoltage('Maximum voltage', 0)],
  },
  0x01: {
    name: 'CRM',
    title: 'Recognition',
    fields: [defineFlag('Car recognized')],
  },
  0x02: { name: 'BRM', title: 'Car identification' },
  0x06: { name: 'BCP', title: 'Battery limits' },
  0x07: { name: 'CTS', title: 'Time', isPeriodic: true },
  0x08: {
    name: 'CML',
    title: 'Output limits',
    fields: [
      defineVoltage('Maximum voltage', 0),
      defineCurrent('Maximum current', 4),
    ],
  },
  0x09: {
    name: 'BRO',
    title: 'Battery readiness',
    fields: [defineFlag('Ready')],
  },
  0x0a: {
    name: 'CRO',
    title: 'Output readiness',
    fields: [defineFlag('Ready')],
  },
  0x10: {
    name: 'BCL',
    title: 'Battery demand',
    isPeriodic: true,
    fields: [defineVoltage('Voltage', 0), defineCurrent('Current', 2)],
  },
  0x11: { name: 'BCS', title: 'Battery readings', isPeriodic: true },
  0x12: {
    name: 'CCS',
    title: 'Output readings',
    isPeriodic: true,
    fields: [defineVoltage('Voltage', 0), defineCurrent('Current', 2)],
  },
  0x13: {
    name: 'BSM',
    title: 'Battery status',
    isPeriodic: true,
    fields: [
      defineField('Highest temperature', 1, 1, value => `${value - 50} °C`),
    ],
  },
  0x19: { name: 'BST', title: 'Stop', reasonTable: BST_REASONS },
  0x1a: { name: 'CST', title: 'Stop', reasonTable: CST_REASONS },
  0x1c: {
    name: 'BSD',
    title: 'Final statistics',
    fields: [defineField('Battery', 0, 1, soc => `${soc}%`)],
  },
  0x1d: {
    name: 'CSD',
    title: 'Final statistics',
    fields: [defineField('Energy', 2, 2, tenths => `${tenths / 10} kWh`)],
  },
  0x1e: { name: 'BEM', title: 'Timeout', reasonTable: BEM_REASONS },
  0x1f: { name: 'CEM', title: 'Timeout', reasonTable: CEM_REASONS },
  // J1939 transport, which carries BRM, BCP and BCS. Status records and samples
  // hold their values, so the parts are not reassembled.
  0xec: { name: 'TP.CM', title: 'Long message control', isPeriodic: true },
  0xeb: { name: 'TP.DT', title: 'Long message part', isPeriodic: true },
};

const UNKNOWN_MESSAGE = {
  name: null,
  title: 'Non-standard message',
  isPeriodic: true,
};

function decodeFields(fields, bytes) {
  return fields
    .filter(({ offset, sizeBytes }) => offset + sizeBytes <= bytes.length)
    .map(({ label, offset, sizeBytes, formatValue }) => {
      const highByte = sizeBytes === 2 ? bytes[offset + 1] : 0;
      return `${label}: ${formatValue(bytes[offset] | (highByte << 8))}`;
    });
}

/**
 * Never throws: an unknown id has a null `name`, and the fields that a short
 * frame lacks are left out.
 *
 * @returns {{name: ?string, title: string, sender: null|'car'|'adapter', isPeriodic: boolean, values: string[], reasons: string[]}}
 */
export function decodeGbtFrame({ canId, bytes }) {
  const sender = SENDERS_BY_ADDRESSES[canId & 0xffff] ?? null;
  const {
    name,
    title,
    isPeriodic = false,
    fields = [],
    reasonTable = [],
  } = (sender && MESSAGES[(canId >> 16) & 0xff]) ?? UNKNOWN_MESSAGE;
  return {
    name,
    title,
    sender,
    isPeriodic,
    values: decodeFields(fields, bytes),
    reasons: decodeReasons(reasonTable, bytes),
  };
}
