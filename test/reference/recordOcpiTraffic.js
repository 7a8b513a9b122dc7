import networkData from '../../dev/network/networkData.json';
import { runInDjangoShell, waitUntil } from '../../dev/server/processes';

const SERIAL = 'VS26-004F2A';
const CREATE_DRIVER_SOURCE = `
from accounts.services import issue_device_token
account = Account.objects.create_user("driver@example.com")
account.adapter_links.create(serial="${SERIAL}")
print(issue_device_token(account=account))`;

// Each but the first makes the network send a result.
const BEHAVIOR_NAMES = [
  'reject',
  'accept',
  'occupied',
  'resultBeforeResponse',
  'expiredAccessToken',
];

async function linkNetwork(postJson) {
  const networkId = networkData.id;
  const { authorizationUrl } = await postJson('authorizations', { networkId });
  const returnPage = await fetch(authorizationUrl, {
    method: 'POST',
    body: new URLSearchParams(networkData.login),
  });
  const [, code, state] = /code=(.+)&state=(.+)"/.exec(await returnPage.text());
  await postJson('links', { networkId, code, state });
}

/** Links and starts through the server of `stack`; resolves to its network. */
export async function recordOcpiTraffic({ environment, network, serverUrl }) {
  const token = await runInDjangoShell(CREATE_DRIVER_SOURCE, environment);

  async function postJson(route, body) {
    const response = await fetch(`${serverUrl}/autocharge/${route}`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${token.trim()}`,
        'Content-Type': 'application/json',
      },
      body: JSON.stringify(body),
    });
    if (!response.ok) {
      throw new Error(`${route} returned ${await response.text()}`);
    }
    return response.json();
  }

  await linkNetwork(postJson);
  for (const [index, behaviorName] of BEHAVIOR_NAMES.entries()) {
    const plugIn = { serial: SERIAL, sessionNumber: index };
    const { match } = await postJson('evse-search', {
      ...plugIn,
      chargerId: 'DE*ABC*E1042*1',
      location: null,
    });
    network.setBehavior(behaviorName);
    await postJson('starts', { ...plugIn, evseId: match.id });
    await waitUntil(
      () => network.sentResults.length === index,
      `result of ${behaviorName}`,
    );
  }
  return network;
}
