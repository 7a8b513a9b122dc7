import { defineStates } from '../support/defineStates';
import { openHistory } from '../support/historySteps';

const listStates = defineStates({ open: openHistory }, [
  { name: 'history-empty', scenario: 'paired', expectedText: 'Up to date' },
  {
    name: 'history-loading',
    scenario: 'historyLoading',
    expectedText: 'Download log',
  },
  {
    name: 'history-list',
    scenario: 'longHistory',
    act: ({ callControl }) => callControl('setInRange', false),
    expectedText: 'Connect the adapter to get new sessions',
  },
  {
    name: 'history-up-to-date',
    scenario: 'withHistory',
    expectedText: 'Up to date',
  },
  {
    name: 'history-downloading',
    scenario: 'slowLogDownload',
    act: ({ advanceClock }) => advanceClock(9000),
    expectedText: 'Downloading session 2 of 3',
  },
  {
    name: 'history-interrupted',
    scenario: 'slowLogDownload',
    act: async ({ callControl, waitForText }) => {
      await waitForText('Downloading session 2 of 3');
      await callControl('setInRange', false);
    },
    expectedText: 'Download interrupted',
  },
  {
    name: 'history-not-connected',
    scenario: 'outOfRange',
    act: ({ pressControl }) => pressControl('Download log'),
    expectedText: 'download by themselves',
  },
  {
    name: 'history-disk-full',
    scenario: 'withHistory',
    act: async ({ callControl, pressControl }) => {
      await callControl('setDiskFull', true);
      await callControl('addLogEntry', { durationSeconds: 60 });
      await pressControl('Download log');
    },
    expectedText: 'Couldn’t save to this phone',
  },
  {
    name: 'history-overwritten',
    scenario: 'withHistory',
    act: async ({ callControl, pressControl, waitForText }) => {
      await waitForText('Up to date');
      await callControl('setLogCapacity', 1);
      await callControl('addLogEntry', { durationSeconds: 60 });
      await callControl('addLogEntry');
      await pressControl('Download log');
    },
    expectedText: '1 new session',
  },
  {
    name: 'history-damaged',
    scenario: 'damagedHistory',
    expectedText: '1 saved session can’t be read',
  },
]);

export const states = [
  ...listStates,
  {
    name: 'history-link-on-welcome',
    scenario: 'unpairedWithHistory',
    reach: ({ waitForText }) => waitForText('History'),
  },
  {
    name: 'history-unpaired',
    scenario: 'unpairedWithHistory',
    async reach({ pressControl, waitForText }) {
      await pressControl('History');
      await waitForText('Best peak');
    },
  },
  {
    name: 'history-last-session-on-live',
    scenario: 'withHistory',
    async reach({ callControl, waitForText }) {
      await callControl('setInRange', false);
      await waitForText('A9 Fläming East');
      await waitForText('Adapter not connected');
    },
  },
];
