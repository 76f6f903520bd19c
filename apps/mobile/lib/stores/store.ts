export type ReadableStore<State> = {
  getState: () => State;
  subscribe: (listener: () => void) => () => void;
};

/** A React-free observable value. Components read it with `useStore`. */
export const createStore = <State>(initialState: State) => {
  let state = initialState;
  const listeners = new Set<() => void>();
  return {
    getState: () => state,
    setState: (nextState: State) => {
      if (nextState === state) return;
      state = nextState;
      for (const listener of listeners) listener();
    },
    subscribe: (listener: () => void) => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
};
