import { randomUUID } from "node:crypto";

import { device, type PhotoDescription, writeCacheFile } from "../device";

// The extension is `.jpg` whatever the content, as it is for a HEIC file that another app renamed.
const createResult = (photo: PhotoDescription) => ({
  canceled: false,
  assets: [{ uri: writeCacheFile(`ImagePicker/${randomUUID()}.jpg`, JSON.stringify(photo)) }],
});

export const requestCameraPermissionsAsync = async () => ({
  granted: !device.deniedPermissions.has("camera"),
});

export const requestMediaLibraryPermissionsAsync = async () => ({
  granted: !device.deniedPermissions.has("library"),
});

export const launchImageLibraryAsync = async () =>
  device.nextPhoto ? createResult(device.nextPhoto) : new Promise<never>(() => {});

export const launchCameraAsync = async () => {
  if (device.deniedPermissions.has("legacyStorage"))
    throw Object.assign(new Error("User rejected permissions"), {
      code: "ERR_USER_REJECTED_PERMISSIONS",
    });
  return launchImageLibraryAsync();
};

export const getPendingResultAsync = async () => {
  const photo = device.pendingPhoto;
  device.pendingPhoto = null;
  return photo && createResult(photo);
};
