import { pipeline } from "node:stream/promises";

import { EXPORT_FILE_NAME } from "@bothways/core/contract/export";

import type { RouteHandlers } from "../http/handlers";
import { createExportArchive, getExportSummary } from "./service";

const ignoreClientAbort = (error: NodeJS.ErrnoException) => {
  if (error.code !== "ERR_STREAM_PREMATURE_CLOSE") throw error;
};

export const exportHandlers = {
  getExportSummary,
  downloadExport: async (context, { response }) => {
    const archive = await createExportArchive(context);
    await pipeline(archive, response.attachment(EXPORT_FILE_NAME)).catch(ignoreClientAbort);
  },
} satisfies Partial<RouteHandlers>;
