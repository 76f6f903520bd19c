import type { ServerContext, UserContext, Viewer } from "./context";
import { signMediaUrls } from "./media/signedUrls";

export const createUserContext = (server: ServerContext, viewer: Viewer): UserContext => {
  const now = server.clock.now();
  // Node 20 takes eight times as long to spread `server` and then add properties.
  return Object.assign({}, server, {
    viewer,
    now,
    publicUrl: server.settings.publicUrl,
    signMediaUrls: (mediaKey: string) =>
      signMediaUrls(server.settings, { mediaKey, viewerId: viewer.id, now }),
  });
};
