export const DRIVER_EMAIL = 'driver@voltspan.test';

/**
 * Signs the phone in and resolves to the account. It exists only in the
 * in-memory backend, so the preview uses that one even beside a real server.
 */
export async function addSignIn(environment, email = DRIVER_EMAIL) {
  environment.selectInMemoryBackend();
  const { account, token } = environment.controls.issueSignIn(email);
  const { accountRepository } = environment.launchServices();
  await accountRepository.writeSignIn({ account, token });
  return account;
}

/** Links the emulated adapter to `account`, on the backend and on the phone. */
export async function addLinkedAdapter({ controls, launchServices }, account) {
  const { serial } = controls.getAdapterState().info;
  const link = controls.addAdapterLink({ accountId: account.id, serial });
  const { accountRepository } = launchServices();
  await accountRepository.writeLinkedAdapters(account.id, [link]);
}
