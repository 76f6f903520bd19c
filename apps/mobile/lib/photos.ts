import { MAX_IMAGE_EDGE_PIXELS } from "@bothways/core/limits";
import { ImageManipulator, type ImageRef, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import { throwSaveFailure, UserFacingError } from "./errors";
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

const throwUnreadablePhoto = (cause: unknown): never => {
  throw new UserFacingError("That file couldn't be opened as a picture. Try a JPEG, PNG or WebP.", {
    cause,
  });
};

const compressPhoto = async (uri: string): Promise<LocalImage> => {
  const manipulator = ImageManipulator.manipulate(uri);
  let original: ImageRef | undefined;
  let resized: ImageRef | undefined;
  try {
    // The decoded size accounts for EXIF orientation, and the picker's reported size may be 0.
    original = await manipulator.renderAsync().catch(throwUnreadablePhoto);
    const longEdge = original.width > original.height ? "width" : "height";
    if (original[longEdge] > MAX_IMAGE_EDGE_PIXELS)
      manipulator.resize({ [longEdge]: MAX_IMAGE_EDGE_PIXELS });
    resized = await manipulator.renderAsync();
    const file = await resized
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .catch(throwSaveFailure);
    return { uri: file.uri, format: "jpeg" };
  } finally {
    // A decoded 48-megapixel photo holds about 190 MB of native memory until it is released.
    for (const nativeObject of [manipulator, original, resized]) nativeObject?.release();
  }
};

const compressPickedPhoto = ({ assets }: ImagePicker.ImagePickerResult) =>
  assets?.[0] ? compressPhoto(assets[0].uri) : null;

/** Before Android 10, launching the camera asks for storage access too, and rejects if that is denied. */
const isPermissionRejection = (error: unknown) =>
  error instanceof Error && "code" in error && error.code === "ERR_USER_REJECTED_PERMISSIONS";

/** Resolves to a compressed JPEG in the cache directory, or null if the user cancels. */
export const pickPhoto = async (source: PhotoSource) => {
  const { requestPermission, launch, deniedMessage } = PHOTO_SOURCES[source];
  if (!(await requestPermission()).granted) throw new PermissionDeniedError(deniedMessage);
  const result = await launch().catch((error: unknown) => {
    throw isPermissionRejection(error) ? new PermissionDeniedError(deniedMessage) : error;
  });
  return compressPickedPhoto(result);
};

/** Resolves to the photo that was being picked when Android destroyed the app, if any. */
export const recoverPickedPhoto = async () => {
  const result = await ImagePicker.getPendingResultAsync();
  return result && "assets" in result ? compressPickedPhoto(result) : null;
};
