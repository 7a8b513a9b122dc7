import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { Notice } from '../../components/common/Notice';
import { DiagnosticsFacts } from '../../components/reports/DiagnosticsFacts';
import { STORAGE_FULL_MESSAGE } from '../../config/commonTexts';
import { ROUTES } from '../../config/routeNames';
import { selectCanShowDiagnosticsPrompt } from '../../store/selectors/diagnosticsSelectors';
import { selectIsSignedIn } from '../../store/slices/accountSlice';
import {
  preferencesChanged,
  selectPreferences,
} from '../../store/slices/preferencesSlice';
import { setDiagnosticsOptIn } from '../../store/thunks/diagnosticsThunks';

// Time to read how the charge ended, and at launch to learn of a running one.
export const PROMPT_DELAY_MS = 3000;

function PromptDialogs() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isSignedIn = useSelector(selectIsSignedIn);
  const { diagnosticsAsked } = useSelector(selectPreferences);
  /** @type {['delay'|'question'|'saveFailed'|'signIn'|'closed', Function]} */
  const [step, setStep] = useState(diagnosticsAsked ? 'closed' : 'delay');

  useEffect(() => {
    if (step === 'delay') {
      const timeoutId = setTimeout(() => setStep('question'), PROMPT_DELAY_MS);
      return () => clearTimeout(timeoutId);
    }
  }, [step]);

  async function joinProgram() {
    const isSaved = await dispatch(setDiagnosticsOptIn(true));
    const nextStep = isSignedIn ? 'closed' : 'signIn';
    setStep(isSaved ? nextStep : 'saveFailed');
  }

  function declineProgram() {
    setStep('closed');
    // Holds until the next launch even if the write below fails.
    dispatch(preferencesChanged({ diagnosticsAsked: true }));
    dispatch(setDiagnosticsOptIn(false));
  }

  function openSignIn() {
    setStep('closed');
    navigation.navigate(ROUTES.signIn);
  }

  return (
    <>
      <ConfirmDialog
        isVisible={step === 'question' || step === 'saveFailed'}
        icon="chart-timeline-variant"
        title="Help improve charging?"
        message="Join the optional diagnostics program and share your next sessions with Voltspan."
        confirmLabel="Join"
        cancelLabel="Not now"
        onConfirm={joinProgram}
        onCancel={declineProgram}
      >
        {step === 'saveFailed' && (
          <Notice
            tone="error"
            title="Couldn’t save your choice"
            message={STORAGE_FULL_MESSAGE}
          />
        )}
        <DiagnosticsFacts />
      </ConfirmDialog>
      <ConfirmDialog
        isVisible={step === 'signIn'}
        icon="check-bold"
        tone="success"
        title="Thanks for joining"
        message="Nothing is sent until you sign in."
        confirmLabel="Sign in"
        cancelLabel="Not now"
        onConfirm={openSignIn}
        onCancel={() => setStep('closed')}
      />
    </>
  );
}

/** Asks once, on the screen that renders it, after the first completed charge. */
export function DiagnosticsPrompt() {
  const isFocused = useIsFocused();
  const canShowPrompt = useSelector(selectCanShowDiagnosticsPrompt);
  return isFocused && canShowPrompt ? <PromptDialogs /> : null;
}
