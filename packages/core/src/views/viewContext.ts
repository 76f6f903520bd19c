import type { ViewerIdentity } from "../rules/visibility";

/** What a view needs besides its record. Views list their fields by hand: no record is sent as stored. */
export type ViewContext = {
  viewer: ViewerIdentity;
  now: Date;
  publicUrl: string;
  signMediaUrls: (mediaKey: string) => { mediaUrl: string; thumbnailUrl: string };
};

export const getMediaUrls = (context: ViewContext, mediaKey: string | null) =>
  mediaKey === null ? { mediaUrl: null, thumbnailUrl: null } : context.signMediaUrls(mediaKey);

export const formatInstant = (instant: Date | null) => instant?.toISOString() ?? null;
