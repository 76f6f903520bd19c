import { z } from "zod";

import { ignoreError } from "./errors";
import { type KeyValueStorage, parseJson } from "./stores/keyValueStorage";
import { createStore } from "./stores/store";

const CREDENTIALS_KEY = "session.credentials";
const UNREVOKED_TOKEN_KEY = "session.unrevokedToken";
// Secure storage survives an iOS reinstall and ordinary storage does not.
const INSTALLATION_MARKER_KEY = "session.installed";

const credentialsSchema = z.object({ userId: z.string(), token: z.string() });
export type Credentials = z.infer<typeof credentialsSchema>;

export type SecureStorage = Pick<KeyValueStorage, "getItem" | "setItem" | "removeItem">;

type SessionDependencies = {
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  /** Ends the session on the server. Rejects if it may still be valid. */
  revokeToken: (token: string) => Promise<void>;
  subscribeToExternalWrites: (listener: (key: string) => void) => void;
};

/**
 * Loads the signed-in user's credentials; the state is null when signed out. Rejects, deleting nothing,
 * if secure storage cannot be read, as happens while the phone is locked.
 */
export const loadSession = async (dependencies: SessionDependencies) => {
  const { storage, secureStorage, revokeToken, subscribeToExternalWrites } = dependencies;
  const readCredentials = async () =>
    parseJson(credentialsSchema, await secureStorage.getItem(CREDENTIALS_KEY)) ?? null;
  const isKnownInstallation = (await storage.getItem(INSTALLATION_MARKER_KEY)) !== null;
  const { getState, setState, subscribe } = createStore(
    isKnownInstallation ? await readCredentials() : null,
  );

  // Signing in or out in one browser tab applies to them all.
  subscribeToExternalWrites(async (key) => {
    if (key !== CREDENTIALS_KEY) return;
    const credentials = await readCredentials();
    if (credentials?.token !== getState()?.token) setState(credentials);
  });

  /** Forgets `token` if it is the current one. The user's queue and cache stay. */
  const expireToken = async (token: string) => {
    if (getState()?.token === token) setState(null);
    // Another browser tab may have stored a newer token.
    if ((await readCredentials())?.token === token) await secureStorage.removeItem(CREDENTIALS_KEY);
  };

  /** Completes a sign-out on the server. On failure the token is kept for the next call. */
  const retryRevocation = async () => {
    try {
      const token = await secureStorage.getItem(UNREVOKED_TOKEN_KEY);
      if (token === null) return;
      await revokeToken(token);
      await secureStorage.removeItem(UNREVOKED_TOKEN_KEY);
    } catch {
      // Offline or locked; the app calls this again on reconnect and on foreground.
    }
  };

  return {
    getState,
    subscribe,
    expireToken,
    retryRevocation,
    signIn: async (credentials: Credentials) => {
      await retryRevocation();
      await secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
      await storage.setItem(INSTALLATION_MARKER_KEY, "true");
      setState(credentials);
    },
    signOut: async (token: string) => {
      // If the token cannot be stored for a retry, it gets a single attempt.
      await secureStorage
        .setItem(UNREVOKED_TOKEN_KEY, token)
        .catch(() => void revokeToken(token).catch(ignoreError));
      await expireToken(token);
      void retryRevocation();
    },
  };
};
