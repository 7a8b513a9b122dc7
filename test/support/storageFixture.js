import { launchStore } from './launchStore';

function findToken(secrets, name) {
  const secret = Object.values(secrets).find(
    ({ username }) => username === name,
  );
  return JSON.parse(secret.password).token;
}

/**
 * Launches the app on the `{records, files, secrets}` of test/fixtures/, offline
 * and out of range. The adapter and the backend accept the stored tokens.
 */
export function launchWithStorage({ records, files, secrets }) {
  return launchStore({
    async scenario({ adapter, backend, controls, phone }) {
      for (const [key, record] of Object.entries(records)) {
        phone.state.records[key] = JSON.stringify(record);
      }
      phone.updateState({ files: { ...files }, secrets: { ...secrets } });
      controls.setOnline(false);
      controls.setInRange(false);

      const account = records.account.value;
      backend.state.accounts.push(account);
      backend.state.tokens[findToken(secrets, 'accountToken')] = account.id;
      const { access } = adapter.getSavedState();
      access.tokens.push(findToken(secrets, 'adapterCredentials'));
    },
  });
}
