import axios, { AxiosError } from 'axios';
import { createApi } from '../../src/api/createApi';
import { settleRequest } from '../support/accountSupport';
import { advanceTimers, prepareEnvironment } from '../support/launchStore';

async function createSignedInApi() {
  const { controls, launchServices } = await prepareEnvironment();
  const { token } = controls.issueSignIn('driver@example.com');
  return { controls, token, api: launchServices().api.bindToken(token) };
}

test.each([
  [400, 'rejected'],
  [401, 'unauthorized'],
  [403, 'rejected'],
  [413, 'rejected'],
  [429, 'rateLimited'],
  [500, 'server'],
  [503, 'server'],
])('status %i rejects with kind %s', async (status, kind) => {
  const { api, controls } = await createSignedInApi();
  controls.setBackendFault('*', { status, code: 'someCode' });

  const error = await settleRequest(api.listLinkedAdapters());

  expect(error).toMatchObject({ kind, status, code: 'someCode' });
});

test.each([
  [90, 90_000],
  [undefined, 60_000],
  ['Fri, 08 Jan 2027 14:00:00 GMT', 60_000],
])('Retry-After %s gives retryAfterMs %i', async (header, retryAfterMs) => {
  const { api, controls } = await createSignedInApi();
  controls.setBackendFault('*', { status: 429, retryAfterSeconds: header });

  const error = await settleRequest(api.listLinkedAdapters());

  expect(error.retryAfterMs).toBe(retryAfterMs);
});

test('rejects with kind offline without a network', async () => {
  const { api, controls } = await createSignedInApi();
  controls.setOnline(false);

  const error = await settleRequest(api.listLinkedAdapters());

  expect(error.kind).toBe('offline');
});

test('rejects with kind timeout after 15 s without a response', async () => {
  const { api, controls } = await createSignedInApi();
  controls.setBackendFault('*', { isHanging: true });
  const handleError = jest.fn();
  api.listLinkedAdapters().catch(error => handleError(error.kind));

  await advanceTimers(14_999);
  expect(handleError).not.toHaveBeenCalled();
  await advanceTimers(1);

  expect(handleError).toHaveBeenCalledWith('timeout');
});

test('keeps the token out of the error', async () => {
  const { api, controls, token } = await createSignedInApi();
  controls.setBackendFault('*', { status: 500 });

  const error = await settleRequest(api.listLinkedAdapters());

  expect(JSON.stringify([error, error.message])).not.toContain(token);
});

test('rejects with kind server for an HTML page with status 200', async () => {
  const adapter = async config => ({ status: 200, data: '<html>', config });
  const api = createApi({ axios: axios.create({ adapter }), baseUrl: '/api' });

  await expect(api.bindToken('token').deleteAccount()).rejects.toMatchObject({
    kind: 'server',
  });
});

test('rejects with kind timeout for the network error of an Android timeout', async () => {
  const request = { responseText: 'timeout' };
  const adapter = config =>
    Promise.reject(
      new AxiosError('Network Error', AxiosError.ERR_NETWORK, config, request),
    );
  const api = createApi({ axios: axios.create({ adapter }), baseUrl: '/api' });

  await expect(api.bindToken('token').deleteAccount()).rejects.toMatchObject({
    kind: 'timeout',
  });
});
