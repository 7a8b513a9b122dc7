import { hexToBytes } from '@noble/hashes/utils.js';

/**
 * Returns the `config` service. Babel replaces each `process.env` value when
 * the bundle is built; .env.example describes them.
 */
export function getBuildConfig(platform) {
  const apiUrl = process.env.VOLTSPAN_API_URL ?? '';
  const rootPublicKeys = process.env.VOLTSPAN_ROOT_PUBLIC_KEYS ?? '';
  const googleMapsApiKey = process.env.VOLTSPAN_GOOGLE_MAPS_API_KEY ?? '';

  return {
    apiUrl: apiUrl.trim().replace(/\/+$/, ''),
    rootPublicKeys: rootPublicKeys
      .split(',')
      .map(key => key.trim())
      .filter(key => key !== '')
      .map(hexToBytes),
    // Apple Maps needs no key.
    isMapAvailable: platform === 'ios' || googleMapsApiKey.trim() !== '',
  };
}
