import { fromByteArray } from 'base64-js';
import { createApiContract } from '../../../dev/backend/apiContract';
import { readOpenApiText } from '../../../dev/backend/readOpenApiText';
import { createDevEnvironment } from '../../../dev/createDevEnvironment';
import { signedIn } from '../../../dev/scenarios/accountScenarios';
import { settleRequest } from '../../support/accountSupport';
import { prepareEnvironment } from '../../support/launchStore';

const openApiText = readOpenApiText();
const contract = createApiContract(openApiText);

function listRequestViolations(method, path, { params = {}, body }) {
  const { operation } = contract.findOperation(method, path);
  return contract.listRequestViolations(operation, { params, body });
}

function listCodeResponseViolations(response) {
  const { operation } = contract.findOperation('post', '/auth/code');
  return contract.listResponseViolations(operation, response);
}

function reloadEnvironment(environment, options) {
  const savedState = JSON.parse(JSON.stringify(environment.getSavedState()));
  return createDevEnvironment({ ...options, openApiText, savedState });
}

test('finds no operation for an undocumented method', () => {
  expect(contract.findOperation('get', '/auth/code')).toBeNull();
});

test('reports a missing body property', () => {
  const body = { email: 'driver@example.com' };

  expect(listRequestViolations('post', '/auth/verify', { body })).toEqual([
    "body must have required property 'code'",
  ]);
});

test('reports an invalid query parameter', () => {
  const params = { serial: 'short' };

  expect(listRequestViolations('get', '/firmware/latest', { params })).toEqual([
    expect.stringContaining('serial must match pattern'),
  ]);
});

test('accepts a log of 4 MiB', () => {
  const body = {
    id: '0b8f6f0e-6a54-4d0c-9d53-3f1a5c7e2b11',
    session: { serial: 'VS26-004F2A', sessionNumber: 1, carVin: null },
    log: fromByteArray(new Uint8Array(4 * 1024 * 1024)),
  };

  expect(listRequestViolations('post', '/diagnostics', { body })).toEqual([]);
});

test('reports an invalid response body', () => {
  const response = { status: 202, body: { expiresInSeconds: '600' } };

  expect(listCodeResponseViolations(response)).toEqual([
    'body/expiresInSeconds must be integer',
  ]);
});

test('reports an undocumented success status', () => {
  expect(listCodeResponseViolations({ status: 200 })).toEqual([
    'status 200 is not documented',
  ]);
});

test('logs and rejects a request that violates the contract', async () => {
  const { launchServices } = await prepareEnvironment();
  console.error.mockImplementationOnce(() => {});

  const error = await settleRequest(launchServices().api.requestSignInCode({}));

  expect(error.code).toBe('validationFailed');
  expect(console.error).toHaveBeenCalledWith(expect.stringContaining('email'));
});

test('keeps tokens and links over a reload', async () => {
  const environment = await prepareEnvironment({ scenario: signedIn });
  const [token] = Object.keys(environment.controls.getBackendState().tokens);

  const { api } = reloadEnvironment(environment).launchServices();

  const links = await settleRequest(api.bindToken(token).listLinkedAdapters());
  expect(links).toMatchObject([{ serial: 'VS26-004F2A' }]);
});

test('a signed-in scenario stays on the in-memory backend beside a real server', async () => {
  const environment = await prepareEnvironment({ scenario: signedIn });

  const reloaded = reloadEnvironment(environment, { hasRealServer: true });

  expect(reloaded.usesRealServer()).toBe(false);
});
