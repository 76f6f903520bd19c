/** A phone runs one instance of the app, so there is nobody to exclude. */
export const runExclusively = (_lockName: string, task: () => Promise<void>) => task();
