import { createPresses, defineStates } from '../support/defineStates';
import { BACKFILLED_ENERGY } from '../support/liveSteps';

const PIN = /^A9 Fläming East, peak/;

function openMap({ pressControl }) {
  return pressControl('Map', 'tab');
}

export const states = [
  ...defineStates({ scenario: 'withHistory', open: openMap }, [
    { name: 'map-empty', scenario: 'paired', expectedText: 'No chargers yet' },
    {
      name: 'map-empty-permission',
      scenario: 'locationNotAsked',
      expectedText: 'No chargers yet',
    },
    { name: 'map-pins', expectedText: 'Natural Earth' },
    {
      name: 'map-one-pin',
      scenario: 'withOneSession',
      expectedText: '1 charger',
    },
    {
      name: 'map-pin-selected',
      act: createPresses(PIN),
      expectedText: '2 visits · peak',
    },
    {
      name: 'map-long-name',
      act: createPresses(/^Autohof.*peak/),
      expectedText: '1 visit · peak',
    },
    {
      name: 'map-rename',
      act: createPresses(PIN, /^Rename/),
      expectedText: 'Name this charger',
    },
    {
      name: 'map-list-without-map',
      scenario: 'mapUnavailable',
      expectedText: 'Leipzig Messe',
    },
    {
      name: 'map-list-without-locations',
      scenario: 'historyWithoutLocations',
      expectedText: 'No places to put on a map yet',
    },
  ]),
  {
    name: 'map-location-prompt-on-live',
    scenario: 'locationNotAsked',
    async reach({ waitForText }) {
      await waitForText('Put this charger on your map?');
      await waitForText(BACKFILLED_ENERGY);
    },
  },
];
