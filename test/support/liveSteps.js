import { pressControl } from './renderApp';

/** Presses Live's Stop button and confirms the dialog. */
export async function confirmStop(buttonName = 'Stop charging') {
  await pressControl(buttonName);
  await pressControl('Stop now');
}
