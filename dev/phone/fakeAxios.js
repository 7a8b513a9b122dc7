import axios, { AxiosError } from 'axios';

/**
 * An axios instance that follows the phone's network state.
 *
 * @param httpAdapter An axios adapter: a function, or a built-in one's name.
 */
export function createFakeAxios(phone, appProcess, httpAdapter) {
  async function assertReachable(config) {
    await appProcess.waitIfTerminated();
    if (!phone.state.isOnline) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
  }

  return axios.create({
    async adapter(config) {
      await assertReachable(config);
      const sendRequest = axios.getAdapter(httpAdapter);
      return sendRequest(config).finally(() => assertReachable(config));
    },
  });
}
