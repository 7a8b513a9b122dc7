import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import addFormats from 'ajv-formats';
import Ajv from 'ajv/dist/2020';
import { parse as parseYaml } from 'yaml';
import { runInDjangoShell } from '../../dev/server/processes';
import { runWithTemporaryStack } from '../../dev/server/temporaryStack';
import { recordOcpiTraffic } from './recordOcpiTraffic';

// Schemas and examples of OCPI 2.2.1, by the EVRoaming Foundation.
const OCPI_DIRECTORY = path.join(process.env.REFERENCE_DATA_DIRECTORY, 'ocpi');
const SCHEMA_DIRECTORY = path.join(OCPI_DIRECTORY, 'schemas');
const STACK_TIMEOUT_MS = 180_000;

function getSchemaUrl(fileName) {
  return pathToFileURL(path.join(SCHEMA_DIRECTORY, fileName)).href;
}

const ajv = addFormats(new Ajv({ strict: false, formats: { enum: true } }));
for (const fileName of readdirSync(SCHEMA_DIRECTORY, { recursive: true })) {
  if (fileName.endsWith('.yaml')) {
    const text = readFileSync(path.join(SCHEMA_DIRECTORY, fileName), 'utf8');
    ajv.addSchema(parseYaml(text), getSchemaUrl(fileName));
  }
}

/** @param reference A directory and a pointer below its `components`. */
function expectValid(reference, values) {
  const [directory, pointer] = reference.split('#');
  const validate = ajv.getSchema(
    `${getSchemaUrl(`${directory}/schema.yaml`)}#/components/${pointer}`,
  );
  expect(values.length).toBeGreaterThan(0);
  expect(
    values.flatMap(value => (validate(value) ? [] : validate.errors)),
  ).toEqual([]);
}

/** Resolves to what the server's `serializerName` reads from an example. */
async function parseExample(serializerName, fileName) {
  const source = `
import json, os
from autocharge.ocpi.serializers import ${serializerName}
example = json.load(open(os.environ["EXAMPLE_PATH"]))
print(json.dumps(${serializerName}().run_validation(example)))`;
  const output = await runInDjangoShell(source, {
    DJANGO_SETTINGS_MODULE: 'tests.settings',
    EXAMPLE_PATH: path.join(OCPI_DIRECTORY, fileName),
  });
  return JSON.parse(output);
}

describe('traffic between the server and the test network', () => {
  let network;

  beforeAll(async () => {
    network = await runWithTemporaryStack({}, recordOcpiTraffic);
  }, STACK_TIMEOUT_MS);

  function listExchanges(routePattern) {
    return network.exchanges.filter(({ route }) => routePattern.test(route));
  }

  function listResponseData(routePattern) {
    return listExchanges(routePattern).flatMap(
      ({ response }) => response.body.data ?? [],
    );
  }

  test('has valid StartSession commands', () => {
    expectValid(
      'modules/commands#schemas/StartSession',
      listExchanges(/START_SESSION/).map(({ request }) =>
        JSON.parse(request.bodyText),
      ),
    );
  });

  test.each(['X-Request-ID', 'X-Correlation-ID'])('has a valid %s', name => {
    expectValid(
      `components#headers/${name}/schema`,
      listExchanges(/ocpi/).map(
        ({ request }) => request.headers[name.toLowerCase()],
      ),
    );
  });

  test('has valid response envelopes from both sides', () => {
    expectValid('components#schemas/OCPIResponse', [
      ...listExchanges(/ocpi|driver-token/).map(
        ({ response }) => response.body,
      ),
      ...network.sentResults.map(({ responseBody }) => responseBody),
    ]);
  });

  test.each([
    ['modules/locations#schemas/Location', /locations/],
    ['modules/tokens#schemas/Token', /driver-token/],
    ['modules/commands#schemas/CommandResponse', /START_SESSION/],
  ])('has valid data for %s', (reference, routePattern) => {
    expectValid(reference, listResponseData(routePattern));
  });

  test('has valid CommandResults', () => {
    expectValid(
      'modules/commands#schemas/CommandResult',
      network.sentResults.map(({ body }) => body),
    );
  });
});

test('parses the official Location example', async () => {
  const location = await parseExample(
    'LocationSerializer',
    'location_example.json',
  );

  expect(location).toMatchObject({
    id: 'LOC1',
    coordinates: { latitude: 51.047599, longitude: 3.729944 },
    evses: [
      { uid: '3256', evse_id: 'BE*BEC*E041503001', physical_reference: '1' },
      { uid: '3257', evse_id: 'BE*BEC*E041503002', physical_reference: '2' },
    ],
  });
});

test('passes the official Token example on unchanged', async () => {
  const fileName = 'token_example_1_app_user.json';

  expect(await parseExample('TokenSerializer', fileName)).toEqual(
    JSON.parse(readFileSync(path.join(OCPI_DIRECTORY, fileName), 'utf8')),
  );
});
