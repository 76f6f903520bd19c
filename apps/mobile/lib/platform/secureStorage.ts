import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from "expo-secure-store";

import type { SecureStorage } from "../session";

export const secureStorage: SecureStorage = {
  getItem: (key) => getItemAsync(key),
  // iOS can launch the app in the background while the phone is locked, as it does for a notice.
  setItem: (key, value) =>
    setItemAsync(key, value, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }),
  removeItem: (key) => deleteItemAsync(key),
};
