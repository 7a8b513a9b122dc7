import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { ReleaseNotes } from '../../components/firmware/ReleaseNotes';
import { UpdateSteps } from '../../components/firmware/UpdateSteps';
import { HeroMessage } from '../../components/layout/HeroMessage';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useRequest } from '../../hooks/useRequest';
import { selectIsConnected } from '../../store/slices/connectionSlice';
import { selectInstall, selectRelease } from '../../store/slices/firmwareSlice';
import { confirmInstall } from '../../store/thunks/firmwareThunks';
import { FirmwareLayout } from './FirmwareLayout';

// The states that follow the request to install.

export function InstalledView() {
  const navigation = useNavigation();
  const { toVersion } = useSelector(selectInstall);
  const release = useSelector(selectRelease);
  const title = `Updated to ${toVersion}`;
  useAnnouncement(title);

  return (
    <FirmwareLayout
      hero={
        <HeroMessage
          icon="check-bold"
          tone="accent"
          title={title}
          message="Your adapter confirmed the new version."
        />
      }
      footer={<Button label="Done" onPress={navigation.goBack} />}
    >
      <UpdateSteps currentStep="confirm" currentStatus="done" />
      {release?.version === toVersion && <ReleaseNotes notes={release.notes} />}
    </FirmwareLayout>
  );
}

export function UnconfirmedView() {
  const { fromVersion, toVersion } = useSelector(selectInstall);
  const isConnected = useSelector(selectIsConnected);
  const { error, isPending, runRequest } = useRequest();

  return (
    <FirmwareLayout
      hero={
        <HeroMessage
          icon="help"
          tone="caution"
          title="Not confirmed yet"
          message={`The adapter hasn’t confirmed that it runs version ${toVersion}.`}
        />
      }
      footer={
        <Button
          label={isConnected ? 'Check again' : 'Waiting for the adapter…'}
          isLoading={isPending}
          isDisabled={!isConnected}
          onPress={() => runRequest(confirmInstall())}
        />
      }
    >
      {error && (
        <Notice
          tone="error"
          title="The adapter didn’t answer"
          message="Move closer and try again."
        />
      )}
      <Notice
        icon="bluetooth-connect"
        title="Keep your phone nearby"
        message={`We check again each time the adapter connects. If the update didn’t work, it goes back to ${fromVersion} by itself.`}
      />
    </FirmwareLayout>
  );
}
