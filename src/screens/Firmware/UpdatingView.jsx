import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { DOUBLE_TAP_INTERVAL_MS } from '../../components/common/ScalePressable';
import { ReleaseNotes } from '../../components/firmware/ReleaseNotes';
import { SafetyNote } from '../../components/firmware/SafetyNote';
import { UpdateRing } from '../../components/firmware/UpdateRing';
import { UpdateSteps } from '../../components/firmware/UpdateSteps';
import { isCancellableStep } from '../../domain/firmware';
import { selectIsConnected } from '../../store/slices/connectionSlice';
import {
  selectUpdate,
  updateCancelled,
} from '../../store/slices/firmwareSlice';
import { formatDuration } from '../../utils/formatTime';
import { FirmwareLayout } from './FirmwareLayout';

const ESTIMATE_STEP_MS = 5000;

const STEP_CAPTIONS = {
  download: 'Downloading…',
  verify: 'Verifying…',
  transfer: 'Sending…',
  reboot: 'Restarting…',
  confirm: 'Almost done…',
};

function describeProgress({ step, remainingMs }) {
  if (step !== 'transfer' || remainingMs === null) {
    return STEP_CAPTIONS[step];
  }
  const roundedMs =
    Math.ceil(remainingMs / ESTIMATE_STEP_MS) * ESTIMATE_STEP_MS;
  return `about ${formatDuration(roundedMs)} left`;
}

/** Appears where Install was, so it ignores the second tap of a double tap. */
function CancelButton() {
  const dispatch = useDispatch();
  const [mountedAt] = useState(Date.now);

  function cancelUpdate() {
    if (Math.abs(Date.now() - mountedAt) >= DOUBLE_TAP_INTERVAL_MS) {
      dispatch(updateCancelled());
    }
  }

  return <Button label="Cancel" variant="outline" onPress={cancelUpdate} />;
}

export function UpdatingView() {
  const update = useSelector(selectUpdate);
  const isConnected = useSelector(selectIsConnected);
  const isReconnecting = update.step === 'transfer' && !isConnected;
  const canCancel = isCancellableStep(update.step);

  const footer = canCancel ? (
    <CancelButton />
  ) : (
    <Notice icon="power-plug-outline" title="Keep the adapter plugged in" />
  );

  return (
    <FirmwareLayout
      hero={
        <UpdateRing
          update={update}
          caption={isReconnecting ? 'Reconnecting…' : describeProgress(update)}
          isPaused={isReconnecting}
        />
      }
      footer={footer}
    >
      <UpdateSteps currentStep={update.step} currentStatus="active" />
      {canCancel && <SafetyNote runningVersion={update.fromVersion} />}
      <ReleaseNotes notes={update.release.notes} />
    </FirmwareLayout>
  );
}
