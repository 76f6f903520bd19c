import { ApiError } from "@bothways/core/errors";
import { MAX_IMAGE_EDGE_PIXELS, MAX_UPLOAD_MEGAPIXELS } from "@bothways/core/limits";
import type { MediaRecord } from "@bothways/db/entities/media";
import sharp from "sharp";

const THUMBNAIL_EDGE_PIXELS = 480;
const JPEG_QUALITY = 85;
const ACCEPTED_FORMATS = new Set(["jpeg", "png", "webp"]);

// No image is processed twice, so libvips' operation cache would only hold memory.
sharp.cache(false);

const readAcceptedFormat = async (upload: Buffer) => {
  // Only the header is read here, so the pixel limit can wait for its own error below.
  const metadata = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(() => null);
  if (metadata?.format === "heif") {
    throw new ApiError("imageUnsupported", {
      message: "That's a HEIC or AVIF picture. Send it as a JPEG, PNG or WebP.",
    });
  }
  if (!metadata || !ACCEPTED_FORMATS.has(metadata.format)) throw new ApiError("imageUnsupported");
  if (metadata.width * metadata.height > MAX_UPLOAD_MEGAPIXELS * 1_000_000)
    throw new ApiError("imageTooLarge");
  return metadata.format;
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
    format === "png"
      ? image.png()
      : image.flatten({ background: "white" }).jpeg({ quality: JPEG_QUALITY })
  ).toBuffer();
};

/** Judges `upload` by its content, and returns it upright, scaled down and stripped. A PNG stays a PNG. */
export const processImage = async (upload: Buffer) => {
  if (upload.length === 0) throw new ApiError("imageUnsupported");
  const format = (await readAcceptedFormat(upload)) === "png" ? "png" : "jpeg";
  const full = await encodeImage(upload, format, MAX_IMAGE_EDGE_PIXELS).catch((cause: unknown) => {
    throw new ApiError("imageCorrupt", { cause });
  });
  return {
    format,
    files: { full, thumbnail: await encodeImage(full, format, THUMBNAIL_EDGE_PIXELS) },
  } as const;
};
