import { once } from "node:events";
import { PassThrough, type Readable } from "node:stream";

import { MediaEntity } from "@bothways/db/entities/media";
import { ZipFile } from "yazl";

import type { UserContext } from "../context";
import { readMediaFile } from "../media/files";
import { renderCheckInsCsv } from "./csv";
import { renderExportPage } from "./page";
import { type ExportImage, loadExport } from "./records";

// One record's share of the compressed JSON, CSV and page, or one image's zip headers.
const ESTIMATED_BYTES_PER_ENTRY = 200;

export const getExportSummary = async (context: UserContext) => {
  const { data, images } = await loadExport(context);
  const entryCount =
    data.goals.length + data.checkIns.length + data.messages.length + images.length;
  return {
    checkInCount: data.checkIns.length,
    messageCount: data.messages.length,
    imageCount: images.length,
    estimatedBytes: images.reduce(
      (total, image) => total + image.byteSize,
      entryCount * ESTIMATED_BYTES_PER_ENTRY,
    ),
  };
};

/** Resolves to null for an image that has been deleted since the export began. */
const readImage = async ({ database, storage }: UserContext, key: string) => {
  try {
    return await readMediaFile(storage, key, "full");
  } catch (error) {
    if (await database.manager.existsBy(MediaEntity, { key })) throw error;
    return null;
  }
};

// yazl's lazy entries write their header before the read, so a deleted image could not be skipped.
const addImages = async (context: UserContext, zip: ZipFile, images: ExportImage[]) => {
  for (const { mediaKey, path } of images) {
    const bytes = await readImage(context, mediaKey);
    if (!bytes) continue;
    // yazl keeps each entry's source until the end. Unlike a buffer, a drained stream holds no bytes.
    const source = new PassThrough().end(bytes);
    zip.addReadStream(source, path, { mtime: context.now, compress: false });
    await once(source, "end");
  }
};

/** Returns the archive as a stream. Images are read one at a time, as fast as the stream is consumed. */
export const createExportArchive = async (context: UserContext) => {
  const { data, images } = await loadExport(context);
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  const abortArchive = (error: Error) => output.destroy(error);
  zip.on("error", abortArchive);

  const mtime = context.now;
  zip.addBuffer(Buffer.from(renderExportPage(data)), "index.html", { mtime });
  zip.addBuffer(Buffer.from(renderCheckInsCsv(data)), "check-ins.csv", { mtime });
  zip.addBuffer(Buffer.from(JSON.stringify(data, null, 2)), "data.json", { mtime });
  addImages(context, zip, images).then(() => zip.end(), abortArchive);
  return output;
};
