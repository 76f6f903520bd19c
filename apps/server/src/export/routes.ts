import { pipeline } from "node:stream/promises";

import { EXPORT_FILE_NAME } from "@bothways/core/contract/export";

import type { RouteHandlers } from "../http/handlers";
import { createExportArchive, getExportSummary } from "./service";

export const exportHandlers = {
  getExportSummary,
  downloadExport: async (context, { response }) => {
    const archive = await createExportArchive(context);
    await pipeline(archive, response.attachment(EXPORT_FILE_NAME));
  },
} satisfies Partial<RouteHandlers>;
