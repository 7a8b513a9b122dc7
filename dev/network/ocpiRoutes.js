import { randomUUID } from 'node:crypto';
import { LOCATIONS, OUTLETS } from './locations';
import networkData from './networkData.json';

// Smaller than the number of Locations, so that every synchronization pages.
const PAGE_SIZE = 2;

const DRIVER_TOKEN = {
  country_code: 'DE',
  party_id: 'ABC',
  uid: 'test-driver',
  type: 'APP_USER',
  contract_id: 'DE-ABC-C00000001',
  issuer: networkData.name,
  valid: true,
  whitelist: 'NEVER',
  last_updated: '2027-01-01T00:00:00Z',
};

function buildEnvelope(statusCode, data) {
  return { data, status_code: statusCode, timestamp: new Date().toISOString() };
}

function requireServerToken(handleRequest) {
  return request =>
    request.headers.authorization === `Token ${btoa(networkData.serverToken)}`
      ? handleRequest(request)
      : { status: 401, body: buildEnvelope(2000) };
}

function listLocations({ url }) {
  const offset = Number(url.searchParams.get('offset'));
  const nextOffset = offset + PAGE_SIZE;
  const headers = { 'X-Total-Count': LOCATIONS.length, 'X-Limit': PAGE_SIZE };
  if (nextOffset < LOCATIONS.length) {
    const nextUrl = new URL(`?offset=${nextOffset}&limit=${PAGE_SIZE}`, url);
    headers.Link = `<${nextUrl}>; rel="next"`;
  }
  const body = buildEnvelope(1000, LOCATIONS.slice(offset, nextOffset));
  return { headers, body };
}

export function createOcpiRoutes({ accessTokenIssueTimes, sentResults }) {
  function getDriverToken({ headers, behavior }) {
    const accessToken = headers.authorization?.replace('Bearer ', '');
    const ageMs = Date.now() - accessTokenIssueTimes.get(accessToken);
    return ageMs < behavior.accessTokenLifetimeMs
      ? { body: buildEnvelope(1000, DRIVER_TOKEN) }
      : { status: 401, body: buildEnvelope(2000) };
  }

  async function sendResult(command, result) {
    const body = { result };
    const responseBody = await fetch(command.response_url, {
      method: 'POST',
      headers: {
        Authorization: `Token ${btoa(networkData.networkToken)}`,
        'Content-Type': 'application/json',
        'X-Request-ID': randomUUID(),
        'X-Correlation-ID': randomUUID(),
      },
      body: JSON.stringify(body),
    })
      .then(response => response.json())
      .catch(error => console.error(`test network: ${error.message}`));
    sentResults.push({ evseUid: command.evse_uid, body, responseBody });
  }

  async function startSession({ bodyText, behavior }) {
    const command = JSON.parse(bodyText);
    const outlet = OUTLETS.find(({ uid }) => uid === command.evse_uid);
    if (outlet?.site.id !== command.location_id) {
      return { body: buildEnvelope(2003) };
    }
    if (command.token.uid !== DRIVER_TOKEN.uid) {
      return { body: buildEnvelope(2004) };
    }
    const { result, resultDelayMs, response, timeoutSeconds } = behavior;
    if (behavior.isResultFirst) {
      await sendResult(command, result);
    } else if (result) {
      setTimeout(sendResult, resultDelayMs, command, result).unref();
    }
    if (behavior.isHanging) {
      return new Promise(() => {});
    }
    const data = { result: response, timeout: timeoutSeconds };
    return { body: behavior.rawBody ?? buildEnvelope(1000, data) };
  }

  return {
    'GET /driver-token': getDriverToken,
    'GET /ocpi/2.2.1/locations': requireServerToken(listLocations),
    'POST /ocpi/2.2.1/commands/START_SESSION': requireServerToken(startSession),
  };
}
