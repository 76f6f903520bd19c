import { ApiError } from "@bothways/core/errors";
import { MAX_IMAGE_EDGE_PIXELS, MAX_UPLOAD_MEGAPIXELS } from "@bothways/core/limits";
import type { MediaRecord } from "@bothways/db/entities/media";
import { fileTypeFromBuffer } from "file-type";
import sharp from "sharp";

const THUMBNAIL_EDGE_PIXELS = 480;
// Optimised Huffman tables save 3% of the file, but hold the whole image in memory to do so.
const JPEG_OPTIONS = { quality: 85, optimiseCoding: false };
const HEIF_MEDIA_TYPE = /^image\/(hei[cf]|avif)/;

const STORED_FORMATS: Record<string, MediaRecord["format"]> = {
  "image/jpeg": "jpeg",
  "image/webp": "jpeg",
  "image/png": "png",
  "image/apng": "png",
};

// No image is processed twice, so libvips' operation cache would only hold memory.
sharp.cache(false);

const throwImageCorrupt = (cause: unknown): never => {
  throw new ApiError("imageCorrupt", { cause });
};

// The signature is checked first, because sharp would parse any format it knows, SVG included.
const getStoredFormat = async (upload: Buffer) => {
  const fileType = await fileTypeFromBuffer(upload).catch(throwImageCorrupt);
  const mediaType = fileType?.mime ?? "";
  if (HEIF_MEDIA_TYPE.test(mediaType)) {
    throw new ApiError("imageUnsupported", {
      message: "That's a HEIC or AVIF picture. Send it as a JPEG, PNG or WebP.",
    });
  }
  const format = STORED_FORMATS[mediaType];
  if (!format) throw new ApiError("imageUnsupported");
  return format;
};

const assertWithinPixelLimit = async (upload: Buffer) => {
  // Only the header is read here, so sharp's own limit would only hide the reason.
  const { width, height } = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(throwImageCorrupt);
  if (width * height > MAX_UPLOAD_MEGAPIXELS * 1_000_000) throw new ApiError("imageTooLarge");
};

// sharp writes no metadata unless asked to, so re-encoding removes EXIF, GPS and XMP.
const encodeImage = (source: Buffer, format: MediaRecord["format"], edgePixels: number) => {
  const image = sharp(source, { autoOrient: true, failOn: "error" }).resize(
    edgePixels,
    edgePixels,
    {
      fit: "inside",
      withoutEnlargement: true,
    },
  );
  return (
    format === "png" ? image.png() : image.flatten({ background: "white" }).jpeg(JPEG_OPTIONS)
  ).toBuffer();
};

/** Judges `upload` by its content, and returns it upright, scaled down and stripped. A PNG stays a PNG. */
export const processImage = async (upload: Buffer) => {
  const format = await getStoredFormat(upload);
  await assertWithinPixelLimit(upload);
  const full = await encodeImage(upload, format, MAX_IMAGE_EDGE_PIXELS).catch(throwImageCorrupt);
  return {
    format,
    files: { full, thumbnail: await encodeImage(full, format, THUMBNAIL_EDGE_PIXELS) },
  };
};
