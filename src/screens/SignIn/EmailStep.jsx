import { yupResolver } from '@hookform/resolvers/yup';
import { useController, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useSelector } from 'react-redux';
import { SignInStep } from '../../components/account/SignInStep';
import { Button } from '../../components/common/Button';
import { TextField } from '../../components/common/TextField';
import { emailSchema, INVALID_EMAIL_MESSAGE } from '../../domain/signIn';
import { useCountdown } from '../../hooks/useCountdown';
import { useRequest } from '../../hooks/useRequest';
import { selectIsOnline } from '../../store/slices/phoneSlice';
import { requestSignInCode } from '../../store/thunks/accountThunks';
import { OfflineNotice } from '../Account/OfflineNotice';
import { RequestNotice } from './RequestNotice';

export function EmailStep({ defaultEmail, onCodeSent, onContinue, onBack }) {
  const isOnline = useSelector(selectIsOnline);
  const request = useRequest();
  const isRateLimited = useCountdown(request.retryAt) > 0;
  const isEmailRejected = request.error?.code === 'validationFailed';
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(emailSchema),
    defaultValues: { email: defaultEmail },
  });
  const { field, fieldState } = useController({ control, name: 'email' });

  const sendCode = handleSubmit(async ({ email }) => {
    if (await request.runRequest(requestSignInCode(email))) {
      onCodeSent();
      onContinue(email);
    } else {
      // Uncovers the notice.
      Keyboard.dismiss();
    }
  });

  function handleChangeText(text) {
    request.clearError();
    field.onChange(text);
  }

  return (
    <SignInStep
      icon="email-outline"
      title="What’s your email?"
      message="We’ll send you a code to sign in with."
      onBack={onBack}
      footer={
        <Button
          label="Send code"
          isLoading={request.isPending}
          isDisabled={!isOnline || isRateLimited}
          onPress={sendCode}
        />
      }
    >
      <OfflineNotice message="Connect to the internet to sign in." />
      {!isEmailRejected && (
        <RequestNotice request={request} title="Couldn’t send the code" />
      )}
      <TextField
        ref={field.ref}
        label="Email"
        value={field.value}
        placeholder="name@example.com"
        hint="New here? This creates your account."
        error={
          isEmailRejected ? INVALID_EMAIL_MESSAGE : fieldState.error?.message
        }
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onChangeText={handleChangeText}
        onSubmitEditing={sendCode}
      />
      <Button
        label="I already have a code"
        variant="text"
        isCompact
        onPress={handleSubmit(({ email }) => onContinue(email))}
      />
    </SignInStep>
  );
}
