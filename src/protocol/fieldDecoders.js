// A field decoder is `(value, fieldName) => decodedValue`. It throws a
// TypeError for an invalid value. Errors omit text and byte values, which may
// be secret.

function createDecoder(description, isValid) {
  return (value, fieldName) => {
    if (!isValid(value)) {
      const actual = typeof value === 'number' ? value : typeof value;
      throw new TypeError(`${fieldName} must be ${description}, got ${actual}`);
    }
    return value;
  };
}

export const decodeBoolean = createDecoder(
  'a boolean',
  value => typeof value === 'boolean',
);

export const decodeMap = createDecoder(
  'a map',
  value =>
    typeof value === 'object' &&
    value !== null &&
    Object.getPrototypeOf(value) === Object.prototype,
);

export const decodeArray = createDecoder('an array', Array.isArray);

export const decodeUint32 = expectInteger(0, 2 ** 32 - 1);

export function expectInteger(min, max) {
  return createDecoder(
    `an integer from ${min} to ${max}`,
    value => Number.isInteger(value) && value >= min && value <= max,
  );
}

export function expectNumber(min, max) {
  return createDecoder(
    `a number from ${min} to ${max}`,
    value => typeof value === 'number' && value >= min && value <= max,
  );
}

export function expectText(pattern) {
  return createDecoder(
    `text that matches ${pattern}`,
    value => typeof value === 'string' && pattern.test(value),
  );
}

export function expectBytes(minLength, maxLength = minLength) {
  return createDecoder(
    `${minLength} to ${maxLength} bytes`,
    value =>
      value instanceof Uint8Array &&
      value.length >= minLength &&
      value.length <= maxLength,
  );
}

export function expectOneOf(values) {
  return createDecoder(`one of ${values.join(', ')}`, value =>
    values.includes(value),
  );
}

export function expectArrayOf(decodeItem) {
  return (value, fieldName) =>
    decodeArray(value, fieldName).map(item => decodeItem(item, fieldName));
}

/** Decodes the keys of `fieldDecoders` from a map and drops all other keys. */
export function expectFields(fieldDecoders) {
  const keys = Object.keys(fieldDecoders);
  return (value, fieldName) => {
    const map = decodeMap(value, fieldName);
    const fields = {};
    for (const key of keys) {
      fields[key] = fieldDecoders[key](map[key], key);
    }
    return fields;
  };
}

/** Decodes a null or missing value to null. */
export function allowNull(decodeField) {
  return (value, fieldName) =>
    value === null || value === undefined
      ? null
      : decodeField(value, fieldName);
}

/** Decodes an invalid value to null instead of throwing. */
export function discardInvalid(decodeField) {
  return (value, fieldName) => {
    try {
      return decodeField(value, fieldName);
    } catch {
      return null;
    }
  };
}
