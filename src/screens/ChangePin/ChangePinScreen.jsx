import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { MessageState } from '../../components/common/MessageState';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { PinLockout } from '../../components/pairing/PinLockout';
import { selectIsConnected } from '../../store/slices/connectionSlice';
import {
  pinLockoutChanged,
  selectPinChange,
} from '../../store/slices/pinChangeSlice';
import {
  checkPinChange,
  dismissPinChange,
  readPinLockout,
} from '../../store/thunks/pinChangeThunks';
import { ChangePinForm } from './ChangePinForm';

const RESULT_MESSAGES = {
  changed: {
    icon: 'check-bold',
    tone: 'success',
    title: 'PIN changed',
    message:
      'This phone stays paired. Any other phone will need the new PIN to connect.',
  },
  unconfirmed: {
    icon: 'help',
    tone: 'warning',
    title: 'Not confirmed yet',
    message:
      'The adapter didn’t answer, so the PIN may or may not have changed. Remember both. You’ll see which one applies when it reconnects.',
  },
  notChanged: {
    icon: 'shield-key-outline',
    title: 'PIN not changed',
    message: 'The adapter didn’t make the change. Your old PIN still applies.',
  },
};

export function ChangePinScreen({ navigation }) {
  const dispatch = useDispatch();
  const isConnected = useSelector(selectIsConnected);
  const { status, lockedUntil } = useSelector(selectPinChange);

  useEffect(() => {
    if (isConnected) {
      dispatch(readPinLockout());
    }
  }, [dispatch, isConnected]);

  useEffect(() => () => dispatch(dismissPinChange()), [dispatch]);

  const resultButtons = {
    changed: { label: 'Done', onPress: navigation.goBack },
    unconfirmed: isConnected
      ? { label: 'Check again', onPress: () => dispatch(checkPinChange()) }
      : { label: 'Close', variant: 'outline', onPress: navigation.goBack },
    notChanged: {
      label: 'Start again',
      onPress: () => dispatch(dismissPinChange()),
    },
  };

  function renderContent() {
    if (RESULT_MESSAGES[status]) {
      return <MessageState {...RESULT_MESSAGES[status]} />;
    }
    if (lockedUntil !== null) {
      return (
        <PinLockout
          lockedUntil={lockedUntil}
          onExpire={() => dispatch(pinLockoutChanged(null))}
        />
      );
    }
    return <ChangePinForm />;
  }

  return (
    <Screen
      header={<ScreenHeader title="Change PIN" onBack={navigation.goBack} />}
      footer={resultButtons[status] && <Button {...resultButtons[status]} />}
    >
      {renderContent()}
    </Screen>
  );
}
