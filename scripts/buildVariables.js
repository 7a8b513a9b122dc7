const { existsSync } = require('node:fs');
const path = require('node:path');

const ENV_FILE = path.join(__dirname, '../.env');
const VARIABLE_NAMES = [
  'VOLTSPAN_API_URL',
  'VOLTSPAN_ROOT_PUBLIC_KEYS',
  'VOLTSPAN_GOOGLE_MAPS_API_KEY',
];

// Its secret key is in this repository, so anyone can certify an adapter with it.
const DEVELOPMENT_ROOT_PUBLIC_KEY =
  '70814d49a64e6bb177dc8357f0466a5a6ef50d352cf38e67396d8522c32791a1';

/**
 * Adds the variables of `.env` that the environment does not set, and returns
 * those of the app. An unset variable is the empty string.
 */
function loadBuildVariables() {
  if (existsSync(ENV_FILE)) {
    process.loadEnvFile(ENV_FILE);
  }
  return Object.fromEntries(
    VARIABLE_NAMES.map(name => [name, process.env[name]?.trim() ?? '']),
  );
}

function listRootKeyErrors(rootPublicKeys) {
  if (rootPublicKeys === '') {
    return ['VOLTSPAN_ROOT_PUBLIC_KEYS is not set'];
  }
  const keys = rootPublicKeys.split(',').map(key => key.trim().toLowerCase());
  if (keys.includes(DEVELOPMENT_ROOT_PUBLIC_KEY)) {
    return ['VOLTSPAN_ROOT_PUBLIC_KEYS contains the development root key'];
  }
  return keys
    .filter(key => !/^[0-9a-f]{64}$/.test(key))
    .map(
      key =>
        `VOLTSPAN_ROOT_PUBLIC_KEYS entry "${key}" is not 64 hexadecimal digits`,
    );
}

function listApiUrlErrors(apiUrl) {
  return URL.canParse(apiUrl) && apiUrl.startsWith('https://')
    ? []
    : [`VOLTSPAN_API_URL "${apiUrl}" is not an https:// URL`];
}

/** Throws unless `variables` are fit for a release build. */
function validateReleaseVariables(variables) {
  const errors = [
    ...listRootKeyErrors(variables.VOLTSPAN_ROOT_PUBLIC_KEYS),
    ...listApiUrlErrors(variables.VOLTSPAN_API_URL),
  ];
  if (errors.length > 0) {
    throw new Error(
      `Cannot build a release: ${errors.join('; ')}. ` +
        'Set the variables in .env or in the environment (see .env.example)',
    );
  }
}

module.exports = { loadBuildVariables, validateReleaseVariables };
