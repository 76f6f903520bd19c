import { Readable } from "node:stream";

import { ZipFile } from "yazl";

import type { UserContext } from "../context";
import { readMediaFile } from "../media/files";
import { renderCheckInsCsv } from "./csv";
import { renderExportPage } from "./page";
import { loadExport } from "./records";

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

/** Returns the archive as a stream. Images are read one at a time, as fast as the stream is consumed. */
export const createExportArchive = async (context: UserContext) => {
  const { data, images } = await loadExport(context);
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  zip.on("error", (error) => output.destroy(error));

  const mtime = context.now;
  zip.addBuffer(Buffer.from(renderExportPage(data)), "index.html", { mtime });
  zip.addBuffer(Buffer.from(renderCheckInsCsv(data)), "check-ins.csv", { mtime });
  zip.addBuffer(Buffer.from(JSON.stringify(data, null, 2)), "data.json", { mtime });
  for (const { mediaKey, path } of images) {
    zip.addReadStreamLazy(path, { mtime, compress: false }, (onStream) => {
      readMediaFile(context.storage, mediaKey, "full").then(
        (bytes) => onStream(null, Readable.from(bytes)),
        (error) => output.destroy(error),
      );
    });
  }
  zip.end();
  return output;
};
