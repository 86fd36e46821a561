/**
 * Returns enqueueOperation(operation), which starts operation once every earlier one has settled,
 * and returns a promise of its result. A failure reaches only the caller of that operation.
 */
export const createSerialQueue = () => {
  let lastResult = Promise.resolve();

  return operation => {
    lastResult = lastResult.then(operation, operation);
    return lastResult;
  };
};
