import { pressControl } from './renderApp';

export async function openSettingsRow(name) {
  await pressControl('Settings', 'tab');
  await pressControl(name);
}
