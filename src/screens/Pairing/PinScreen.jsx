import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { MessageState } from '../../components/common/MessageState';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { BluetoothActivity } from '../../components/pairing/BluetoothActivity';
import { CONNECTION_MESSAGES } from '../../components/pairing/connectionMessages';
import { PinLockout } from '../../components/pairing/PinLockout';
import { selectPairedAdapter } from '../../store/slices/adapterSlice';
import {
  pinEntryUnlocked,
  selectPinEntry,
} from '../../store/slices/pinEntrySlice';
import { closePinEntry, openPinEntry } from '../../store/thunks/pinEntryThunks';
import { PinForm } from './PinForm';

const FIRST_PAIRING_HEADING = {
  title: 'Enter the adapter PIN',
  message: 'A new adapter has its 6-digit PIN on the card in the box.',
};

const FAILURE_MESSAGES = {
  ...CONNECTION_MESSAGES,
  bluetoothOff: {
    ...CONNECTION_MESSAGES.bluetoothOff,
    message: 'Turn it on and try again.',
  },
  connectionFailed: {
    icon: 'bluetooth-off',
    tone: 'warning',
    title: 'Couldn’t connect',
    message:
      'Move closer to the adapter and check that no other phone is connected to it.',
  },
  storageFailed: {
    icon: 'cellphone-lock',
    tone: 'warning',
    title: 'Couldn’t read the pairing',
    message: 'Your phone’s secure storage isn’t available. Try again.',
  },
};

/**
 * Asks for the PIN of the adapter in the route's parameters (`deviceId`,
 * `serial`, `name`). Without parameters it asks for the paired adapter's.
 */
export function PinScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const pairedAdapter = useSelector(selectPairedAdapter);
  const { step, errorCode, lockedUntil } = useSelector(selectPinEntry);
  const isFirstPairing = Boolean(route.params);
  const { deviceId, serial, name } = route.params ?? pairedAdapter;

  useEffect(() => {
    dispatch(openPinEntry({ deviceId, serial }));
    return () => dispatch(closePinEntry());
  }, [deviceId, dispatch, serial]);

  // After a first pairing the navigator replaces this screen by itself.
  useEffect(() => {
    if (step === 'paired' && !isFirstPairing) {
      navigation.goBack();
    }
  }, [isFirstPairing, navigation, step]);

  function renderContent() {
    if (step === 'connecting') {
      return (
        <BluetoothActivity
          icon="bluetooth-connect"
          title="Connecting…"
          message="Checking that this is a genuine Voltspan adapter. Keep your phone nearby."
        />
      );
    }
    if (step === 'connectionFailed' || errorCode === 'unsupportedAdapter') {
      const message =
        FAILURE_MESSAGES[errorCode] ?? FAILURE_MESSAGES.connectionFailed;
      return <MessageState {...message} />;
    }
    if (lockedUntil !== null) {
      return (
        <PinLockout
          lockedUntil={lockedUntil}
          onExpire={() => dispatch(pinEntryUnlocked())}
        />
      );
    }
    const { title, message } = isFirstPairing
      ? FIRST_PAIRING_HEADING
      : CONNECTION_MESSAGES.pinRequired;
    return <PinForm title={title} message={message} />;
  }

  function renderFooter() {
    if (errorCode === 'unsupportedAdapter') {
      const label = isFirstPairing ? 'Choose another adapter' : 'Close';
      return <Button label={label} onPress={navigation.goBack} />;
    }
    return (
      step === 'connectionFailed' && (
        <Button
          label="Retry"
          onPress={() => dispatch(openPinEntry({ deviceId, serial }))}
        />
      )
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={name} onBack={navigation.goBack} />}
      footer={renderFooter()}
    >
      {renderContent()}
    </Screen>
  );
}
