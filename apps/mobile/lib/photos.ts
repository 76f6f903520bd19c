import { MAX_IMAGE_EDGE_PIXELS } from "@bothways/core/limits";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import { UserFacingError } from "./errors";
import type { LocalImage } from "./localImage";

const JPEG_QUALITY = 0.85;

const PHOTO_SOURCES = {
  camera: {
    requestPermission: () => ImagePicker.requestCameraPermissionsAsync(),
    launch: () => ImagePicker.launchCameraAsync(),
    deniedMessage: "Bothways isn't allowed to use your camera. You can allow it in settings.",
  },
  library: {
    requestPermission: () => ImagePicker.requestMediaLibraryPermissionsAsync(),
    launch: () => ImagePicker.launchImageLibraryAsync(),
    deniedMessage: "Bothways isn't allowed to see your photos. You can allow it in settings.",
  },
};

export type PhotoSource = keyof typeof PHOTO_SOURCES;

export class PermissionDeniedError extends UserFacingError {}

const compressPhoto = async (uri: string): Promise<LocalImage> => {
  const manipulator = ImageManipulator.manipulate(uri);
  // The decoded size accounts for EXIF orientation, and the picker's reported size may be 0.
  const { width, height } = await manipulator.renderAsync();
  if (Math.max(width, height) > MAX_IMAGE_EDGE_PIXELS) {
    manipulator.resize(
      width > height ? { width: MAX_IMAGE_EDGE_PIXELS } : { height: MAX_IMAGE_EDGE_PIXELS },
    );
  }
  const image = await manipulator.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return { uri: result.uri, format: "jpeg" };
};

const compressPickedPhoto = async ({ assets }: ImagePicker.ImagePickerResult) => {
  if (!assets?.[0]) return null;
  return compressPhoto(assets[0].uri).catch((cause: unknown) => {
    throw new UserFacingError(
      "That file couldn't be opened as a picture. Try a JPEG, PNG or WebP.",
      { cause },
    );
  });
};

/** Resolves to a compressed JPEG in the cache directory, or null if the user cancels. */
export const pickPhoto = async (source: PhotoSource) => {
  const { requestPermission, launch, deniedMessage } = PHOTO_SOURCES[source];
  if (!(await requestPermission()).granted) throw new PermissionDeniedError(deniedMessage);
  return compressPickedPhoto(await launch());
};

/** Resolves to the photo that was being picked when Android destroyed the app, if any. */
export const recoverPickedPhoto = async () => {
  const result = await ImagePicker.getPendingResultAsync();
  return result && "assets" in result ? compressPickedPhoto(result) : null;
};
