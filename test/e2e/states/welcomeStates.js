export const states = [
  {
    name: 'welcome-first-launch',
    scenario: 'firstLaunch',
    reach: ({ waitForText }) => waitForText('Try without an adapter'),
  },
];
