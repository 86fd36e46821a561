/** Caches compute(record) for as long as that immutable record is referenced. */
export const memoizeByRecord = compute => {
  const results = new WeakMap();
  return record => {
    let result = results.get(record);
    if (result === undefined) {
      result = compute(record);
      results.set(record, result);
    }
    return result;
  };
};
