import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { KeyValueRow } from '../../components/common/KeyValueRow';
import { ListCard } from '../../components/common/ListCard';
import { MessageState } from '../../components/common/MessageState';
import { Notice } from '../../components/common/Notice';
import { SkeletonRows } from '../../components/common/SkeletonRows';
import { ReleaseNotes } from '../../components/firmware/ReleaseNotes';
import { HeroMessage } from '../../components/layout/HeroMessage';
import { useRequest } from '../../hooks/useRequest';
import { selectCanLinkAdapter } from '../../store/selectors/accountSelectors';
import { selectPairedAdapter } from '../../store/slices/adapterSlice';
import {
  selectCheckError,
  selectRelease,
} from '../../store/slices/firmwareSlice';
import { linkAdapter } from '../../store/thunks/accountLinkThunks';
import { checkFirmware } from '../../store/thunks/firmwareThunks';
import { describeApiError } from '../../utils/describeApiError';
import { describeLinkError } from '../Account/describeLinkError';
import { LinkRequirements } from '../Account/LinkRequirements';
import { SignInPrompt } from '../Account/SignInPrompt';
import { FIRMWARE_TITLE, FirmwareLayout } from './FirmwareLayout';

// The states in which no newer release is known.

function CheckButton({ variant }) {
  const dispatch = useDispatch();
  return (
    <Button
      label="Check again"
      variant={variant}
      onPress={() => dispatch(checkFirmware())}
    />
  );
}

export function SignedOutView() {
  return (
    <SignInPrompt
      screenTitle={FIRMWARE_TITLE}
      icon="chip"
      title="Sign in to get updates"
      message="New firmware helps your adapter work with more chargers. All you need is your email."
    />
  );
}

export function NotLinkedView() {
  const { name } = useSelector(selectPairedAdapter);
  const canLink = useSelector(selectCanLinkAdapter);
  const { error, isPending, runRequest } = useRequest();

  return (
    <FirmwareLayout
      footer={
        <Button
          label="Link to my account"
          isLoading={isPending}
          isDisabled={!canLink}
          onPress={() => runRequest(linkAdapter())}
        />
      }
    >
      <LinkRequirements />
      {error && canLink && (
        <Notice
          tone="error"
          title="Couldn’t link the adapter"
          message={describeLinkError(error)}
        />
      )}
      <MessageState
        icon="link-variant-plus"
        title="Link your adapter"
        message={`Link ${name} to your account once, and its updates appear here.`}
      />
    </FirmwareLayout>
  );
}

export function OfflineView() {
  return (
    <FirmwareLayout>
      <MessageState
        icon="cloud-off-outline"
        tone="warning"
        title="You’re offline"
        message="We’ll check for updates as soon as your phone is back online."
      />
    </FirmwareLayout>
  );
}

export function CheckFailedView() {
  const error = useSelector(selectCheckError);
  return (
    <FirmwareLayout footer={<CheckButton />}>
      <MessageState
        icon="cloud-alert-outline"
        tone="warning"
        title="Couldn’t check for updates"
        message={describeApiError(error)}
      />
    </FirmwareLayout>
  );
}

export function CheckingView() {
  const { firmwareVersion } = useSelector(selectPairedAdapter);
  return (
    <FirmwareLayout
      hero={
        <HeroMessage
          icon="chip"
          title="Checking for updates…"
          message={`Your adapter runs version ${firmwareVersion}.`}
        />
      }
    >
      <SkeletonRows label="Checking for updates" rowCount={2} />
    </FirmwareLayout>
  );
}

export function UpToDateView() {
  const { name, serial, firmwareVersion } = useSelector(selectPairedAdapter);
  const release = useSelector(selectRelease);
  return (
    <FirmwareLayout
      hero={
        <HeroMessage
          icon="check-bold"
          tone="accent"
          title="You’re up to date"
          message={`Your adapter runs version ${firmwareVersion}.`}
        />
      }
      footer={<CheckButton variant="outline" />}
    >
      <ListCard>
        <KeyValueRow label="Adapter" value={name} />
        <KeyValueRow label="Serial number" value={serial} />
      </ListCard>
      {release?.version === firmwareVersion && (
        <ReleaseNotes notes={release.notes} />
      )}
    </FirmwareLayout>
  );
}
