import { explainSessionEnd } from '../../../src/domain/session/endExplanations';

const END_REASONS = ['user', 'adapterButton', 'car', 'charger', 'fault', null];
const FAULT_CODES = [
  'carTimeout',
  'chargerTimeout',
  'paymentTimeout',
  'insulation',
  'voltageMismatch',
  'overTemperature',
  'overCurrent',
  'carFault',
  'chargerFault',
];
const EXPLANATIONS = [
  ...END_REASONS.map(endReason => ({ endReason, faultCode: null })),
  ...FAULT_CODES.map(faultCode => ({ endReason: 'fault', faultCode })),
].map(explainSessionEnd);

test('gives every end reason and fault code its own title', () => {
  const titles = new Set(EXPLANATIONS.map(({ title }) => title));

  expect(titles.size).toBe(EXPLANATIONS.length);
});

test.each(['contactorWelded', 'constructor'])(
  'gives the unknown fault code %p the general explanation',
  faultCode => {
    const { title } = explainSessionEnd({ endReason: 'fault', faultCode });

    expect(title).toBe('Stopped by a fault');
  },
);

test('never mentions unplugging', () => {
  expect(JSON.stringify(EXPLANATIONS)).not.toMatch(/unplug/i);
});
