import { useEffect, useState } from 'react';
import { ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { CodeInput } from '../../components/common/CodeInput';
import { FormHeading } from '../../components/common/FormHeading';
import { spacing } from '../../config/theme';
import { PIN_LENGTH } from '../../domain/pin';
import { useAppTheme } from '../../hooks/useAppTheme';
import { selectPinEntry } from '../../store/slices/pinEntrySlice';
import { submitPin } from '../../store/thunks/pinEntryThunks';
import { formatWrongPin } from '../../utils/formatWrongPin';

function describeError({ errorCode, remainingAttempts }) {
  switch (errorCode) {
    case null:
      return null;
    case 'invalidPin':
      return formatWrongPin(remainingAttempts);
    case 'storageFailed':
      return 'The PIN is right, but your phone couldn’t save the pairing. Check that it has free space and try again.';
    case 'bluetoothOff':
      return 'Bluetooth is off. Turn it on and try again.';
    default:
      return 'The adapter didn’t answer. Move closer and try again.';
  }
}

/** Submits by itself on the last digit. The PIN stays in this component. */
export function PinForm({ title, message }) {
  const dispatch = useDispatch();
  const { colors } = useAppTheme();
  const pinEntry = useSelector(selectPinEntry);
  const [pin, setPin] = useState('');
  const isBusy = pinEntry.step !== 'ready';
  const canRetry = ![null, 'invalidPin'].includes(pinEntry.errorCode);

  useEffect(() => {
    if (pinEntry.errorCode === 'invalidPin') {
      setPin('');
    } else if (pinEntry.errorCode !== null) {
      // Uncovers the Retry button.
      Keyboard.dismiss();
    }
  }, [pinEntry]);

  // Disabling the field instead would close the keyboard between attempts.
  function handleChangeText(text) {
    if (!isBusy) {
      setPin(text);
    }
  }

  return (
    <>
      <FormHeading icon="shield-key-outline" title={title} message={message} />
      <CodeInput
        label="Adapter PIN"
        value={pin}
        error={describeError(pinEntry)}
        isMasked
        autoFocus
        onChangeText={handleChangeText}
        onComplete={completePin => dispatch(submitPin(completePin))}
      />
      {isBusy && (
        <View role="status" style={styles.progress}>
          <ActivityIndicator aria-hidden color={colors.primary} />
          <AppText color="textSecondary" style={styles.progressText}>
            Checking the PIN…
          </AppText>
        </View>
      )}
      {canRetry && (
        <Button
          label="Retry"
          isDisabled={pin.length < PIN_LENGTH}
          onPress={() => dispatch(submitPin(pin))}
          style={styles.retryButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  progressText: { flexShrink: 1 },
  retryButton: { marginTop: 'auto' },
});
