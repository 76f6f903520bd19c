import { createContext, useContext } from "react";

/** Creates a context and a hook that throws when it is used outside the provider. */
export const createRequiredContext = <Value>(name: string) => {
  const Context = createContext<Value | null>(null);
  const useValue = () => {
    const value = useContext(Context);
    if (value === null) throw new Error(`${name} is missing from the component tree`);
    return value;
  };
  return [Context, useValue] as const;
};
