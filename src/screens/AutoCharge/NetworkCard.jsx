import dayjs from 'dayjs';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { DestructiveRow } from '../../components/common/DestructiveRow';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { SwitchRow } from '../../components/common/SwitchRow';
import { useRequest } from '../../hooks/useRequest';
import {
  linkingDismissed,
  selectLinking,
} from '../../store/slices/networksSlice';
import {
  beginLinking,
  setLinkEnabled,
  unlinkNetwork,
} from '../../store/thunks/networkLinkThunks';
import { describeApiError } from '../../utils/describeApiError';
import { RequestDialog } from '../Account/RequestDialog';

function LinkButton({ network, label }) {
  const dispatch = useDispatch();
  const linking = useSelector(selectLinking);
  const step = linking?.networkId === network.id ? linking.step : null;

  return (
    <Button
      isCompact
      label={label}
      aria-label={`${label} ${network.name}`}
      isLoading={step === 'opening' || step === 'completing'}
      onPress={() => dispatch(beginLinking(network.id))}
      style={styles.linkButton}
    />
  );
}

function LinkedNetworkCard({ network }) {
  const dispatch = useDispatch();
  const { error, isPending, runRequest } = useRequest();
  const [requestedValue, setRequestedValue] = useState(null);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { id, name, link } = network;

  function changeEnabled(enabled) {
    setRequestedValue(enabled);
    runRequest(setLinkEnabled(id, enabled));
  }

  function openUnlinkDialog() {
    dispatch(linkingDismissed());
    setIsDialogOpen(true);
  }

  return (
    <>
      <ListCard>
        <SwitchRow
          icon="ev-station"
          title={name}
          subtitle={`Linked on ${dayjs(link.linkedAt).format('D MMM YYYY')}`}
          value={isPending ? requestedValue : link.enabled}
          isDisabled={isPending}
          onValueChange={changeEnabled}
        />
        {link.needsRelinking && (
          <ListRow
            icon="alert-outline"
            iconTone="warning"
            title="Link expired"
            subtitle="Sign in again"
            badge={<LinkButton network={network} label="Relink" />}
          />
        )}
        <DestructiveRow
          icon="link-variant-off"
          title="Unlink"
          aria-label={`Unlink ${name}`}
          onPress={openUnlinkDialog}
        />
      </ListCard>
      {error && (
        <Notice
          tone="error"
          title={`Couldn’t turn ${name} ${requestedValue ? 'on' : 'off'}`}
          message={describeApiError(error)}
        />
      )}
      {isDialogOpen && (
        <RequestDialog
          isDestructive
          icon="link-variant-off"
          title={`Unlink ${name}?`}
          message="Voltspan will no longer start its chargers. Your account there stays as it is."
          confirmLabel="Unlink network"
          failureTitle={`Couldn’t unlink ${name}`}
          createThunk={() => unlinkNetwork(id)}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

export function NetworkCard({ network }) {
  if (network.link) {
    return <LinkedNetworkCard network={network} />;
  }
  return (
    <ListCard>
      <ListRow
        icon="ev-station"
        title={network.name}
        subtitle="Not linked"
        badge={<LinkButton network={network} label="Link" />}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({ linkButton: { minWidth: 80 } });
