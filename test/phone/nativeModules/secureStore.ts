import { device } from "../device";

const openKeychain = (key: string) => {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key provided to SecureStore: ${key}`);
  if (device.isKeychainLocked) throw new Error("User interaction is not allowed");
  return device.keychain;
};

export const getItemAsync = async (key: string) => openKeychain(key).get(key) ?? null;

export const setItemAsync = async (key: string, value: string) =>
  void openKeychain(key).set(key, value);

export const deleteItemAsync = async (key: string) => void openKeychain(key).delete(key);
