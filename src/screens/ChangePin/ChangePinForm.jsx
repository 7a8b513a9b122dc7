import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { CodeInput } from '../../components/common/CodeInput';
import { Notice } from '../../components/common/Notice';
import { spacing } from '../../config/theme';
import { pinChangeSchema } from '../../domain/pin';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useServices } from '../../hooks/useServices';
import { selectIsConnected } from '../../store/slices/connectionSlice';
import { selectPinChange } from '../../store/slices/pinChangeSlice';
import { changePin } from '../../store/thunks/pinChangeThunks';
import { formatWrongPin } from '../../utils/formatWrongPin';

function PinField({ form, name, ...inputProps }) {
  const { field, fieldState } = useController({ control: form.control, name });

  // The rules compare fields, so an edit can outdate any field's error.
  function handleChangeText(text) {
    form.clearErrors();
    field.onChange(text);
  }

  return (
    <CodeInput
      {...inputProps}
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      isLabelVisible
      isMasked
      onChangeText={handleChangeText}
      // An empty field is reported only on submit.
      onBlur={field.value ? field.onBlur : undefined}
    />
  );
}

export function ChangePinForm() {
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const isShortScreen = useIsShortScreen();
  const isConnected = useSelector(selectIsConnected);
  const { status, errorCode, remainingAttempts } = useSelector(selectPinChange);
  const form = useForm({
    resolver: yupResolver(pinChangeSchema),
    defaultValues: { oldPin: '', newPin: '', confirmation: '' },
    mode: 'onBlur',
    reValidateMode: 'onBlur',
  });
  const { handleSubmit, setError, setFocus, setValue } = form;
  const hasRequestFailed = ![null, 'invalidPin'].includes(errorCode);

  useEffect(() => {
    if (errorCode === 'invalidPin') {
      const message = formatWrongPin(remainingAttempts);
      setValue('oldPin', '');
      setError('oldPin', { message }, { shouldFocus: true });
    }
  }, [errorCode, remainingAttempts, setError, setValue]);

  // On a small screen, closing the keyboard uncovers the errors and the button.
  function focusNextEmptyField() {
    const values = form.getValues();
    const emptyName = Object.keys(values).find(name => values[name] === '');
    if (emptyName) {
      setFocus(emptyName);
    } else {
      Keyboard.dismiss();
    }
  }

  const submitForm = handleSubmit(
    pins => dispatch(changePin(pins)),
    () => haptics.playFeedback('error'),
  );
  const fieldProps = { form, onComplete: focusNextEmptyField };

  return (
    <>
      <View style={styles.fields}>
        {isConnected && !isShortScreen && (
          <Notice
            icon="shield-key-outline"
            title="Choose 6 digits you’ll remember"
            message="Other phones will need the new PIN."
          />
        )}
        {!isConnected && (
          <Notice
            tone="warning"
            icon="bluetooth-off"
            title="Adapter not connected"
            message="Plug it in and keep your phone nearby to change its PIN."
          />
        )}
        <PinField
          {...fieldProps}
          name="oldPin"
          label="Current PIN"
          autoFocus={isConnected}
        />
        <PinField {...fieldProps} name="newPin" label="New PIN" />
        <PinField {...fieldProps} name="confirmation" label="Confirm new PIN" />
      </View>
      <View style={styles.actions}>
        {hasRequestFailed && (
          <Notice
            tone="error"
            title="PIN not changed"
            message="Your current PIN still applies. Try again."
          />
        )}
        <Button
          label="Save new PIN"
          isLoading={status === 'sending'}
          isDisabled={!isConnected}
          onPress={submitForm}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.xl, paddingVertical: spacing.sm },
  // Scrolls with the fields, which need all the space above the keyboard.
  actions: { gap: spacing.md, marginTop: 'auto' },
});
