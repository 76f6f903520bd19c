/** A phone runs one instance of the app, so nothing else writes to its storage. */
export const subscribeToExternalWrites = (_listener: (key: string) => void) => () => {};
