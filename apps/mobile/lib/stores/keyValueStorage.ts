import type { AsyncStorageStatic } from "@react-native-async-storage/async-storage";
import type { z } from "zod";

export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  "getItem" | "setItem" | "removeItem" | "getAllKeys" | "multiGet" | "multiRemove"
>;

export const listKeys = async (storage: KeyValueStorage, prefix: string) =>
  (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));

/** Returns undefined when `json` is missing, malformed or does not match `schema`. */
export const parseJson = <Value>(schema: z.ZodType<Value>, json: string | null) => {
  try {
    return json === null ? undefined : schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
};
