import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { ReleaseNotes } from '../../components/firmware/ReleaseNotes';
import { SafetyNote } from '../../components/firmware/SafetyNote';
import { UpdateRing } from '../../components/firmware/UpdateRing';
import { UpdateSteps } from '../../components/firmware/UpdateSteps';
import { HeroMessage } from '../../components/layout/HeroMessage';
import { useBatteryPercent } from '../../hooks/useBatteryPercent';
import {
  selectFirmwareVersion,
  selectInstallBlockers,
} from '../../store/selectors/firmwareSelectors';
import { selectRelease, selectUpdate } from '../../store/slices/firmwareSlice';
import { requestUpdate } from '../../store/thunks/firmwareThunks';
import { DownloadCard } from './DownloadCard';
import { FirmwareLayout } from './FirmwareLayout';
import {
  BLOCKER_MESSAGES,
  FAILURE_MESSAGES,
  isBlockerExplained,
} from './firmwareMessages';

// The states in which a newer release can be installed.

/** Adds the gated button, and the reasons why it is disabled. */
function InstallLayout({ hero, buttonLabel, children }) {
  const dispatch = useDispatch();
  const failure = useSelector(state => selectUpdate(state)?.failure);
  const runningVersion = useSelector(selectFirmwareVersion);
  const batteryPercent = useBatteryPercent();
  const blockers = useSelector(
    state => selectInstallBlockers(state, batteryPercent),
    shallowEqual,
  );

  return (
    <FirmwareLayout
      hero={hero}
      footer={
        <Button
          label={buttonLabel}
          isDisabled={blockers.length > 0}
          onPress={() => dispatch(requestUpdate())}
        />
      }
    >
      {failure && <Notice tone="error" {...FAILURE_MESSAGES[failure]} />}
      {blockers
        .filter(blocker => !isBlockerExplained(blocker, failure))
        .map(blocker => (
          <Notice key={blocker} tone="warning" {...BLOCKER_MESSAGES[blocker]} />
        ))}
      {children}
      <SafetyNote runningVersion={runningVersion} />
    </FirmwareLayout>
  );
}

export function AvailableView() {
  const release = useSelector(selectRelease);
  const runningVersion = useSelector(selectFirmwareVersion);
  return (
    <InstallLayout
      buttonLabel="Install"
      hero={
        <HeroMessage
          icon="chip"
          tone="accent"
          title={`Version ${release.version} is available`}
          message={`Your adapter runs version ${runningVersion}.`}
        />
      }
    >
      <ReleaseNotes notes={release.notes} />
      <DownloadCard sizeBytes={release.sizeBytes} />
    </InstallLayout>
  );
}

export function RevertedView() {
  const release = useSelector(selectRelease);
  const runningVersion = useSelector(selectFirmwareVersion);
  return (
    <InstallLayout
      buttonLabel="Retry"
      hero={
        <HeroMessage
          icon="backup-restore"
          tone="caution"
          title={`Version ${release.version} didn’t start`}
          message={`The adapter went back to ${runningVersion} and works as before.`}
        />
      }
    >
      <ReleaseNotes notes={release.notes} />
    </InstallLayout>
  );
}

export function FailedView() {
  const update = useSelector(selectUpdate);
  return (
    <InstallLayout
      buttonLabel="Retry"
      hero={<UpdateRing update={update} caption="Stopped" isPaused />}
    >
      <UpdateSteps currentStep={update.step} currentStatus="failed" />
    </InstallLayout>
  );
}
