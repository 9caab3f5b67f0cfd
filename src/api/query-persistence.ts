import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { DehydratedState, InfiniteData } from "@tanstack/react-query";
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from "@tanstack/react-query-persist-client";
import Constants from "expo-constants";

import { onSessionEnd, session$ } from "@/state/session";
import { storage } from "@/state/storage";

type PersistedQuery = DehydratedState["queries"][number];
type OwnedCache = PersistedClient & { userId: string | null };

const STORAGE_KEY = "query-cache";
const MAX_QUERY_COUNT = 150;
const MAX_PAGE_COUNT = 2;

/** Query `meta` that exempts a query from the size limits of the offline cache. */
export const ALWAYS_PERSISTED = { isAlwaysPersisted: true };

/** Query `meta` that keeps a query out of the offline cache. */
export const NEVER_PERSISTED = { isNeverPersisted: true };

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === "object" && data !== null && "pageParams" in data;
}

function truncatePages(query: PersistedQuery): PersistedQuery {
  const { data } = query.state;
  if (!isInfiniteData(data)) {
    return query;
  }
  const pages = data.pages.slice(0, MAX_PAGE_COUNT);
  const pageParams = data.pageParams.slice(0, MAX_PAGE_COUNT);
  return { ...query, state: { ...query.state, data: { pages, pageParams } } };
}

function selectPersistedQueries(queries: PersistedQuery[]): PersistedQuery[] {
  const recentQueries = queries
    .filter((query) => !query.meta?.isAlwaysPersisted)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(0, MAX_QUERY_COUNT)
    .map(truncatePages);
  return [...queries.filter((query) => query.meta?.isAlwaysPersisted), ...recentQueries];
}

/** Drops errors, whose request config holds the access token, and forces a refetch on restore. */
function resetFetchState(query: PersistedQuery): PersistedQuery {
  return {
    ...query,
    state: {
      ...query.state,
      status: "success",
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

function serializeCache(cache: PersistedClient): string {
  const queries = selectPersistedQueries(cache.clientState.queries).map(resetFetchState);
  const userId = session$.userId.peek();
  return JSON.stringify({ ...cache, userId, clientState: { queries, mutations: [] } });
}

function deserializeCache(json: string): PersistedClient {
  const { userId, ...cache } = JSON.parse(json) as OwnedCache;
  const isOwnCache = userId !== null && userId === session$.userId.peek();
  return isOwnCache ? cache : { ...cache, clientState: { queries: [], mutations: [] } };
}

export const persistOptions: PersistQueryClientProviderProps["persistOptions"] = {
  persister: createAsyncStoragePersister({
    key: STORAGE_KEY,
    serialize: serializeCache,
    deserialize: deserializeCache,
    storage: {
      getItem: (key) => storage.getString(key),
      setItem: (key, value) => storage.set(key, value),
      removeItem: (key) => void storage.remove(key),
    },
  }),
  maxAge: Infinity,
  // Response shapes can differ between app versions.
  buster: Constants.expoConfig?.version,
  dehydrateOptions: {
    shouldDehydrateQuery: (query) =>
      query.state.data !== undefined && !query.meta?.isNeverPersisted,
  },
};

onSessionEnd(() => storage.remove(STORAGE_KEY));
