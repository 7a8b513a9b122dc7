/**
 * Holds the injected faults among `faultNames`. The value of a fault is `true`
 * (until cleared), a count, a method name (once, for that method),
 * `{method, count}` (either may be omitted), or `false` to clear it.
 */
export function createFaultRegistry(faultNames) {
  const faults = new Map();

  return {
    hasFaultName: name => faultNames.includes(name),

    setFault(name, value) {
      if (!faultNames.includes(name)) {
        throw new RangeError(
          `fault name ${name} is not one of ${faultNames.join(', ')}`,
        );
      }
      if (value) {
        faults.set(name, { count: Infinity, ...parseFaultValue(value) });
      } else {
        faults.delete(name);
      }
    },

    listActiveFaults: () => [...faults.keys()],

    /** Returns whether the fault applies now, and counts that occurrence. */
    consumeFault(name, method) {
      const fault = faults.get(name);
      if (!fault || (fault.method && fault.method !== method)) {
        return false;
      }
      fault.count -= 1;
      if (fault.count <= 0) {
        faults.delete(name);
      }
      return true;
    },
  };
}

function parseFaultValue(value) {
  switch (typeof value) {
    case 'boolean':
      return {};
    case 'number':
      return { count: value };
    case 'string':
      return { method: value, count: 1 };
    default:
      return value;
  }
}
