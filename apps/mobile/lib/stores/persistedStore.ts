import type { z } from "zod";

import { ignoreError } from "../errors";
import { type KeyValueStorage, parseJson } from "./keyValueStorage";
import { createStore } from "./store";

type PersistedStoreOptions<State> = {
  storage: KeyValueStorage;
  key: string;
  schema: z.ZodType<State>;
};

/**
 * Loads a store that survives a restart. Every field of `schema` needs a default. A failed write leaves
 * the state in memory, so this suits drafts and flags; what must not be lost belongs in the queue.
 */
export const loadPersistedStore = async <State extends object>({
  storage,
  key,
  schema,
}: PersistedStoreOptions<State>) => {
  const { getState, setState, subscribe } = createStore(
    parseJson(schema, await storage.getItem(key)) ?? schema.parse({}),
  );
  return {
    getState,
    subscribe,
    /** Applies `changes` at once. The promise resolves when the write has finished. */
    update: (changes: Partial<State>) => {
      setState({ ...getState(), ...changes });
      return storage.setItem(key, JSON.stringify(getState())).catch(ignoreError);
    },
  };
};
