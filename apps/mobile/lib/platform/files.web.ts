import { clear, createStore, del, get, set } from "idb-keyval";

import { createId } from "../ids";
import { getImageFormat, type ImageStore, type LocalImage } from "../localImage";

const readBlob = async (uri: string) => (await fetch(uri)).blob();

/** Durable images are blobs in IndexedDB. */
export const createImageStore = (userId: string): ImageStore => {
  const store = createStore(`images-${userId}`, "images");
  return {
    saveImage: async ({ uri, format }) => {
      const fileName = `${createId()}.${format}`;
      await set(fileName, await readBlob(uri), store);
      return fileName;
    },
    findImage: async (fileName) => {
      const blob = await get<Blob>(fileName, store);
      return blob ? { uri: URL.createObjectURL(blob), format: getImageFormat(fileName) } : null;
    },
    deleteImage: (fileName) => del(fileName, store),
    deleteAllImages: () => clear(store),
  };
};

export const writeTemporaryPng = (bytes: Uint8Array): LocalImage => ({
  uri: URL.createObjectURL(new Blob([bytes.slice()], { type: "image/png" })),
  format: "png",
});

export const createUploadForm = async ({ uri, format }: LocalImage) => {
  const form = new FormData();
  form.append("file", await readBlob(uri), `image.${format}`);
  return form;
};

// Media responses are `no-store` and temporary images live in memory, so a browser has nothing to clear.
export const clearDownloadedImages = async () => {};
export const clearTemporaryFiles = () => {};
