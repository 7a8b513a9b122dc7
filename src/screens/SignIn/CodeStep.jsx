import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useSelector } from 'react-redux';
import { SignInStep } from '../../components/account/SignInStep';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { CodeInput } from '../../components/common/CodeInput';
import { SIGN_IN_CODE_LENGTH } from '../../domain/signIn';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useCountdown } from '../../hooks/useCountdown';
import { useRequest } from '../../hooks/useRequest';
import { selectIsOnline } from '../../store/slices/phoneSlice';
import { requestSignInCode, signIn } from '../../store/thunks/accountThunks';
import { formatTimer } from '../../utils/formatTime';
import { OfflineNotice } from '../Account/OfflineNotice';
import { RequestNotice } from './RequestNotice';

const CODE_ERRORS = {
  invalidCode: 'That code didn’t match. Try again.',
  codeExpired: 'That code has expired. Send a new one.',
  accountDisabled: 'This account is turned off. Contact support.',
};

function ResendButton({ resendAt, isDisabled, ...buttonProps }) {
  const remainingMs = useCountdown(resendAt) * 1000;
  return (
    <Button
      {...buttonProps}
      label={
        remainingMs > 0
          ? `New code in ${formatTimer(remainingMs)}`
          : 'Send a new code'
      }
      isDisabled={isDisabled || remainingMs > 0}
    />
  );
}

/** Submits by itself on the last digit. */
export function CodeStep({ email, resendAt, onCodeSent, onBack }) {
  const isOnline = useSelector(selectIsOnline);
  const verification = useRequest();
  const resend = useRequest();
  const [code, setCode] = useState('');
  const [isResent, setIsResent] = useState(false);
  const isRateLimited = useCountdown(verification.retryAt) > 0;
  const codeError = CODE_ERRORS[verification.error?.code];
  const isExpired = verification.error?.code === 'codeExpired';
  const hasNotice = Boolean(resend.error ?? (verification.error && !codeError));
  useAndroidBack(onBack);

  useEffect(() => {
    if (codeError) {
      setCode('');
    }
  }, [codeError]);

  useEffect(() => {
    if (hasNotice) {
      Keyboard.dismiss();
    }
  }, [hasNotice]);

  function submitCode(completeCode) {
    verification.runRequest(signIn({ email, code: completeCode }));
  }

  // Disabling the field instead would close the keyboard between attempts.
  function handleChangeText(text) {
    if (!verification.isPending) {
      setCode(text);
    }
  }

  async function resendCode() {
    if (await resend.runRequest(requestSignInCode(email))) {
      verification.clearError();
      setCode('');
      setIsResent(true);
      onCodeSent();
    }
  }

  const footer =
    code.length === SIGN_IN_CODE_LENGTH ? (
      <Button
        label="Continue"
        isLoading={verification.isPending}
        isDisabled={!isOnline || isRateLimited}
        onPress={() => submitCode(code)}
      />
    ) : (
      <ResendButton
        resendAt={resend.retryAt ?? (isExpired ? null : resendAt)}
        variant={isExpired ? 'primary' : 'outline'}
        isLoading={resend.isPending}
        isDisabled={!isOnline}
        onPress={resendCode}
      />
    );

  return (
    <SignInStep
      icon="email-open-outline"
      title="Check your email"
      message={`Enter the ${isResent ? 'new ' : ''}code we sent to ${email}.`}
      footer={footer}
      onBack={onBack}
    >
      <CodeInput
        label="Sign-in code"
        value={code}
        error={codeError}
        autoFocus
        onChangeText={handleChangeText}
        onComplete={submitCode}
      />
      <OfflineNotice message="Connect to the internet to finish signing in." />
      {!codeError && (
        <RequestNotice request={verification} title="Couldn’t sign you in" />
      )}
      <RequestNotice request={resend} title="Couldn’t send a new code" />
      {!verification.error && !resend.error && (
        <AppText variant="label" color="textSecondary" isCentered>
          A code works for 10 minutes.{'\n'}Nothing yet? Check your spam folder.
        </AppText>
      )}
    </SignInStep>
  );
}
