/** The Map tab, once it shows `text` after each of `buttons` is pressed. */
function defineState({ name, scenario = 'withHistory', buttons = [], text }) {
  return {
    name: `map-${name}`,
    scenario,
    async reach({ pressControl, waitForText }) {
      await pressControl('Map', 'tab');
      for (const button of buttons) {
        await pressControl(button);
      }
      await waitForText(text);
    },
  };
}

const PIN = /^A9 Fläming East, peak/;

export const states = [
  ...[
    { name: 'empty', scenario: 'paired', text: 'No chargers yet' },
    {
      name: 'empty-permission',
      scenario: 'locationNotAsked',
      text: 'No chargers yet',
    },
    { name: 'pins', text: 'Natural Earth' },
    { name: 'one-pin', scenario: 'withOneSession', text: '1 charger' },
    { name: 'pin-selected', buttons: [PIN], text: '2 visits · peak' },
    { name: 'long-name', buttons: [/^Autohof.*peak/], text: '1 visit · peak' },
    { name: 'rename', buttons: [PIN, /^Rename/], text: 'Name this charger' },
    {
      name: 'list-without-map',
      scenario: 'mapUnavailable',
      text: 'Leipzig Messe',
    },
    {
      name: 'list-without-places',
      scenario: 'historyWithoutPlaces',
      text: 'No places to put on a map yet',
    },
  ].map(defineState),
  {
    name: 'map-location-prompt-on-live',
    scenario: 'locationNotAsked',
    async reach({ waitForText }) {
      await waitForText('Put this charger on your map?');
      await waitForText(/^\d\d\.\d kWh$/);
    },
  },
];
