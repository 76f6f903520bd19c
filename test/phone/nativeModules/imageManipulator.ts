import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";

import {
  assertDiskHasSpace,
  device,
  type PhotoDescription,
  toFilePath,
  writeCacheFile,
} from "../device";

type Size = { width?: number; height?: number };

const createNativeObject = <Members extends object>(members: Members) => {
  device.unreleasedNativeObjects.add(members);
  return Object.assign(members, { release: () => device.unreleasedNativeObjects.delete(members) });
};

/** Both platforms apply the EXIF orientation while decoding. */
const decodePhoto = (uri: string) => {
  const { exifOrientation, ...photo }: PhotoDescription = JSON.parse(
    readFileSync(toFilePath(uri), "utf8"),
  );
  if (photo.format === "text") throw new Error(`Could not decode the image at ${uri}`);
  return exifOrientation === 6 ? { ...photo, width: photo.height, height: photo.width } : photo;
};

/** An omitted dimension follows from the aspect ratio. */
const resizePhoto = (photo: PhotoDescription, { width, height }: Size) => ({
  ...photo,
  width: width ?? Math.round((photo.width * (height ?? photo.height)) / photo.height),
  height: height ?? Math.round((photo.height * (width ?? photo.width)) / photo.width),
});

const createImageRef = (photo: PhotoDescription) =>
  createNativeObject({
    width: photo.width,
    height: photo.height,
    saveAsync: async ({ format }: { format: string }) => {
      assertDiskHasSpace();
      const content = JSON.stringify({ ...photo, format });
      return { uri: writeCacheFile(`ImageManipulator/${randomUUID()}.${format}`, content) };
    },
  });

export const SaveFormat = { JPEG: "jpeg" };

export const ImageManipulator = {
  manipulate: (uri: string) => {
    const size: Size = {};
    return createNativeObject({
      resize: (newSize: Size) => void Object.assign(size, newSize),
      renderAsync: async () => createImageRef(resizePhoto(decodePhoto(uri), size)),
    });
  },
};
