/** Calls `onUrl` with the page's address, then resets it so that a token is not kept in the history. */
export const subscribeToUrls = (onUrl: (url: string) => void) => {
  onUrl(location.href);
  history.replaceState(null, "", "/");
  return () => {};
};
