import mitt from 'mitt';
import { createApiContract } from './apiContract';
import { AREA_FACTORIES } from './areas';
import { createAxiosAdapter } from './axiosAdapter';
import { createBackendFaults } from './backendFaults';
import { buildErrorResponse } from './responses';

const LATENCY_MS = 80;

/** Console errors fail both the Jest and the browser tests. */
function reportViolations(subject, violations) {
  for (const violation of violations) {
    console.error(`${subject} violates server/openapi.yaml: ${violation}`);
  }
}

function serializeResponse(response) {
  const { body } = response;
  const isBinary = body instanceof Uint8Array;
  return { ...response, body: isBinary ? body : (JSON.stringify(body) ?? '') };
}

/**
 * The server's routes in memory. `openApiText` supplies each route's method,
 * path, authentication and schemas; it is parsed on the first request.
 */
export function createBackend({ config, openApiText, savedState }) {
  const state = { ...savedState };
  const events = mitt();
  const faults = createBackendFaults();
  const requests = [];
  const saveState = () => events.emit('change');
  const areas = AREA_FACTORIES.map(createArea =>
    createArea({ state, saveState, config }),
  );
  const handlers = Object.assign({}, ...areas.map(area => area.handlers));
  let contract = null;

  function executeOperation(operation, request) {
    const { operationId, security } = operation;
    if (security && !request.account) {
      return buildErrorResponse(401, 'authenticationFailed');
    }
    const violations = contract.listRequestViolations(operation, request);
    reportViolations(`The ${operationId} request`, violations);
    if (violations.length > 0) {
      return buildErrorResponse(400, 'validationFailed');
    }
    const response = handlers[operationId](request);
    saveState();
    reportViolations(
      `The ${operationId} response`,
      contract.listResponseViolations(operation, response),
    );
    return response;
  }

  function matchRoute(method, path) {
    contract ??= createApiContract(openApiText);
    const route = contract.findOperation(method, path);
    if (!handlers[route?.operation.operationId]) {
      const error = new Error(`The backend has no route for ${method} ${path}`);
      console.error(error.message);
      throw error;
    }
    return route;
  }

  function handleRequest({ method, path, query, body, token }) {
    const { operation, pathParams } = matchRoute(method, path);
    const { operationId } = operation;
    const account =
      state.accounts.find(({ id }) => id === state.tokens[token]) ?? null;
    const request = {
      params: { ...pathParams, ...query },
      body,
      token,
      account,
    };
    requests.push({ ...request, operationId, receivedAt: Date.now() });

    const fault = faults.consumeFault(operationId);
    if (fault.isHanging) {
      return { delayMs: Infinity };
    }
    const { status, code = 'injectedFault', retryAfterSeconds } = fault;
    const response = status
      ? buildErrorResponse(status, code, retryAfterSeconds)
      : executeOperation(operation, request);
    return {
      response: serializeResponse(response),
      delayMs: fault.isResponseLost ? Infinity : (fault.delayMs ?? LATENCY_MS),
    };
  }

  return {
    state,
    onStateChange: listener => events.on('change', listener),
    axiosAdapter: createAxiosAdapter({ apiUrl: config.apiUrl, handleRequest }),

    controls: {
      ...Object.assign({}, ...areas.map(area => area.controls)),
      setBackendFault: faults.setFault,
      getBackendState: () => state,

      /**
       * The `{operationId, params, body, token, account, receivedAt}` of every
       * request, or of those for `operationId`.
       */
      getBackendRequests: operationId =>
        requests.filter(
          request => !operationId || request.operationId === operationId,
        ),
    },
  };
}
