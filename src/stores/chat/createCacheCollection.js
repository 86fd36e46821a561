import pickBy from 'lodash/pickBy';

/**
 * Caches each item under `<keyPrefix><id>`, so that no value grows with the
 * number of items. A storage failure is reported and never rejects.
 *
 * Release 0.1.0 kept all items in the one value `legacyKey`, which `readItems`
 * migrates. `convertLegacyValue` returns the items of that value by id.
 */
export const createCacheCollection = (
  {cache, services},
  {keyPrefix, legacyKey, convertLegacyValue = value => value},
) => {
  const {reportError} = services.errorReporter;

  const readValue = key =>
    cache.readItem(key).catch(error => {
      reportError(error);
      return null;
    });

  const readKeyedItems = async () => {
    const keys = (await cache.listKeys()).filter(key =>
      key.startsWith(keyPrefix),
    );
    const pairs = await Promise.all(
      keys.map(async key => [
        key.slice(keyPrefix.length),
        await readValue(key),
      ]),
    );
    return pickBy(Object.fromEntries(pairs));
  };

  /** `legacyKey` is removed last, so an interrupted migration is repeated. */
  const replaceLegacyValue = async itemsById => {
    await Promise.all(
      Object.entries(itemsById).map(([id, item]) =>
        cache.writeItem(keyPrefix + id, item),
      ),
    );
    await cache.removeItem(legacyKey);
  };

  return {
    /** Resolves to the items by id. */
    readItems: async () => {
      const keyedItems = await readKeyedItems();
      const legacyValue = await readValue(legacyKey);
      if (!legacyValue) {
        return keyedItems;
      }
      const itemsById = {...convertLegacyValue(legacyValue), ...keyedItems};
      await replaceLegacyValue(itemsById).catch(reportError);
      return itemsById;
    },

    writeItem: (id, item) =>
      cache.writeItem(keyPrefix + id, item).catch(reportError),

    removeItem: id => cache.removeItem(keyPrefix + id).catch(reportError),
  };
};
