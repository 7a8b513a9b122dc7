import { STEP_LABELS } from '../../domain/history/sessionOutcome';
import { getStepIndex, SESSION_STEPS } from '../../domain/session/sessionSteps';
import { StepList } from '../common/StepList';

const STEP_DETAILS = {
  connection: 'The adapter first, then the cable',
  payment: 'By card or charging app',
  cableCheck: 'The charger tests the insulation',
  precharge: 'Voltage rises to the battery’s level',
  charging: 'Power flows to the car',
};

export function formatSetupProgress(phase) {
  return `${getStepIndex(phase) + 1} of ${SESSION_STEPS.length}`;
}

/** The steps of a session. Without a `phase`, all of them are pending. */
export function SetupSteps({ phase }) {
  const activeIndex = phase ? getStepIndex(phase) : -1;
  const steps = SESSION_STEPS.map((step, index) => {
    const texts = { label: STEP_LABELS[step], detail: STEP_DETAILS[step] };
    if (index > activeIndex) {
      const icon = `numeric-${index + 1}-circle-outline`;
      return { ...texts, status: 'pending', icon };
    }
    return { ...texts, status: index === activeIndex ? 'active' : 'done' };
  });
  return <StepList steps={steps} />;
}
