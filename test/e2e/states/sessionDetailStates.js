import { openSession } from '../support/historyNavigation';

const COMPLETE_ROW = /A9 Fläming East.*kWh/;
const FAILED_ROW = /Didn’t start/;

function defineState({ name, scenario = 'withHistory', row, act, text }) {
  return {
    name: `detail-${name}`,
    scenario,
    async reach(preview) {
      await openSession(preview, row);
      await act?.(preview);
      await preview.waitForText(text);
    },
  };
}

function touchChart({ page }) {
  return page.getByRole('slider').click({ position: { x: 130, y: 60 } });
}

function openConversation({ pressControl }) {
  return pressControl(/Charger–car conversation/);
}

export const states = [
  { name: 'complete', row: COMPLETE_ROW, text: 'Voltage' },
  { name: 'scrubbing', row: COMPLETE_ROW, act: touchChart, text: / kW · \d+%/ },
  {
    name: 'current',
    row: COMPLETE_ROW,
    act: ({ pressControl }) => pressControl('Current', 'radio'),
    text: 'Car asks',
  },
  { name: 'long-name', row: /Autohof/, text: 'Voltage' },
  { name: 'gap', row: /50\.07/, text: 'without readings' },
  { name: 'fault', row: /Szczecin/, text: 'What to try' },
  { name: 'failed-attempt', row: FAILED_ROW, text: 'The cable check failed' },
  { name: 'no-location', row: /No place recorded/, text: 'Not provided' },
  { name: 'date-unknown', row: /Date unknown/, text: 'Voltage' },
  {
    name: 'truncated',
    scenario: 'damagedHistory',
    row: /Autohof.*kWh/,
    text: 'The log stops early',
  },
  {
    name: 'missing-log',
    scenario: 'damagedHistory',
    row: /Szczecin/,
    text: 'log is missing',
  },
  {
    name: 'unreadable',
    scenario: 'damagedHistory',
    row: /Unreadable/,
    text: 'This log can’t be read',
  },
  {
    name: 'conversation',
    row: COMPLETE_ROW,
    act: openConversation,
    text: 'Step by step',
  },
  {
    name: 'conversation-failed',
    row: FAILED_ROW,
    act: openConversation,
    text: 'Step by step',
  },
  {
    name: 'raw-messages',
    row: FAILED_ROW,
    async act(preview) {
      await openConversation(preview);
      await preview.pressControl(/Raw messages/);
    },
    text: 'Charger: Session setup',
  },
].map(defineState);
