import { StepList } from '../common/StepList';

const STEPS = [
  {
    phases: ['idle'],
    label: 'Plug in',
    detail: 'The adapter first, then the cable',
  },
  {
    phases: ['readyToStart', 'handshake'],
    label: 'Connect',
    detail: 'Car and charger find each other',
  },
  { phases: ['payment'], label: 'Payment', detail: 'By card or charging app' },
  {
    phases: ['cableCheck'],
    label: 'Cable check',
    detail: 'The charger tests the insulation',
  },
  {
    phases: ['precharge'],
    label: 'Power-up',
    detail: 'Voltage rises to match the battery',
  },
];

/** Returns -1 for a `phase` that belongs to no step. */
function findStepIndex(phase) {
  return STEPS.findIndex(({ phases }) => phases.includes(phase));
}

export function formatSetupProgress(phase) {
  return `${findStepIndex(phase) + 1} of ${STEPS.length}`;
}

/** The steps that precede charging. */
export function SetupSteps({ phase }) {
  const activeIndex = findStepIndex(phase);
  const steps = STEPS.map(({ label, detail }, index) => {
    if (index > activeIndex) {
      const icon = `numeric-${index + 1}-circle-outline`;
      return { label, detail, status: 'pending', icon };
    }
    return { label, detail, status: index === activeIndex ? 'active' : 'done' };
  });
  return <StepList steps={steps} />;
}
