import { addEventListener, getInitialURL } from "expo-linking";

/** Calls `onUrl` with the URL that launched the app and with each later one. Returns the unsubscribe function. */
export const subscribeToUrls = (onUrl: (url: string) => void) => {
  void getInitialURL().then((url) => url && onUrl(url));
  const subscription = addEventListener("url", ({ url }) => onUrl(url));
  return () => subscription.remove();
};
