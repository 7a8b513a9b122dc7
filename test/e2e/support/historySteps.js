export async function openHistory({ pressControl }) {
  await pressControl('History', 'tab');
}

/** Opens the newest session whose row matches `rowName`. */
export async function openSession(preview, rowName) {
  await openHistory(preview);
  await preview.page.getByRole('button', { name: rowName }).first().click();
}
