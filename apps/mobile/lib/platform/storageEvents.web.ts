/** Calls `listener` with each key that another tab writes or removes. Returns the unsubscribe function. */
export const subscribeToExternalWrites = (listener: (key: string) => void) => {
  const handleEvent = ({ key }: StorageEvent) => {
    if (key !== null) listener(key);
  };
  addEventListener("storage", handleEvent);
  return () => removeEventListener("storage", handleEvent);
};
