import { Directory, File, Paths } from "expo-file-system";
import { Image } from "expo-image";

import { throwSaveFailure } from "../errors";
import { createId } from "../ids";
import { getImageFormat, type ImageStore, type LocalImage } from "../localImage";

const TEMPORARY_DIRECTORY_NAME = "Bothways";

// The picker and the manipulator leave their own copies of each photo in the cache directory.
const CACHE_DIRECTORY_NAMES = [TEMPORARY_DIRECTORY_NAME, "ImagePicker", "ImageManipulator"];

const createFileIn = (directory: Directory, fileName: string) => {
  directory.create({ intermediates: true, idempotent: true });
  return new File(directory, fileName);
};

const deleteIfExists = (entry: File | Directory) => {
  if (entry.exists) entry.delete();
};

/** The system may purge the cache directory at any time, so durable images go to the documents directory. */
export const createImageStore = (userId: string): ImageStore => {
  const directory = new Directory(Paths.document, "images", userId);
  return {
    saveImage: async ({ uri, format }) => {
      const fileName = `${createId()}.${format}`;
      await new File(uri).copy(createFileIn(directory, fileName));
      return fileName;
    },
    findImage: async (fileName) => {
      const file = new File(directory, fileName);
      return file.exists ? { uri: file.uri, format: getImageFormat(fileName) } : null;
    },
    deleteImage: async (fileName) => deleteIfExists(new File(directory, fileName)),
    deleteAllImages: async () => deleteIfExists(directory),
  };
};

export const createTemporaryFile = (fileName: string) =>
  createFileIn(new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME), fileName);

export const writeTemporaryPng = (bytes: Uint8Array): LocalImage => {
  try {
    const file = createTemporaryFile(`${createId()}.png`);
    file.write(bytes);
    return { uri: file.uri, format: "png" };
  } catch (cause) {
    return throwSaveFailure(cause);
  }
};

export const createUploadForm = async ({ uri, format }: LocalImage) => {
  const form = new FormData();
  // React Native's FormData reads a file part from its URI; the DOM typings know only Blob.
  form.append("file", { uri, name: `image.${format}`, type: `image/${format}` } as unknown as Blob);
  return form;
};

export const clearDownloadedImages = async () => {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
};

export const clearTemporaryFiles = () => {
  for (const name of CACHE_DIRECTORY_NAMES) deleteIfExists(new Directory(Paths.cache, name));
};
