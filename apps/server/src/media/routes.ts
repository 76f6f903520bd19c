import type { RouteHandlers } from "../http/handlers";
import { readSignedMedia } from "./queries";
import { readUpload } from "./readUpload";
import { storeUpload } from "./service";

export const mediaHandlers = {
  uploadMedia: async (context, exchange) => {
    await context.rateLimits.uploadsPerUser.consume(context.viewer.id);
    return storeUpload(context, await readUpload(exchange));
  },
  getMedia: async (context, input) => {
    const { format, bytes } = await readSignedMedia(context, input);
    input.response.type(format).send(bytes);
  },
} satisfies Partial<RouteHandlers>;
