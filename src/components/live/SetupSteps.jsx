import { StepList } from '../common/StepList';

const STEP_LABELS = [
  'Plug in the adapter and the cable',
  'Connect the car and the charger',
  'Confirm payment',
  'Check the cable',
  'Match the battery’s voltage',
];

const ACTIVE_STEP_INDEXES = {
  idle: 0,
  readyToStart: 1,
  handshake: 1,
  payment: 2,
  cableCheck: 3,
  precharge: 4,
};

function getStepStatus(stepIndex, activeIndex) {
  if (stepIndex === activeIndex) {
    return 'active';
  }
  return stepIndex < activeIndex ? 'done' : 'pending';
}

/** The steps that precede charging. In any other `phase`, all are pending. */
export function SetupSteps({ phase }) {
  const activeIndex = ACTIVE_STEP_INDEXES[phase] ?? -1;
  const steps = STEP_LABELS.map((label, stepIndex) => ({
    label,
    status: getStepStatus(stepIndex, activeIndex),
  }));
  return <StepList steps={steps} />;
}
