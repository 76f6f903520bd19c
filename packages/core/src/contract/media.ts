import { z } from "zod";

import { idSchema } from "./fields";
import type { RouteTable } from "./route";

export const mediaRoutes = {
  uploadMedia: {
    summary: "Upload a JPEG, PNG or WebP image as the multipart field `file`",
    method: "post",
    path: "/media",
    access: "member",
    consumes: "multipart/form-data",
    response: z.object({ mediaKey: idSchema }),
  },
  getMedia: {
    summary: "Read an image through a signed URL",
    method: "get",
    path: "/media/:key/:variant",
    access: "public",
    params: z.object({ key: z.string(), variant: z.string() }),
    query: z.object({ viewer: z.string(), expires: z.string(), signature: z.string() }).partial(),
    produces: "image/*",
  },
} as const satisfies RouteTable;
