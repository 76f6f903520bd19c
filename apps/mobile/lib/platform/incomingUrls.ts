import { addEventListener, getInitialURL } from "expo-linking";

/** Calls `onUrl` with the URL that launched the app and with each later one. Returns the unsubscribe function. */
export const subscribeToUrls = (onUrl: (url: string) => void) => {
  // Any app or web page can open the app's scheme, and Android passes the text on without validating it.
  const handleUrl = (url: string | null) => {
    if (url !== null && URL.canParse(url)) onUrl(url);
  };
  void getInitialURL().then(handleUrl);
  const subscription = addEventListener("url", ({ url }) => handleUrl(url));
  return () => subscription.remove();
};
