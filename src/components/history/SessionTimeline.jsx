import {
  STEP_LABELS,
  getStepStatus,
} from '../../domain/history/sessionOutcome';
import {
  SESSION_STEPS,
  findStepStartTimes,
} from '../../domain/session/sessionSteps';
import { joinDetails } from '../../utils/formatText';
import { formatDuration } from '../../utils/formatTime';
import { StepList } from '../common/StepList';

const COMPLETED_STEP_TEXTS = {
  connection: 'Car and charger answered',
  payment: 'Accepted by the charger',
  cableCheck: 'Safety test passed',
  precharge: 'Battery voltage reached',
  charging: 'Power flowed to the car',
};

/** `durationMs` is NaN for a step that the log has no status for. */
function describeStep({ step, status, durationMs }) {
  switch (status) {
    case 'done':
      return joinDetails(
        COMPLETED_STEP_TEXTS[step],
        durationMs >= 1000 && formatDuration(durationMs),
      );
    case 'failed':
      return `The session ended here after ${formatDuration(durationMs)}`;
    case 'unknown':
      return 'The log doesn’t say how this step ended';
    default:
      return 'Not reached';
  }
}

/** @param statuses The status records of the session's log. */
export function SessionTimeline({ session, statuses }) {
  const startTimes = findStepStartTimes(statuses);
  const steps = SESSION_STEPS.map((step, index) => {
    const status = getStepStatus(session, step);
    const nextStep = SESSION_STEPS.slice(index + 1).find(
      laterStep => laterStep in startTimes,
    );
    const durationMs =
      (startTimes[nextStep] ?? session.durationMs) - startTimes[step];
    return {
      label: STEP_LABELS[step],
      status,
      detail: describeStep({ step, status, durationMs }),
    };
  });
  return <StepList steps={steps} />;
}
