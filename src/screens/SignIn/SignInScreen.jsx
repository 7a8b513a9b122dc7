import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { RESEND_INTERVAL_MS } from '../../domain/signIn';
import {
  selectExpiredEmail,
  selectIsSignedIn,
} from '../../store/slices/accountSlice';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

/** Closes itself after signing in, which reveals the screen that opened it. */
export function SignInScreen({ navigation }) {
  const isSignedIn = useSelector(selectIsSignedIn);
  const expiredEmail = useSelector(selectExpiredEmail);
  const [email, setEmail] = useState(expiredEmail ?? '');
  const [isCodeStep, setIsCodeStep] = useState(false);
  const [resendAt, setResendAt] = useState(null);

  useEffect(() => {
    if (isSignedIn) {
      navigation.goBack();
    }
  }, [isSignedIn, navigation]);

  function startResendCountdown() {
    setResendAt(Date.now() + RESEND_INTERVAL_MS);
  }

  function openCodeStep(submittedEmail) {
    setEmail(submittedEmail);
    setIsCodeStep(true);
  }

  return isCodeStep ? (
    <CodeStep
      email={email}
      resendAt={resendAt}
      onCodeSent={startResendCountdown}
      onBack={() => setIsCodeStep(false)}
    />
  ) : (
    <EmailStep
      defaultEmail={email}
      onCodeSent={startResendCountdown}
      onContinue={openCodeStep}
      onBack={navigation.goBack}
    />
  );
}
