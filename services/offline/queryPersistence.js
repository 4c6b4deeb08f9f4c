import { experimental_createQueryPersister as createQueryPersister } from '@tanstack/query-persist-client-core';
import { createSerialRunner } from '../../utils/serialRunner';
import { getFloorPlanUrls, getRetainedQueries } from './queryRetention';

// A new version discards the stored queries. Change it when the shape of a stored response changes.
const QUERY_CACHE_VERSION = '1';
const KEY_PREFIX = 'query';

/** A storage failure costs only the offline copy, so it is a result and not an error. */
function attemptOperation(operation) {
  return operation.then(
    () => true,
    () => false,
  );
}

function createPersister(storage) {
  async function readEntries() {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
    // The persister deletes an entry whose value is null and continues with the others.
    const readEntry = async (key) => [key, await storage.getItem(key).catch(() => null)];
    return Promise.all(keys.map(readEntry));
  }

  return createQueryPersister({
    storage: { ...storage, entries: readEntries },
    prefix: KEY_PREFIX,
    buster: QUERY_CACHE_VERSION,
    // Expiry follows the end of the fair instead; see queryRetention.js.
    maxAge: Infinity,
  });
}

/** Mirrors the retained part of the query cache in `storage`, with one key per query. */
export function createQueryPersistence(services) {
  const { storage, planImages, queryClient, httpClient } = services;
  const queryCache = queryClient.getQueryCache();
  const persister = createPersister(storage);
  const storedStatesByHash = new Map();

  async function writeQuery(query) {
    const { queryHash, state } = query;
    const { data, dataUpdatedAt } = storedStatesByHash.get(queryHash) ?? {};
    if (data === state.data && dataUpdatedAt === state.dataUpdatedAt) return;
    await persister.persistQuery(query);
    storedStatesByHash.set(queryHash, state);
  }

  // The persister's own `removeQueries` would read and parse every stored directory.
  async function deleteQuery(queryHash) {
    await storage.removeItem(`${KEY_PREFIX}-${queryHash}`);
    storedStatesByHash.delete(queryHash);
  }

  const updateStorage = createSerialRunner(async () => {
    const queries = getRetainedQueries(services);
    const retainedHashes = new Set(queries.map((query) => query.queryHash));
    for (const queryHash of [...storedStatesByHash.keys()]) {
      if (!retainedHashes.has(queryHash)) await attemptOperation(deleteQuery(queryHash));
    }
    for (const query of queries) await attemptOperation(writeQuery(query));
  });

  async function restoreQueries() {
    await persister.restoreQueries(queryClient);
    for (const query of queryCache.getAll()) {
      storedStatesByHash.set(query.queryHash, query.state);
      // The live updates that were sent while the app was closed are lost.
      query.invalidate();
    }
    // Images are deleted only at launch, when no screen holds the URI of one.
    const floorPlanUrls = getFloorPlanUrls(getRetainedQueries(services), queryClient);
    planImages.deleteImagesExcept(floorPlanUrls.map((url) => httpClient.getUri({ url })));
  }

  return {
    /** Fills the cache from storage. From then on, storage follows the cache. */
    async startPersisting() {
      await attemptOperation(restoreQueries());
      queryCache.subscribe(({ type }) => {
        if (['added', 'updated', 'removed'].includes(type)) updateStorage();
      });
    },

    /** Deletes the least important stored query. Resolves to whether one was deleted. */
    async evictQuery() {
      const query = getRetainedQueries(services)
        .filter(({ queryHash }) => storedStatesByHash.has(queryHash))
        .pop();
      return query !== undefined && attemptOperation(deleteQuery(query.queryHash));
    },
  };
}
