import { fireEvent, screen } from '@testing-library/react-native';
import { DRIVER_EMAIL } from '../../dev/scenarios/accountSetup';
import { RESPONSE_MS } from './accountSupport';
import { advanceTimers, pressControl } from './renderApp';

export async function submitEmail(email = DRIVER_EMAIL) {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  await pressControl('Send code');
}

export async function enterCode(code) {
  fireEvent.changeText(screen.getByLabelText('Sign-in code'), code);
  await advanceTimers(RESPONSE_MS);
}

/** Completes the open Sign in screen with the code from the mailbox. */
export async function completeSignIn(controls, email) {
  await submitEmail(email);
  await enterCode(controls.listMail()[0].code);
}
