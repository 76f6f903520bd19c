/** An image on this device, at a file or blob URI. */
export type LocalImage = { uri: string; format: "jpeg" | "png" };

/** One user's durable images. They are addressed by file name, as the directory's path can change. */
export type ImageStore = {
  saveImage: (image: LocalImage) => Promise<string>;
  /** Resolves to null if the file no longer exists. */
  findImage: (fileName: string) => Promise<LocalImage | null>;
  deleteImage: (fileName: string) => Promise<void>;
  deleteAllImages: () => Promise<void>;
};

export const getImageFormat = (fileName: string) => (fileName.endsWith(".png") ? "png" : "jpeg");
