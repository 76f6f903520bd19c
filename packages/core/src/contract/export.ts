import { z } from "zod";

import type { RouteTable } from "./route";

export const EXPORT_FILE_NAME = "bothways-export.zip";

export const exportRoutes = {
  getExportSummary: {
    summary: "Count what an export would hold and estimate its size",
    method: "get",
    path: "/export/summary",
    access: "signedIn",
    response: z.object({
      checkInCount: z.int(),
      messageCount: z.int(),
      imageCount: z.int(),
      estimatedBytes: z.int(),
    }),
  },
  downloadExport: {
    summary: "Download everything that the user may see, as a zip",
    method: "get",
    path: "/export",
    access: "signedIn",
    produces: "application/zip",
  },
} as const satisfies RouteTable;
