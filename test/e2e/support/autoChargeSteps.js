export async function openAutoCharge({ pressControl }) {
  await pressControl('Settings', 'tab');
  await pressControl('Auto Charge');
}

/** Opens the test network's sign-in page and presses its button `name`. */
export async function answerSignInPage({ page, pressControl }, name) {
  await pressControl('Link Test Network');
  await page.frameLocator('iframe').getByRole('button', { name }).click();
}

export function plugInWithoutChargerId({ callControl }) {
  return callControl('plugInAtOutlet', { label: 'A2', hasChargerId: false });
}

export async function openPicker(preview) {
  await plugInWithoutChargerId(preview);
  await preview.pressControl('Choose outlet');
}
