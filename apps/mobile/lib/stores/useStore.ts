import { useSyncExternalStore } from "react";

import type { ReadableStore } from "./store";

export const useStore = <State>(store: ReadableStore<State>) =>
  useSyncExternalStore(store.subscribe, store.getState);
