import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import { parse } from 'yaml';

const JSON_TYPE = 'application/json';

// The pattern of ajv-formats overflows the stack on a log of several MiB.
function isBase64(text) {
  return text.length % 4 === 0 && /^[A-Za-z0-9+/]*={0,2}$/.test(text);
}

/** Ajv does not support `nullable` on a reference, as OpenAPI 3.0 writes it. */
function convertNullableReference(key, value) {
  return value?.nullable && value.allOf
    ? { anyOf: [{ allOf: value.allOf }, { type: 'null' }] }
    : value;
}

function listOperations(paths) {
  return Object.entries(paths).flatMap(([template, operationsByMethod]) =>
    Object.entries(operationsByMethod).map(([method, operation]) => ({
      ...operation,
      method,
      pathPattern: new RegExp(
        `^${template.replace(/{(\w+)}/g, '(?<$1>[^/]+)')}$`,
      ),
    })),
  );
}

/** Matches requests to the operations of an OpenAPI file and validates both directions. */
export function createApiContract(openApiText) {
  const { paths, components } = parse(openApiText, convertNullableReference);
  const operations = listOperations(paths);
  const ajv = addFormats(new Ajv({ strict: false })).addFormat(
    'byte',
    isBase64,
  );
  const validators = new Map();

  function listViolations(name, schema, value) {
    if (!validators.has(schema)) {
      validators.set(schema, ajv.compile({ ...schema, components }));
    }
    const validate = validators.get(schema);
    return validate(value)
      ? []
      : [ajv.errorsText(validate.errors, { dataVar: name })];
  }

  function listBodyViolations(content, body) {
    if (!content) {
      return body === undefined ? [] : ['body must be absent'];
    }
    return content[JSON_TYPE]
      ? listViolations('body', content[JSON_TYPE].schema, body)
      : [];
  }

  return {
    /** Returns `{operation, pathParams}`, or null for an undocumented route. */
    findOperation(method, path) {
      const operation = operations.find(
        candidate =>
          candidate.method === method && candidate.pathPattern.test(path),
      );
      return operation
        ? { operation, pathParams: operation.pathPattern.exec(path).groups }
        : null;
    },

    listRequestViolations({ parameters = [], requestBody }, { params, body }) {
      return [
        ...parameters
          .filter(({ name, required }) => required || name in params)
          .flatMap(({ name, schema }) =>
            listViolations(name, schema, params[name]),
          ),
        ...listBodyViolations(requestBody?.content, body),
      ];
    },

    listResponseViolations({ responses }, { status, body }) {
      const response =
        responses[status] ?? (status >= 400 && responses.default);
      return response
        ? listBodyViolations(response.content, body)
        : [`status ${status} is not documented`];
    },
  };
}
