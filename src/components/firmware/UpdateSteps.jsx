import { UPDATE_STEPS } from '../../domain/firmware';
import { StepList } from '../common/StepList';

const STEP_TEXTS = {
  download: {
    pending: 'Download',
    active: 'Downloading',
    done: 'Downloaded',
    activeIcon: 'progress-download',
  },
  verify: {
    pending: 'Verify the checksum',
    active: 'Verifying the checksum',
    done: 'Checksum verified',
    activeIcon: 'progress-check',
  },
  transfer: {
    pending: 'Send to the adapter',
    active: 'Sending to the adapter',
    done: 'Sent to the adapter',
    activeIcon: 'progress-upload',
  },
  reboot: {
    pending: 'Restart the adapter',
    active: 'Restarting the adapter',
    done: 'Adapter restarted',
    activeIcon: 'progress-clock',
  },
  confirm: {
    pending: 'Confirm the version',
    active: 'Confirming the version',
    done: 'Version confirmed',
    activeIcon: 'progress-check',
  },
};

/** @param currentStatus The StepList status of `currentStep`. */
export function UpdateSteps({ currentStep, currentStatus }) {
  const currentIndex = UPDATE_STEPS.indexOf(currentStep);
  const steps = UPDATE_STEPS.map((step, index) => {
    const otherStatus = index < currentIndex ? 'done' : 'pending';
    const status = index === currentIndex ? currentStatus : otherStatus;
    const texts = STEP_TEXTS[step];
    return {
      status,
      label: texts[status] ?? texts.pending,
      icon: status === 'active' ? texts.activeIcon : undefined,
    };
  });
  return <StepList steps={steps} />;
}
