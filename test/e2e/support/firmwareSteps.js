export async function openFirmware({ pressControl }) {
  await pressControl('Adapter', 'tab');
  await pressControl(/^Firmware/);
}
