export async function openSettingsTab({ pressControl, waitForText }) {
  await pressControl('Settings', 'tab');
  await waitForText(/^Connected$/);
}
