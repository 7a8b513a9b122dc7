import { defineStates } from '../support/defineStates';
import { openSession } from '../support/historySteps';

const COMPLETE_ROW = /A9 Fläming East.*kWh/;
const FAILED_ROW = /Didn’t start/;

function createSessionOpener(rowName) {
  return preview => openSession(preview, rowName);
}

function touchChart({ page }) {
  return page.getByRole('slider').click({ position: { x: 130, y: 60 } });
}

function openConversation({ pressControl }) {
  return pressControl(/Charger–car conversation/);
}

export const states = defineStates({ scenario: 'withHistory' }, [
  {
    name: 'detail-complete',
    open: createSessionOpener(COMPLETE_ROW),
    expectedText: 'Voltage',
  },
  {
    name: 'detail-scrubbing',
    open: createSessionOpener(COMPLETE_ROW),
    act: touchChart,
    expectedText: / kW · \d+%/,
  },
  {
    name: 'detail-current',
    open: createSessionOpener(COMPLETE_ROW),
    act: ({ pressControl }) => pressControl('Current', 'radio'),
    expectedText: 'Car asks',
  },
  {
    name: 'detail-long-name',
    open: createSessionOpener(/Autohof/),
    expectedText: 'Voltage',
  },
  {
    name: 'detail-gap',
    open: createSessionOpener(/50\.07/),
    expectedText: 'without readings',
  },
  {
    name: 'detail-fault',
    open: createSessionOpener(/Szczecin/),
    expectedText: 'What to try',
  },
  {
    name: 'detail-failed-attempt',
    open: createSessionOpener(FAILED_ROW),
    expectedText: 'The cable check failed',
  },
  {
    name: 'detail-no-location',
    open: createSessionOpener(/No place recorded/),
    expectedText: 'Not provided',
  },
  {
    name: 'detail-date-unknown',
    open: createSessionOpener(/Date unknown/),
    expectedText: 'Voltage',
  },
  {
    name: 'detail-truncated',
    scenario: 'damagedHistory',
    open: createSessionOpener(/Autohof.*kWh/),
    expectedText: 'The log stops early',
  },
  {
    name: 'detail-missing-log',
    scenario: 'damagedHistory',
    open: createSessionOpener(/Szczecin/),
    expectedText: 'log is missing',
  },
  {
    name: 'detail-unreadable',
    scenario: 'damagedHistory',
    open: createSessionOpener(/Unreadable/),
    expectedText: 'This log can’t be read',
  },
  {
    name: 'detail-conversation',
    open: createSessionOpener(COMPLETE_ROW),
    act: openConversation,
    expectedText: 'Step by step',
  },
  {
    name: 'detail-conversation-failed',
    open: createSessionOpener(FAILED_ROW),
    act: openConversation,
    expectedText: 'Step by step',
  },
  {
    name: 'detail-raw-messages',
    open: createSessionOpener(FAILED_ROW),
    async act(preview) {
      await openConversation(preview);
      await preview.pressControl(/Raw messages/);
    },
    expectedText: 'Charger: Session setup',
  },
]);
