import { useEffect, useEffectEvent } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { MessageState } from '../../components/common/MessageState';
import { SkeletonRows } from '../../components/common/SkeletonRows';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useRequest } from '../../hooks/useRequest';
import { selectIsSignedIn } from '../../store/slices/accountSlice';
import {
  linkingDismissed,
  selectNetworks,
} from '../../store/slices/networksSlice';
import { selectIsOnline } from '../../store/slices/phoneSlice';
import { refreshNetworks } from '../../store/thunks/networkLinkThunks';
import { describeApiError } from '../../utils/describeApiError';
import { SignInPrompt } from '../Account/SignInPrompt';
import { NetworksView } from './NetworksView';

export function AutoChargeScreen({ navigation }) {
  const dispatch = useDispatch();
  const isSignedIn = useSelector(selectIsSignedIn);

  useEffect(() => () => dispatch(linkingDismissed()), [dispatch]);

  if (!isSignedIn) {
    return (
      <SignInPrompt
        screenTitle="Auto Charge"
        icon="flash-auto"
        title="Sign in to use Auto Charge"
        message="Link your charging network once, and Voltspan starts the charger when you plug in."
      />
    );
  }
  return (
    <SignedInView
      header={<ScreenHeader title="Auto Charge" onBack={navigation.goBack} />}
    />
  );
}

function SignedInView({ header }) {
  const networks = useSelector(selectNetworks);
  const isOnline = useSelector(selectIsOnline);
  const { error, runRequest } = useRequest();
  const loadNetworks = () => runRequest(refreshNetworks());
  const handleOnline = useEffectEvent(loadNetworks);

  useEffect(() => {
    if (isOnline) {
      handleOnline();
    }
  }, [isOnline]);

  function renderMessage() {
    if (!isOnline) {
      return (
        <MessageState
          icon="cloud-off-outline"
          tone="warning"
          title="You’re offline"
          message="Connect to the internet to see the charging networks. You can always pay at the charger."
        />
      );
    }
    if (error) {
      return (
        <MessageState
          icon="cloud-alert-outline"
          tone="warning"
          title="Couldn’t load the networks"
          message={describeApiError(error)}
        />
      );
    }
    return networks === null ? (
      <SkeletonRows label="Loading the networks" />
    ) : (
      <MessageState
        icon="ev-station"
        title="No networks yet"
        message="Auto Charge doesn’t support a charging network yet. Until it does, pay at the charger as usual."
      />
    );
  }

  return networks?.length > 0 ? (
    <NetworksView header={header} networks={networks} />
  ) : (
    <Screen
      header={header}
      footer={
        isOnline && error && <Button label="Retry" onPress={loadNetworks} />
      }
    >
      {renderMessage()}
    </Screen>
  );
}
