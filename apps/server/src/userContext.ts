import type { ServerContext, UserContext, Viewer } from "./context";
import { signMediaUrls } from "./media/signedUrls";

export const createUserContext = (server: ServerContext, viewer: Viewer): UserContext => {
  const now = server.clock.now();
  return {
    ...server,
    viewer,
    now,
    publicUrl: server.settings.publicUrl,
    signMediaUrls: (mediaKey) =>
      signMediaUrls(server.settings, { mediaKey, viewerId: viewer.id, now }),
  };
};
