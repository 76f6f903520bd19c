import { routes } from "@bothways/core/contract/routes";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { dehydrate, type DehydrateOptions, type QueryClient } from "@tanstack/react-query";
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from "@tanstack/react-query-persist-client";

import { ignoreError } from "@/lib/errors";
import type { KeyValueStorage } from "@/lib/stores/keyValueStorage";

import { trimPages } from "./pages";
import { HOME_QUERY_KEY } from "./queryKeys";

export const CACHE_STORAGE_KEY = "queryCache";
const CACHE_FORMAT_VERSION = 1;
const WRITE_INTERVAL_MS = 250;

// At three UTF-8 bytes a code unit, this stays under the 2 MB that Android can read back from one entry.
const MAX_CACHE_CODE_UNITS = 600_000;

const dehydrateOptions: DehydrateOptions = {
  shouldDehydrateQuery: ({ queryKey, state }) =>
    state.data !== undefined && String(queryKey[0]) in routes,
};

type PersistedQuery = PersistedClient["clientState"]["queries"][number];

const getRetentionRank = ({ queryKey: [name] }: PersistedQuery) => {
  if (name === HOME_QUERY_KEY[0]) return 0;
  return String(name).startsWith("list") ? 1 : 2;
};

/** Keeps Us, then the newest pages of each list, then the most recently fetched records, while they fit. */
const serializeWithinLimit = (client: PersistedClient) => {
  const candidates = client.clientState.queries
    .map((query) => ({
      ...query,
      // A failed refetch leaves data and an error. Only the data is worth restoring.
      state: {
        ...query.state,
        data: trimPages(query.state.data),
        status: "success" as const,
        error: null,
        fetchFailureReason: null,
      },
    }))
    .sort(
      (left, right) =>
        getRetentionRank(left) - getRetentionRank(right) ||
        right.state.dataUpdatedAt - left.state.dataUpdatedAt,
    );

  const queries = [];
  let remainingCodeUnits = MAX_CACHE_CODE_UNITS;
  for (const query of candidates) {
    const codeUnits = JSON.stringify(query).length;
    if (codeUnits > remainingCodeUnits) continue;
    remainingCodeUnits -= codeUnits;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
};

/** Restores `userId`'s cache into `queryClient`, discarding anyone else's, and saves it as it changes. */
export const persistCache = async (
  queryClient: QueryClient,
  { storage, userId }: { storage: KeyValueStorage; userId: string },
) => {
  const buster = `${CACHE_FORMAT_VERSION}:${userId}`;
  const persister = createAsyncStoragePersister({
    storage,
    key: CACHE_STORAGE_KEY,
    throttleTime: WRITE_INTERVAL_MS,
    serialize: serializeWithinLimit,
  });
  const options = { queryClient, persister, buster, dehydrateOptions, maxAge: Infinity };

  // An unreadable cache is deleted by the library, and refetched like a missing one.
  await persistQueryClientRestore(options).catch(ignoreError);

  return {
    stop: persistQueryClientSubscribe(options),
    /** Saves the cache now, which the throttled persister cannot. Like it, this ignores a failed write. */
    flush: () => {
      const clientState = dehydrate(queryClient, dehydrateOptions);
      const json = serializeWithinLimit({ buster, timestamp: Date.now(), clientState });
      return storage.setItem(CACHE_STORAGE_KEY, json).catch(ignoreError);
    },
  };
};
