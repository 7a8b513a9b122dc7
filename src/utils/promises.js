/** A rejection handler for an operation whose failure needs no reaction. */
export function ignoreError() {}

/**
 * Returns `enqueue(task)`, which calls `task` after every earlier one has
 * settled, and settles like it.
 */
export function createSerialQueue() {
  let lastTask = Promise.resolve();

  return task => {
    const result = lastTask.then(task);
    lastTask = result.catch(ignoreError);
    return result;
  };
}
