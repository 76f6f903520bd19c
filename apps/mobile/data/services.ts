import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";

import { loadClock } from "@/lib/clock";
import { hasErrorCode } from "@/lib/errors";
import type { Membership } from "@/lib/membership";
import {
  clearDownloadedImages,
  clearTemporaryFiles,
  createImageStore,
  createUploadForm,
} from "@/lib/platform/files";
import { runExclusively } from "@/lib/platform/locks";
import { secureStorage } from "@/lib/platform/secureStorage";
import { subscribeToExternalWrites } from "@/lib/platform/storageEvents";
import type { Push } from "@/lib/push";
import { loadSession } from "@/lib/session";
import { loadPersistedStore } from "@/lib/stores/persistedStore";
import { createStore } from "@/lib/stores/store";

import { createApiClient } from "./api/client";

export type AppDependencies = { apiUrl: string; membership?: Membership; push?: Push };

const signInProgressSchema = z.object({
  /** The address that a sign-in mail was sent to. */
  email: z.string().nullable().default(null),
  /** The code of an invite link, kept until the user has signed in. */
  inviteCode: z.string().nullable().default(null),
});

/** What an account needs that differs between a phone and a browser. */
const platform = {
  createImageStore,
  createUploadForm,
  runExclusively,
  subscribeToExternalWrites,
  clearCachedFiles: () => clearDownloadedImages().finally(clearTemporaryFiles),
};

/** Loads what the app needs whether or not anyone is signed in. */
export const loadServices = async (dependencies: AppDependencies) => {
  const { apiUrl: baseUrl } = dependencies;
  const storage = AsyncStorage;

  const revokeToken = (token: string) =>
    createApiClient({ baseUrl, token })
      .request("signOut", {})
      .catch((error: unknown) => {
        if (!hasErrorCode(error, "signInRequired")) throw error;
      });

  const [session, clock, signInProgress] = await Promise.all([
    loadSession({ storage, secureStorage, revokeToken, subscribeToExternalWrites }),
    loadClock(storage),
    loadPersistedStore({ storage, key: "signInProgress", schema: signInProgressSchema }),
  ]);

  return {
    ...dependencies,
    platform,
    storage,
    session,
    clock,
    signInProgress,
    /** The token of a sign-in link that has not been used yet. */
    signInLinkToken: createStore<string | null>(null),
    publicApi: createApiClient({ baseUrl }),
    /** False when the phone has no network or the latest request did not reach the server. */
    isOnline: createStore(true),
  };
};

export type Services = Awaited<ReturnType<typeof loadServices>>;
