import { useSyncExternalStore } from "react";

import type { ReadableStore } from "./store";

const skipSubscription = () => () => {};

/** Without `isSubscribed`, a change is read at the next render and does not cause one. */
export const useStore = <State>(store: ReadableStore<State>, { isSubscribed = true } = {}) =>
  useSyncExternalStore(isSubscribed ? store.subscribe : skipSubscription, store.getState);
