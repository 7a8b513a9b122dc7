import { openHistory } from '../support/historyNavigation';

/** History in `scenario`, once it shows `expectedText` after the optional `act`. */
function defineState(name, scenario, expectedText, act) {
  return {
    name: `history-${name}`,
    scenario,
    async reach(preview) {
      await openHistory(preview);
      await act?.(preview);
      await preview.waitForText(expectedText);
    },
  };
}

export const states = [
  defineState('empty', 'paired', 'Up to date'),
  defineState('loading', 'historyLoading', 'Download log'),
  defineState(
    'list',
    'longHistory',
    'when the adapter connects',
    ({ callControl }) => callControl('setInRange', false),
  ),
  defineState('up-to-date', 'withHistory', 'Up to date'),
  defineState(
    'downloading',
    'slowLogDownload',
    'Downloading session 2 of 3',
    ({ advanceClock }) => advanceClock(9000),
  ),
  defineState(
    'interrupted',
    'slowLogDownload',
    'Download interrupted',
    async ({ callControl, waitForText }) => {
      await waitForText('Downloading session 2 of 3');
      await callControl('setInRange', false);
    },
  ),
  defineState(
    'not-connected',
    'outOfRange',
    'download by themselves',
    ({ pressControl }) => pressControl('Download log'),
  ),
  defineState(
    'disk-full',
    'withHistory',
    'Couldn’t save to this phone',
    async ({ callControl, pressControl }) => {
      await callControl('setDiskFull', true);
      await callControl('addLogEntry', { durationSeconds: 60 });
      await pressControl('Download log');
    },
  ),
  defineState(
    'overwritten',
    'withHistory',
    '1 new session',
    async ({ callControl, pressControl, waitForText }) => {
      await waitForText('Up to date');
      await callControl('setLogCapacity', 1);
      await callControl('addLogEntry', { durationSeconds: 60 });
      await callControl('addLogEntry');
      await pressControl('Download log');
    },
  ),
  defineState('damaged', 'damagedHistory', '1 saved session can’t be read'),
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
