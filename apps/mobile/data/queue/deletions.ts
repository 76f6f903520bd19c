import { ignoreError, ignoreRefusal } from "@/lib/errors";
import { type KeyValueStorage, listKeys } from "@/lib/stores/keyValueStorage";

import type { ApiClient } from "../api/client";

type DeletionDependencies = { storage: KeyValueStorage; keyPrefix: string; api: ApiClient };

/**
 * Loads the ids of check-ins that were deleted while pending. The server has one whose reply was lost,
 * so each must be deleted there too.
 */
export const loadDeletions = async ({ storage, keyPrefix, api }: DeletionDependencies) => {
  const keys = await listKeys(storage, keyPrefix);
  const checkInIds = new Set(keys.map((key) => key.slice(keyPrefix.length)));

  return {
    getNextId: () => [...checkInIds][0],
    addDeletion: async (id: string) => {
      checkInIds.add(id);
      // Deleting is how the user frees space, so it must work on a full disk.
      await storage.setItem(keyPrefix + id, "true").catch(ignoreError);
    },
    sendDeletion: async (id: string) => {
      // The server refuses the id of a check-in that never reached it.
      await api.request("deleteCheckIn", { params: { id } }).catch(ignoreRefusal);
      await storage.removeItem(keyPrefix + id);
      checkInIds.delete(id);
    },
  };
};
